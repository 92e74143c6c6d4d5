import { sql, type Insertable } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { DB } from '../../database/tables.generated.ts';
import { selectMatchSummaries } from './match-summary-queries.ts';

export type MatchColumns = Insertable<DB['matches']>;

export function listCompetitionMatches(database: Database, competitionId: string) {
  return selectMatchSummaries(database)
    .where('matches.competitionId', '=', competitionId)
    .orderBy('matches.stage')
    .orderBy('matches.round')
    .orderBy(sql`matches.status = 'bye'`)
    .orderBy('matches.startsAt')
    .orderBy('home.name')
    .execute();
}

export function listTeamMatches(database: Database, teamId: string) {
  return selectMatchSummaries(database)
    .where((eb) => eb.or({ homeTeamId: teamId, awayTeamId: teamId }))
    .orderBy('matches.startsAt')
    .execute();
}

/** For each team, its live match or else its first scheduled match from `since`, in that order. */
export function listNextMatches(database: Database, teamIds: string[], since: Date) {
  const matchIds = sql<string>`any (array(
    select (
      select id from matches
      where (home_team_id = team_id or away_team_id = team_id)
        and (status = 'live' or status = 'scheduled' and starts_at >= ${since})
      order by status = 'live' desc, starts_at limit 1
    ) from unnest(${teamIds}::uuid[]) as team_id
  ))`;
  return selectMatchSummaries(database)
    .where('matches.id', '=', matchIds)
    .orderBy(sql`matches.status = 'live'`, 'desc')
    .orderBy('matches.startsAt')
    .execute();
}

export function listMatchesById(database: Database, matchIds: string[]) {
  return selectMatchSummaries(database).where('matches.id', 'in', matchIds).execute();
}

export async function findMatchCompetitionId(database: Database, matchId: string) {
  const match = await database
    .selectFrom('matches')
    .select('competitionId')
    .where('id', '=', matchId)
    .executeTakeFirst();
  return match?.competitionId;
}

/** Serialises the changes to a match's status, sheets and events until the transaction ends. */
export async function lockMatch(database: Database, matchId: string): Promise<void> {
  await database.selectFrom('matches').where('id', '=', matchId).forNoKeyUpdate().execute();
}

/** True if one of the teams has a sheet for the match, or a member who has replied to it. */
export async function hasRepliesOrSheet(database: Database, matchId: string, teamIds: string[]) {
  const { rows } = await sql`
    select from team_sheets where match_id = ${matchId} and team_id = any(${teamIds})
    union all
    select from match_availabilities join team_members using (child_id)
    where match_id = ${matchId} and team_id = any(${teamIds})
    limit 1
  `.execute(database);
  return rows.length > 0;
}

export function insertMatch(database: Database, columns: MatchColumns) {
  return database.insertInto('matches').values(columns).returning('id').executeTakeFirstOrThrow();
}

export async function updateMatchRow(
  database: Database,
  matchId: string,
  columns: Partial<MatchColumns>,
): Promise<void> {
  await database.updateTable('matches').set(columns).where('id', '=', matchId).execute();
}

export async function deleteMatchRow(database: Database, matchId: string): Promise<void> {
  await database.deleteFrom('matches').where('id', '=', matchId).execute();
}
