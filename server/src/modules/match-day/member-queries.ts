import { expressionBuilder, sql, type Expression } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { isAfterCursor } from '../../database/cursor.ts';
import { containsWords } from '../../database/search.ts';
import type { DB } from '../../database/tables.generated.ts';
import { hasMedicalNotes } from '../children/has-medical-notes.ts';
import type { CandidateQuery } from './member-schemas.ts';

export interface MemberKey {
  teamId: string;
  childId: string;
}

/**
 * The water polo class enrolments that keep `childId` in a team on `today`. An enrolment counts
 * from its confirmation until it is cancelled or a later term starts, so it covers the holidays.
 */
function selectQualifyingEnrolments(childId: Expression<string>, today: string) {
  const termIds = sql<string>`(
    select id from terms where end_date >= (
      select coalesce(max(start_date), ${today}) from terms
      where start_date <= ${today} and archived_at is null
    )
  )`;
  return expressionBuilder<DB>()
    .selectFrom('enrolments')
    .innerJoin('classes', 'classes.id', 'enrolments.classId')
    .innerJoin('programs', 'programs.id', 'classes.programId')
    .where('enrolments.childId', '=', childId)
    .where('enrolments.status', 'in', ['active', 'pending_payment', 'completed'])
    .where('enrolments.startDate', 'is not', null)
    .where('programs.discipline', '=', 'water_polo')
    .where('enrolments.classTermId', 'in', termIds);
}

/** The number of finished matches in which `childId` was on a sheet of `teamId`. */
export function countPlayedMatches(teamId: Expression<string>, childId: Expression<string>) {
  return expressionBuilder<DB>()
    .selectFrom('teamSheetPlayers as played')
    .innerJoin('matches as playedMatches', 'playedMatches.id', 'played.matchId')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('played.teamId', '=', teamId)
    .where('played.childId', '=', childId)
    .where('playedMatches.status', '=', 'final')
    .$asScalar()
    .$notNull();
}

export function getTeamRules(database: Database, teamId: string) {
  return database
    .selectFrom('teams')
    .innerJoin('competitions', 'competitions.id', 'teams.competitionId')
    .select(['squadName', 'competitions.name as competitionName', 'maxAge', 'ageCutoffDate'])
    .where('teams.id', '=', teamId)
    .$narrowType<{ squadName: string }>()
    .executeTakeFirstOrThrow();
}

export function listMembers(database: Database, teamId: string, today: string) {
  return database
    .selectFrom('teamMembers')
    .innerJoin('children', 'children.id', 'teamMembers.childId')
    .leftJoin('standDowns', (join) =>
      join.onRef('standDowns.childId', '=', 'children.id').on('standDowns.endDate', '>=', today),
    )
    .select(['children.id', 'firstName', 'lastName', 'dob', 'endDate as standDownEndDate'])
    .select((eb) => [
      hasMedicalNotes.as('hasMedicalNotes'),
      countPlayedMatches(eb.ref('teamId'), eb.ref('children.id')).as('playedMatchCount'),
    ])
    .where('teamId', '=', teamId)
    .where('endedAt', 'is', null)
    .orderBy('firstName')
    .orderBy('lastName')
    .execute();
}

export function findMember(database: Database, { teamId, childId }: MemberKey) {
  return database
    .selectFrom('teamMembers')
    .innerJoin('children', 'children.id', 'teamMembers.childId')
    .select(['firstName', 'parentId'])
    .where('teamId', '=', teamId)
    .where('childId', '=', childId)
    .where('endedAt', 'is', null)
    .executeTakeFirst();
}

interface CandidatePool {
  teamId: string;
  today: string;
  scope: CandidateQuery['scope'];
}

function selectEnrolledChildren(database: Database, { teamId, today, scope }: CandidatePool) {
  const linkedClassIds = database
    .selectFrom('teamClasses')
    .select('classId')
    .where('teamId', '=', teamId);
  return database
    .selectFrom('children')
    .select(['children.id', 'firstName', 'lastName', 'dob'])
    .where((eb) =>
      eb.exists(
        selectQualifyingEnrolments(eb.ref('children.id'), today).$if(
          scope === 'linked_classes',
          (enrolments) => enrolments.where('classes.id', 'in', linkedClassIds),
        ),
      ),
    );
}

export function listEnrolledChildren(database: Database, pool: CandidatePool, childIds: string[]) {
  return selectEnrolledChildren(database, pool).where('children.id', 'in', childIds).execute();
}

/** Returns up to `limit + 1` children who are not current members, in name order. */
export function listCandidates(
  database: Database,
  pool: CandidatePool,
  { search, cursor, limit }: CandidateQuery,
) {
  const key = sql`first_name, last_name, id`;
  const memberIds = database
    .selectFrom('teamMembers')
    .select('childId')
    .where('teamId', '=', pool.teamId)
    .where('endedAt', 'is', null);
  return selectEnrolledChildren(database, pool)
    .where('children.id', 'not in', memberIds)
    .$if(search !== '', (children) =>
      children.where(containsWords(sql`first_name || ' ' || last_name`, search)),
    )
    .where(isAfterCursor(cursor, { table: 'children', key, direction: 'asc' }))
    .orderBy('firstName')
    .orderBy('lastName')
    .orderBy('children.id')
    .limit(limit + 1)
    .execute();
}

/** A former member rejoins; a current member is unchanged. */
export async function insertMembers(database: Database, members: MemberKey[], joinedAt: Date) {
  await database
    .insertInto('teamMembers')
    .values(members.map((member) => ({ ...member, joinedAt })))
    .onConflict((conflict) =>
      conflict
        .columns(['teamId', 'childId'])
        .doUpdateSet({ joinedAt, endedAt: null })
        .where('teamMembers.endedAt', 'is not', null),
    )
    .execute();
}

export function endMembership(database: Database, { teamId, childId }: MemberKey, endedAt: Date) {
  return database
    .updateTable('teamMembers')
    .set({ endedAt })
    .where('teamId', '=', teamId)
    .where('childId', '=', childId)
    .where('endedAt', 'is', null)
    .returning('childId')
    .executeTakeFirst();
}

export function endUnenrolledMemberships(database: Database, today: string, endedAt: Date) {
  return database
    .updateTable('teamMembers')
    .set({ endedAt })
    .where('endedAt', 'is', null)
    .where((eb) =>
      eb.not(eb.exists(selectQualifyingEnrolments(eb.ref('teamMembers.childId'), today))),
    )
    .returning('childId')
    .execute();
}
