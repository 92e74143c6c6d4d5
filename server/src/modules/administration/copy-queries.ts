import { sql } from 'kysely';
import { matchAnyId } from '../../database/bulk.ts';
import type { Database } from '../../database/connection.ts';

const COPIED_COLUMNS = [
  'name',
  'programId',
  'weekday',
  'startTime',
  'durationMin',
  'capacity',
  'pricePerSessionCents',
  'minAge',
  'maxAge',
] as const;

const hasCoach = sql<boolean>`(
  select role <> 'parent' and deactivated_at is null from user_profiles where id = classes.coach_id
)`;

/** The running classes of the source term, each with whether the target term has it already. */
export function listCopyCandidates(database: Database, sourceTermId: string, targetTermId: string) {
  return database
    .selectFrom('classes')
    .innerJoin('programs', 'programs.id', 'classes.programId')
    .select(['classes.id', 'weekday', hasCoach.as('hasCoach')])
    .select(
      sql<boolean>`exists (
        select from classes as copies
        where copies.term_id = ${targetTermId} and copies.copied_from_class_id = classes.id
      ) or exists (
        select from classes as copies
        where copies.term_id = ${targetTermId}
          and (copies.name, copies.weekday, copies.start_time, copies.coach_id)
            = (classes.name, classes.weekday, classes.start_time, classes.coach_id)
      )`.as('isInTarget'),
    )
    .where('classes.termId', '=', sourceTermId)
    .where('classes.cancelledAt', 'is', null)
    .where('classes.archivedAt', 'is', null)
    .where('programs.archivedAt', 'is', null)
    .execute();
}

/** A copy drops a level that is archived, and gets `fallbackCoachId` if its coach has left. */
export function insertClassCopies(
  database: Database,
  sourceIds: string[],
  { termId, fallbackCoachId }: { termId: string; fallbackCoachId: string },
) {
  const copies = database
    .selectFrom('classes')
    .select(COPIED_COLUMNS)
    .select([
      'id as copiedFromClassId',
      sql`${termId}::uuid`.as('termId'),
      sql`(select id from levels where id = level_id and archived_at is null)`.as('levelId'),
      sql`case when ${hasCoach} then coach_id else ${fallbackCoachId} end`.as('coachId'),
    ])
    .where('id', '=', matchAnyId(sourceIds));
  return database
    .insertInto('classes')
    .columns([...COPIED_COLUMNS, 'copiedFromClassId', 'termId', 'levelId', 'coachId'])
    .expression(copies)
    .returning(['id', 'weekday'])
    .execute();
}

/** Links each copy to the teams that train in its source class. */
export async function copyTeamLinks(database: Database, copyIds: string[]) {
  await database
    .insertInto('teamClasses')
    .columns(['teamId', 'classId'])
    .expression(
      database
        .selectFrom('classes as copies')
        .innerJoin('teamClasses', 'teamClasses.classId', 'copies.copiedFromClassId')
        .select(['teamId', 'copies.id'])
        .where('copies.id', '=', matchAnyId(copyIds)),
    )
    .execute();
}
