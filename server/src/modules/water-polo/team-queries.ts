import { sql, type Insertable, type NotNull } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { DB } from '../../database/tables.generated.ts';
import type { PageQuery } from '../../http/pagination.ts';

type TeamColumns = Insertable<DB['teams']>;

const selectMemberCount = sql<number>`(
  select count(*) from team_members where team_id = teams.id and ended_at is null
)`.as('memberCount');

/** The school's teams, latest season first. */
function selectSchoolTeams(database: Database) {
  return database
    .selectFrom('teams')
    .innerJoin('competitions', 'competitions.id', 'teams.competitionId')
    .innerJoin('userProfiles as coach', 'coach.id', 'teams.coachId')
    .select(['teams.id', 'squadName', 'competitionId', selectMemberCount])
    .select(['competitions.name as competitionName', 'coach.fullName as coachName'])
    .where('teams.coachId', 'is not', null)
    .orderBy('competitions.endDate', 'desc')
    .orderBy('squadName')
    .orderBy('teams.id')
    .$narrowType<{ squadName: NotNull }>();
}

export type SchoolTeam = Awaited<ReturnType<typeof getSchoolTeam>>;

export function getSchoolTeam(database: Database, teamId: string) {
  return selectSchoolTeams(database).where('teams.id', '=', teamId).executeTakeFirstOrThrow();
}

/** Teams in competitions that are not archived. A null `coachId` selects those of every coach. */
export function listSchoolTeams(database: Database, coachId: string | null, page: PageQuery) {
  const isAfterCursor = sql<boolean>`exists (
    select from teams as previous
    join competitions as season on season.id = previous.competition_id
    where previous.id = ${page.cursor} and (
      competitions.end_date < season.end_date
      or competitions.end_date = season.end_date
        and (teams.squad_name, teams.id) > (previous.squad_name, previous.id)
    )
  )`;
  return selectSchoolTeams(database)
    .where('competitions.archivedAt', 'is', null)
    .$if(coachId !== null, (query) => query.where('coachId', '=', coachId))
    .$if(page.cursor !== undefined, (query) => query.where(isAfterCursor))
    .limit(page.limit + 1)
    .execute();
}

/** The school's teams first. */
export function listCompetitionTeams(database: Database, competitionId: string) {
  return database
    .selectFrom('teams')
    .leftJoin('userProfiles as coach', 'coach.id', 'teams.coachId')
    .select(['teams.id', 'name', 'squadName', 'coachId', 'coach.fullName as coachName'])
    .select(
      sql<string[]>`array(select class_id from team_classes where team_id = teams.id)`.as(
        'classIds',
      ),
    )
    .where('competitionId', '=', competitionId)
    .orderBy('squadName')
    .orderBy('name')
    .execute();
}

export function lockTeam(database: Database, teamId: string) {
  return database
    .selectFrom('teams')
    .select(['id', 'name', 'competitionId', selectMemberCount])
    .where('id', '=', teamId)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

export function findActiveStaffMember(database: Database, userId: string) {
  return database
    .selectFrom('userProfiles')
    .select('id')
    .where('id', '=', userId)
    .where('role', '<>', 'parent')
    .where('deactivatedAt', 'is', null)
    .where('fullName', '<>', '')
    .executeTakeFirst();
}

export async function countWaterPoloClasses(database: Database, classIds: string[]) {
  const { classCount } = await database
    .selectFrom('classes')
    .innerJoin('programs', 'programs.id', 'classes.programId')
    .select(({ fn }) => fn.countAll<number>().as('classCount'))
    .where('classes.id', 'in', classIds)
    .where('discipline', '=', 'water_polo')
    .executeTakeFirstOrThrow();
  return classCount;
}

export function insertTeam(database: Database, columns: TeamColumns) {
  return database.insertInto('teams').values(columns).returning('id').executeTakeFirstOrThrow();
}

export async function updateTeamRow(
  database: Database,
  teamId: string,
  columns: Partial<TeamColumns>,
): Promise<void> {
  await database.updateTable('teams').set(columns).where('id', '=', teamId).execute();
}

export async function replaceTeamClasses(database: Database, teamId: string, classIds: string[]) {
  await database.deleteFrom('teamClasses').where('teamId', '=', teamId).execute();
  if (classIds.length === 0) return;
  await database
    .insertInto('teamClasses')
    .values(classIds.map((classId) => ({ teamId, classId })))
    .execute();
}

export async function deleteTeamRow(database: Database, teamId: string): Promise<void> {
  await database.deleteFrom('teams').where('id', '=', teamId).execute();
}

/** One row for each of the teams and each parent of its current members. */
export function listMemberParents(database: Database, teamIds: string[]) {
  return database
    .selectFrom('teamMembers')
    .innerJoin('children', 'children.id', 'teamMembers.childId')
    .select(['teamId', 'parentId'])
    .distinct()
    .where('teamId', 'in', teamIds)
    .where('endedAt', 'is', null)
    .execute();
}
