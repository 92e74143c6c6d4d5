import { sql, type Insertable } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { DB } from '../../database/tables.generated.ts';

/** Keeps an insert below PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 2000;

/** The running classes of the source term, each with whether the target term has it already. */
export function listCopyCandidates(database: Database, sourceTermId: string, targetTermId: string) {
  return database
    .selectFrom('classes')
    .innerJoin('programs', 'programs.id', 'classes.programId')
    .innerJoin('userProfiles as coaches', 'coaches.id', 'classes.coachId')
    .leftJoin('levels', (join) =>
      join.onRef('levels.id', '=', 'classes.levelId').on('levels.archivedAt', 'is', null),
    )
    .select(['classes.id as copiedFromClassId', 'classes.name', 'classes.programId', 'coachId'])
    .select(['levels.id as levelId', 'weekday', 'startTime', 'durationMin', 'capacity'])
    .select(['pricePerSessionCents', 'minAge', 'maxAge'])
    .select([
      sql<boolean>`coaches.role <> 'parent' and coaches.deactivated_at is null`.as('hasCoach'),
      sql<boolean>`exists (
        select from classes as copies
        where copies.term_id = ${targetTermId} and copies.copied_from_class_id = classes.id
      ) or exists (
        select from classes as copies
        where copies.term_id = ${targetTermId}
          and (copies.name, copies.weekday, copies.start_time, copies.coach_id)
            = (classes.name, classes.weekday, classes.start_time, classes.coach_id)
      )`.as('isInTarget'),
    ])
    .where('classes.termId', '=', sourceTermId)
    .where('classes.cancelledAt', 'is', null)
    .where('classes.archivedAt', 'is', null)
    .where('programs.archivedAt', 'is', null)
    .execute();
}

export async function insertClassCopies(database: Database, copies: Insertable<DB['classes']>[]) {
  const insertedCopies = [];
  for (let offset = 0; offset < copies.length; offset += INSERT_BATCH_SIZE) {
    const rows = await database
      .insertInto('classes')
      .values(copies.slice(offset, offset + INSERT_BATCH_SIZE))
      .returning(['id', 'weekday'])
      .execute();
    insertedCopies.push(...rows);
  }
  return insertedCopies;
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
        .where('copies.id', '=', sql<string>`any(${copyIds}::uuid[])`),
    )
    .execute();
}
