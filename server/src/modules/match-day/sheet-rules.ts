import { getAge } from '../../time/dates.ts';
import type { Player } from './player-queries.ts';
import { matchDayProblems } from './problems.ts';
import type { Ineligibility, SheetEntry, SheetWarning } from './sheet-schemas.ts';

/** A goalkeeper and six field players. */
const FULL_SIDE_PLAYER_COUNT = 7;

interface AgeRule {
  maxAge: number;
  ageCutoffDate: string;
}

export interface AssessedPlayer extends Player {
  ineligibility: Ineligibility | null;
  overlappingSquadName: string | null;
}

export function getAgeEligibility(dob: string, { maxAge, ageCutoffDate }: AgeRule) {
  const age = getAge(dob, ageCutoffDate);
  return { age, isOverAge: age > maxAge };
}

export function getIneligibility(player: Player, ageRule: AgeRule): Ineligibility | null {
  // Once play has started, a player stays on the sheet, because the events refer to the cap.
  const hasStarted = player.status === 'live' || player.status === 'final';
  if (hasStarted && player.selection) return null;
  if (!player.isMember) return 'not_in_team';
  if (getAgeEligibility(player.dob, ageRule).isOverAge) return 'over_age';
  if (player.standDownEndDate !== null) return 'stood_down';
  return player.isOnOpposingSheet ? 'on_opposing_sheet' : null;
}

/** Throws the first reason why `entries` cannot be a sheet. */
export function requireValidEntries(
  entries: SheetEntry[],
  players: AssessedPlayer[],
  playerLimit: number,
): void {
  if (entries.length > playerLimit) {
    throw matchDayProblems.create(
      'team_sheet_too_many_players',
      `entries has ${entries.length} players; the limit is ${playerLimit}`,
      { playerLimit },
    );
  }
  for (const { childId } of entries) {
    const player = players.find((player) => player.childId === childId);
    const ineligibility = player ? player.ineligibility : 'not_in_team';
    if (ineligibility === null) continue;
    throw matchDayProblems.create(
      `player_${ineligibility}`,
      `childId ${childId} is ineligible: ${ineligibility}`,
      player && { childName: player.firstName },
    );
  }
}

export function listSheetWarnings(entries: SheetEntry[], players: AssessedPlayer[]) {
  const warnings: SheetWarning[] = [];
  if (entries.length < FULL_SIDE_PLAYER_COUNT) {
    warnings.push({ code: 'too_few_players', childId: null });
  }
  if (!entries.some((entry) => entry.isGoalkeeper)) {
    warnings.push({ code: 'no_goalkeeper', childId: null });
  }
  for (const { childId, availability, overlappingSquadName } of players) {
    if (!entries.some((entry) => entry.childId === childId)) continue;
    if (availability?.isAvailable === false) warnings.push({ code: 'unavailable', childId });
    if (overlappingSquadName !== null) warnings.push({ code: 'overlapping_match', childId });
  }
  return warnings;
}
