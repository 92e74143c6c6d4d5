import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { addMilliseconds } from '../../time/clock.ts';
import { MATCH_DURATION_MS } from './match-rules.ts';
import { countPlayedMatches } from './member-queries.ts';
import { selectPlayers, type MatchTeamKey } from './player-queries.ts';
import type { SheetEntry } from './sheet-schemas.ts';

export function listSheetPlayers(database: Database, timeZone: string, key: MatchTeamKey) {
  return selectPlayers(database, timeZone)
    .select((eb) =>
      countPlayedMatches(eb.ref('teams.id'), eb.ref('children.id')).as('playedMatchCount'),
    )
    .where('matches.id', '=', key.matchId)
    .where('teams.id', '=', key.teamId)
    .orderBy('firstName')
    .orderBy('lastName')
    .execute();
}

/**
 * The other matches that overlap `match`, from arrival to the end, in which one of `childIds` is on
 * the sheet or may yet be selected.
 */
export function listOverlappingPlayers(
  database: Database,
  timeZone: string,
  match: { id: string; startsAt: Date; arrivesAt: Date | null },
  childIds: string[],
) {
  const startLowerBound = addMilliseconds(match.arrivesAt ?? match.startsAt, -MATCH_DURATION_MS);
  const endsAt = addMilliseconds(match.startsAt, MATCH_DURATION_MS);
  return selectPlayers(database, timeZone)
    .where('children.id', '=', sql<string>`any(${childIds}::uuid[])`)
    .where('matches.id', '<>', match.id)
    .where('matches.status', 'in', ['scheduled', 'live'])
    .where('matches.startsAt', '>', startLowerBound)
    .where((eb) => eb(eb.fn.coalesce('matches.arrivesAt', 'matches.startsAt'), '<', endsAt))
    .where((eb) =>
      eb.or([
        eb('teamSheets.publishedAt', 'is', null),
        eb('entries.teamId', '=', eb.ref('teams.id')),
      ]),
    )
    .execute();
}

/** The entries of the latest sheet of `teamId` for a match that starts before `startsAt`. */
export function listPreviousEntries(database: Database, teamId: string, startsAt: Date) {
  const previousMatchId = database
    .selectFrom('teamSheets')
    .innerJoin('matches', 'matches.id', 'teamSheets.matchId')
    .select('matchId')
    .where('teamId', '=', teamId)
    .where('publishedAt', 'is not', null)
    .where('startsAt', '<', startsAt)
    .orderBy('startsAt', 'desc')
    .limit(1);
  return database
    .selectFrom('teamSheetPlayers')
    .select(['childId', 'capNumber', 'isGoalkeeper', 'isCaptain'])
    .where('teamId', '=', teamId)
    .where('matchId', '=', previousMatchId)
    .where('childId', 'is not', null)
    .$narrowType<{ childId: string }>()
    .orderBy('capNumber')
    .execute();
}

export async function replaceSheet(
  database: Database,
  key: MatchTeamKey,
  entries: SheetEntry[],
  publishedAt: Date | null,
): Promise<void> {
  await database
    .insertInto('teamSheets')
    .values({ ...key, publishedAt })
    .onConflict((conflict) => conflict.columns(['matchId', 'teamId']).doUpdateSet({ publishedAt }))
    .execute();
  await database
    .deleteFrom('teamSheetPlayers')
    .where((eb) => eb.and({ matchId: key.matchId, teamId: key.teamId }))
    .execute();
  if (entries.length === 0) return;
  await database
    .insertInto('teamSheetPlayers')
    .values(entries.map((entry) => ({ ...key, ...entry })))
    .execute();
}

export async function deleteEntries(
  database: Database,
  entries: { matchId: string; childId: string }[],
): Promise<void> {
  await database
    .deleteFrom('teamSheetPlayers')
    .where(
      sql<boolean>`(match_id, child_id) in (select * from unnest(
        ${entries.map((entry) => entry.matchId)}::uuid[],
        ${entries.map((entry) => entry.childId)}::uuid[]
      ))`,
    )
    .execute();
}
