import { sql } from 'kysely';
import type { Database } from '../../../database/connection.ts';
import type { MatchColumns } from '../match-queries.ts';

export async function lockCompetitionMatches(database: Database, competitionId: string) {
  await database
    .selectFrom('matches')
    .where('competitionId', '=', competitionId)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
}

export async function insertOpponents(
  database: Database,
  competitionId: string,
  teams: { id: string; name: string }[],
): Promise<void> {
  if (teams.length === 0) return;
  const rows = teams.map(({ id, name }) => ({ id, name, competitionId }));
  await database.insertInto('teams').values(rows).execute();
}

export async function insertVenues(database: Database, venues: { id: string; name: string }[]) {
  if (venues.length === 0) return;
  const rows = venues.map(({ id, name }) => ({ id, name }));
  await database.insertInto('venues').values(rows).execute();
}

export async function upsertMatches(database: Database, rows: MatchColumns[]): Promise<void> {
  if (rows.length === 0) return;
  await database
    .insertInto('matches')
    .values(rows)
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet(({ ref }) => ({
        status: ref('excluded.status'),
        homeTeamId: ref('excluded.homeTeamId'),
        awayTeamId: ref('excluded.awayTeamId'),
        venueId: ref('excluded.venueId'),
        startsAt: ref('excluded.startsAt'),
        arrivesAt: ref('excluded.arrivesAt'),
        busDepartsAt: ref('excluded.busDepartsAt'),
        notes: ref('excluded.notes'),
      })),
    )
    .execute();
}

/** Competitions share venues, so two imports could otherwise create the same one. */
export async function lockVenues(database: Database): Promise<void> {
  await sql`lock table venues in share row exclusive mode`.execute(database);
}
