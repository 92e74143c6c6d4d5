import type { Insertable } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { DB } from '../../database/tables.generated.ts';
import { selectMatchSummaries } from '../water-polo/match-summary-queries.ts';
import type { EventUpload } from './schemas.ts';

export function getScoredMatch(database: Database, matchId: string) {
  return selectMatchSummaries(database)
    .leftJoin('matchScorers as scorers', 'scorers.matchId', 'matches.id')
    .leftJoin('userProfiles as scorerProfiles', 'scorerProfiles.id', 'scorers.userId')
    .select(['periodCount', 'periodDurationMin', 'sheetPlayerLimit', 'personalFoulLimit'])
    .select(['timeoutLimit', 'hasRegularShootout', 'forfeitGoals'])
    .select(['deviceId', 'currentPeriod', 'scorers.updatedAt', 'fullName as scorerName'])
    .where('matches.id', '=', matchId)
    .executeTakeFirstOrThrow();
}

export type ScoredMatch = Awaited<ReturnType<typeof getScoredMatch>>;

export function listEvents(database: Database, matchId: string) {
  return database
    .selectFrom('matchEvents')
    .selectAll()
    .where('matchId', '=', matchId)
    .orderBy('sequence')
    .orderBy('id')
    .execute();
}

/** `events` has distinct IDs. Returns how many were new or newer than the stored revision. */
export async function upsertEvents(
  database: Database,
  matchId: string,
  events: EventUpload['events'],
): Promise<number> {
  if (events.length === 0) return 0;
  const result = await database
    .insertInto('matchEvents')
    .values(events.map((event) => ({ ...event, matchId })))
    .onConflict((conflict) =>
      conflict
        .columns(['matchId', 'id'])
        .doUpdateSet(({ ref }) => ({
          revision: ref('excluded.revision'),
          period: ref('excluded.period'),
          side: ref('excluded.side'),
          capNumber: ref('excluded.capNumber'),
          type: ref('excluded.type'),
          clockSeconds: ref('excluded.clockSeconds'),
          isDeleted: ref('excluded.isDeleted'),
        }))
        .whereRef('excluded.revision', '>', 'matchEvents.revision'),
    )
    .executeTakeFirstOrThrow();
  return Number(result.numInsertedOrUpdatedRows);
}

export async function countShootoutGoals(database: Database, matchId: string) {
  return database
    .selectFrom('matchEvents')
    .select(({ fn }) => [
      fn.countAll<number>().filterWhere('side', '=', 'home').as('home'),
      fn.countAll<number>().filterWhere('side', '=', 'away').as('away'),
    ])
    .where('matchId', '=', matchId)
    .where('type', '=', 'shootout_goal')
    .where('isDeleted', '=', false)
    .executeTakeFirstOrThrow();
}

export async function upsertScorer(database: Database, scorer: Insertable<DB['matchScorers']>) {
  await database
    .insertInto('matchScorers')
    .values(scorer)
    .onConflict((conflict) => conflict.column('matchId').doUpdateSet(scorer))
    .execute();
}

export async function deleteScorer(database: Database, matchId: string): Promise<void> {
  await database.deleteFrom('matchScorers').where('matchId', '=', matchId).execute();
}

export function listSheetCaps(database: Database, matchId: string) {
  return database
    .selectFrom('teamSheetPlayers as players')
    .innerJoin('teamSheets as sheets', (join) =>
      join
        .onRef('sheets.matchId', '=', 'players.matchId')
        .onRef('sheets.teamId', '=', 'players.teamId'),
    )
    .leftJoin('children', 'children.id', 'players.childId')
    .select(['players.teamId', 'capNumber', 'isGoalkeeper', 'publishedAt'])
    .select(['parentId', 'firstName', 'lastName'])
    .where('players.matchId', '=', matchId)
    .orderBy('capNumber')
    .execute();
}

export function listCorrections(database: Database, matchId: string) {
  return database
    .selectFrom('auditEntries')
    .leftJoin('userProfiles', 'userProfiles.id', 'auditEntries.actorId')
    .select(['summary', 'reason', 'fullName as actorName', 'auditEntries.createdAt'])
    .where('subjectId', '=', matchId)
    .orderBy('auditEntries.createdAt')
    .execute();
}
