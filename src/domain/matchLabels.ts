import type { Schema } from '../services/api/types';
import type { MatchEventType, MatchSide, SideCounts } from './matchState';

export const EVENT_LABELS: Record<MatchEventType, string> = {
  goal: 'Goal',
  extra_player_goal: 'Extra player goal',
  penalty_goal: 'Penalty goal',
  exclusion: 'Exclusion',
  penalty_foul: 'Penalty foul',
  save: 'Save',
  assist: 'Assist',
  steal: 'Steal',
  missed_shot: 'Missed shot',
  sprint_won: 'Sprint won',
  misconduct: 'Misconduct',
  violent_action: 'Violent action',
  yellow_card: 'Yellow card',
  red_card: 'Red card',
  timeout: 'Timeout',
  shootout_goal: 'Shoot-out goal',
  shootout_miss: 'Shoot-out miss',
};

export const CAP_COLOUR_NAMES = { white: 'White', blue: 'Blue', red: 'Red' };

const ORDINAL_WORDS = ['First', 'Second', 'Third', 'Fourth'];

/** The squad name of a school team, and the ladder name of an opponent. */
export function getDisplayName({ name, squadName }: Schema<'MatchTeam'>): string {
  return squadName ?? name;
}

/** Such as "Kingsford v Wattle Bay" or "Bye for Ironbark". */
export function formatFixture(homeName: string, awayName?: string | null): string {
  return awayName ? `${homeName} v ${awayName}` : `Bye for ${homeName}`;
}

/** "Round 5", "Semi-final" or "Final". */
export function formatRound({ round, stage }: { round: number; stage: Schema<'MatchStage'> }) {
  return { regular: `Round ${round}`, semi_final: 'Semi-final', final: 'Final' }[stage];
}

/** The cap colour of the field players of `side`. */
export function formatSideColour(side: MatchSide): string {
  return CAP_COLOUR_NAMES[side === 'home' ? 'white' : 'blue'];
}

/** Such as "Third quarter". The period after the last is the shoot-out. */
export function formatPeriod(period: number, periodCount: number): string {
  if (period > periodCount) return 'Shoot-out';
  return `${ORDINAL_WORDS[period - 1]} ${periodCount === 2 ? 'half' : 'quarter'}`;
}

/** Such as "Q3" or "H1". */
export function formatShortPeriod(period: number, periodCount: number): string {
  if (period > periodCount) return 'Shoot-out';
  return `${periodCount === 2 ? 'H' : 'Q'}${period}`;
}

/** 161 is "2:41". */
export function formatClock(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function formatScore({ home, away }: SideCounts): string {
  return `${home}–${away}`;
}

/** Such as "Blue 7" or "White bench". */
export function formatCap(cap: { side: MatchSide; capNumber: number | null }): string {
  return `${formatSideColour(cap.side)} ${cap.capNumber ?? 'bench'}`;
}
