import type { Context } from '../../context.ts';
import type { MatchSide, MatchStatus } from '../../database/tables.generated.ts';
import { HOUR_MS } from '../../time/clock.ts';
import { getVenueDate } from '../../time/venue-time.ts';

/** The pool time of a school match, with its breaks and stoppages. */
export const MATCH_DURATION_MS = HOUR_MS;

interface MatchTiming {
  status: MatchStatus;
  startsAt: Date;
}

export function getSide(match: { homeTeamId: string }, teamId: string): MatchSide {
  return match.homeTeamId === teamId ? 'home' : 'away';
}

export function isReplyOpen(match: MatchTiming, now: Date): boolean {
  return match.status === 'scheduled' && match.startsAt > now;
}

export function isSheetEditable({ status }: MatchTiming): boolean {
  return status === 'scheduled' || status === 'postponed' || status === 'live';
}

/** The roll opens on the day of the match and stays open, so that a queued mark is accepted. */
export function isRollOpen(match: MatchTiming, { today, timeZone }: Context): boolean {
  return match.status === 'live' || getVenueDate(match.startsAt, timeZone) <= today;
}

export function getSheetStatus(sheets: { teamId: string; publishedAt: unknown }[], teamId: string) {
  const sheet = sheets.find((sheet) => sheet.teamId === teamId);
  if (!sheet) return 'none' as const;
  return sheet.publishedAt === null ? ('draft' as const) : ('published' as const);
}
