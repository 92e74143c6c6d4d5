import { formatDate } from './dates';
import { joinDetails } from './text';

interface Selection {
  capNumber: number;
  isGoalkeeper: boolean;
  isCaptain: boolean;
}

export function formatCapColour(colour: 'white' | 'blue' | 'red'): string {
  return { white: 'White', blue: 'Blue', red: 'Red' }[colour];
}

/** Such as "Goalkeeper · Captain"; empty for any other field player. */
export function formatRoles({ isGoalkeeper, isCaptain }: Selection): string {
  return joinDetails(isGoalkeeper && 'Goalkeeper', isCaptain && 'Captain');
}

export function formatStandDown(endDate: string): string {
  return `Stood down until ${formatDate(endDate)}`;
}

export type ReplyStatus = 'no_reply' | 'unavailable' | 'stood_down' | 'available';

export function getReplyStatus(player: {
  availability: { isAvailable: boolean } | null;
  standDownEndDate: string | null;
}): ReplyStatus {
  if (player.standDownEndDate !== null) return 'stood_down';
  if (player.availability === null) return 'no_reply';
  return player.availability.isAvailable ? 'available' : 'unavailable';
}

/** "Round 5", "Semi-final" or "Final". */
export function formatRound(match: { round: number; stage: 'regular' | 'semi_final' | 'final' }) {
  return { regular: `Round ${match.round}`, semi_final: 'Semi-final', final: 'Final' }[match.stage];
}
