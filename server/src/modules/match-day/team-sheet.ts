import type { z } from 'zod';
import { runInTransaction, type UserContext } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import { createNotifications } from '../notifications/create-notifications.ts';
import { lockMatch } from '../water-polo/match-queries.ts';
import { MAX_CAP_NUMBER } from '../water-polo/match-summary-schemas.ts';
import { getDisplayName } from '../water-polo/match-summary.ts';
import { requireManagedMatchTeam } from './access.ts';
import { buildSelectionNotifications } from './match-notifications.ts';
import { getMatchWithSheets } from './match-queries.ts';
import { getSheetStatus, getSide, isSheetEditable } from './match-rules.ts';
import type { MatchTeamKey } from './player-queries.ts';
import { matchDayProblems } from './problems.ts';
import {
  listOverlappingPlayers,
  listPreviousEntries,
  listSheetPlayers,
  replaceSheet,
} from './sheet-queries.ts';
import { getIneligibility, listSheetWarnings, requireValidEntries } from './sheet-rules.ts';
import type { SheetEntry, SheetInput, teamSheetSchema } from './sheet-schemas.ts';

async function loadSheet(context: UserContext, key: MatchTeamKey) {
  const { database, timeZone } = context;
  await requireManagedMatchTeam(context, key);
  const match = await getMatchWithSheets(database, key.matchId);
  const players = await listSheetPlayers(database, timeZone, key);
  const childIds = players.map((player) => player.childId);
  const overlaps = await listOverlappingPlayers(database, timeZone, match, childIds);
  return {
    match,
    status: getSheetStatus(match.sheets, key.teamId),
    players: players.map((player) => ({
      ...player,
      ineligibility: getIneligibility(player, match),
      overlappingSquadName:
        overlaps.find((overlap) => overlap.childId === player.childId)?.squadName ?? null,
    })),
  };
}

export async function getTeamSheet(
  context: UserContext,
  key: MatchTeamKey,
): Promise<z.input<typeof teamSheetSchema>> {
  const { match, status, players } = await loadSheet(context, key);
  const previousEntries = await listPreviousEntries(context.database, key.teamId, match.startsAt);
  const savedEntries = players.flatMap(({ childId, selection }) =>
    selection ? [{ childId, ...selection }] : [],
  );
  const prefilledEntries = previousEntries
    .filter((entry) =>
      players.some((player) => player.childId === entry.childId && !player.ineligibility),
    )
    .slice(0, match.sheetPlayerLimit);

  const side = getSide(match, key.teamId);
  const awayTeam = requireFound(match.awayTeam, 'away team');
  const isEditable = isSheetEditable(match);
  return {
    squadName: getDisplayName(side === 'home' ? match.homeTeam : awayTeam),
    opponentName: getDisplayName(side === 'home' ? awayTeam : match.homeTeam),
    side,
    startsAt: match.startsAt,
    status,
    isEditable,
    playerLimit: match.sheetPlayerLimit,
    maxCapNumber: MAX_CAP_NUMBER,
    entries: status === 'none' && isEditable ? prefilledEntries : savedEntries,
    players: players.map((player) => ({
      ...player,
      previousCapNumber:
        previousEntries.find((entry) => entry.childId === player.childId)?.capNumber ?? null,
    })),
  };
}

export async function checkTeamSheet(
  context: UserContext,
  key: MatchTeamKey,
  entries: SheetEntry[],
) {
  const { match, players } = await loadSheet(context, key);
  requireValidEntries(entries, players, match.sheetPlayerLimit);
  return { warnings: listSheetWarnings(entries, players) };
}

function requireSavable(sheet: Awaited<ReturnType<typeof loadSheet>>, input: SheetInput): void {
  if (!isSheetEditable(sheet.match)) {
    throw matchDayProblems.create('team_sheet_locked', `match status is ${sheet.match.status}`);
  }
  if (sheet.status === 'published' && !input.isPublished) {
    throw matchDayProblems.create(
      'team_sheet_already_published',
      'isPublished is false for a published sheet',
    );
  }
  if (input.isPublished && input.entries.length === 0) {
    throw matchDayProblems.create('team_sheet_empty', 'isPublished is true and entries is empty');
  }
  requireValidEntries(input.entries, sheet.players, sheet.match.sheetPlayerLimit);
}

export function saveTeamSheet(context: UserContext, key: MatchTeamKey, input: SheetInput) {
  return runInTransaction(context, async (context) => {
    const { database, timeZone, now } = context;
    await lockMatch(database, key.matchId);
    const sheet = await loadSheet(context, key);
    requireSavable(sheet, input);
    await replaceSheet(database, key, input.entries, input.isPublished ? now : null);

    if (!input.isPublished) return;
    const notifications = sheet.players.flatMap((player) => {
      const entry = input.entries.find((entry) => entry.childId === player.childId);
      return buildSelectionNotifications(player, entry ?? null, timeZone);
    });
    await createNotifications(context, notifications);
  });
}
