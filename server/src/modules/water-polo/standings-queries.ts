import type { NotNull } from 'kysely';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/connection.ts';

/** Selects competitions with their teams, results, adjustments and the byes that `now` has reached. */
function selectSeasons(database: Database, now: Date) {
  return database
    .selectFrom('competitions')
    .selectAll()
    .select(({ selectFrom }) => [
      jsonArrayFrom(
        selectFrom('teams')
          .select(['teams.id', 'teams.name', 'squadName'])
          .whereRef('competitionId', '=', 'competitions.id')
          .orderBy('teams.name'),
      ).as('teams'),
      jsonArrayFrom(
        selectFrom('matches')
          .select(['round', 'stage', 'homeTeamId', 'awayTeamId', 'homeGoals', 'awayGoals'])
          .select(['shootoutWinnerId', 'forfeitTeamId'])
          .whereRef('competitionId', '=', 'competitions.id')
          .where('status', 'in', ['final', 'forfeit'])
          .orderBy('startsAt')
          .$narrowType<{ awayTeamId: NotNull; homeGoals: NotNull; awayGoals: NotNull }>(),
      ).as('results'),
      jsonArrayFrom(
        selectFrom('matches')
          .select('homeTeamId as teamId')
          .whereRef('competitionId', '=', 'competitions.id')
          .where('status', '=', 'bye')
          .where('stage', '=', 'regular')
          .where('startsAt', '<=', now),
      ).as('byes'),
      jsonArrayFrom(
        selectFrom('pointsAdjustments')
          .innerJoin('teams', 'teams.id', 'teamId')
          .select(['pointsAdjustments.id', 'teamId', 'points', 'reason'])
          .whereRef('competitionId', '=', 'competitions.id')
          .orderBy('createdAt'),
      ).as('adjustments'),
    ]);
}

export type Season = Awaited<ReturnType<typeof listSeasons>>[number];

export function listSeasons(database: Database, competitionIds: string[], now: Date) {
  return selectSeasons(database, now)
    .where((eb) => eb('id', '=', eb.fn.any(eb.val(competitionIds))))
    .execute();
}

export function findSeason(database: Database, competitionId: string, now: Date) {
  return selectSeasons(database, now).where('id', '=', competitionId).executeTakeFirst();
}

export async function insertAdjustment(
  database: Database,
  adjustment: { teamId: string; points: number; reason: string; createdAt: Date },
): Promise<void> {
  await database.insertInto('pointsAdjustments').values(adjustment).execute();
}
