import type { Schema } from '../services/api/types';
import { formatDate } from './dates';
import { joinDetails } from './text';

/** Such as "Goalkeeper · Captain"; empty for any other field player. */
export function formatRoles({ isGoalkeeper, isCaptain }: Schema<'MatchSelection'>): string {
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
