import { formatDateTime, formatTime } from '../../display-format.ts';
import { getVenueDate, getVenueTime } from '../../time/venue-time.ts';
import type { MatchSummary } from './match-summary-queries.ts';
import { formatMatchTitle, formatRound } from './match-summary.ts';

export interface MatchChange {
  before: MatchSummary;
  after: MatchSummary;
}

function getOpponentName({ homeTeam, awayTeam }: MatchSummary, teamId: string) {
  return homeTeam.id === teamId ? awayTeam?.name : homeTeam.name;
}

function describeValueChange(label: string, oldValue?: string, newValue?: string): string[] {
  if (oldValue === newValue) return [];
  if (oldValue === undefined) return [`${label}: ${newValue}.`];
  return [`${label}: ${newValue ?? 'none'} (was ${oldValue}).`];
}

/** One sentence for each value that a family of `teamId` plans around. */
function listDetailChanges({ before, after }: MatchChange, teamId: string, timeZone: string) {
  const formatInstant = (instant: Date | null) =>
    instant ? formatTime(getVenueTime(instant, timeZone)) : undefined;
  const compare = (label: string, getValue: (match: MatchSummary) => string | undefined) =>
    describeValueChange(label, getValue(before), getValue(after));
  const isRedated =
    getVenueDate(before.startsAt, timeZone) !== getVenueDate(after.startsAt, timeZone);
  return [
    ...compare('Start', (match) => formatDateTime(match.startsAt, timeZone)),
    ...compare('Arrive', (match) => formatInstant(match.arrivesAt)),
    ...compare('Bus', (match) => formatInstant(match.busDepartsAt)),
    ...compare('Venue', (match) => match.venue?.name),
    ...compare('Opponent', (match) => getOpponentName(match, teamId)),
    ...compare('Caps', (match) => (match.homeTeam.id === teamId ? 'white' : 'blue')),
    ...(after.notes !== before.notes && after.notes !== '' ? [`Note: ${after.notes}`] : []),
    ...(isRedated ? ['Please check your reply.'] : []),
  ];
}

/** The notification for the families of `teamId`, or null if the change does not concern them. */
export function describeMatchChange(change: MatchChange, teamId: string, timeZone: string) {
  const { before, after } = change;
  const oldTitle = formatMatchTitle(before, teamId);
  const newTitle = formatMatchTitle(after, teamId);
  const oldSchedule = `${formatRound(before)} on ${formatDateTime(before.startsAt, timeZone)}`;

  if (after.status === 'scheduled' && before.status === 'bye') {
    const start = formatDateTime(after.startsAt, timeZone);
    return {
      title: `New match: ${newTitle}`,
      body: `${formatRound(after)} was a bye. Start: ${start}.`,
    };
  }
  if (after.status === 'scheduled') {
    const sentences = listDetailChanges(change, teamId, timeZone);
    if (before.status !== 'scheduled') {
      const body = [`${formatRound(after)} is back on.`, ...sentences].join(' ');
      return { title: `Rescheduled: ${newTitle}`, body };
    }
    return sentences.length > 0
      ? { title: `Changed: ${newTitle}`, body: sentences.join(' ') }
      : null;
  }
  if (after.status === before.status || before.status === 'bye') return null;
  if (after.status === 'postponed') {
    const body = `${oldSchedule} is postponed. We'll let you know the new date.`;
    return { title: `Postponed: ${oldTitle}`, body };
  }
  const reason = after.status === 'bye' ? 'is now a bye' : 'is cancelled';
  return { title: `Cancelled: ${oldTitle}`, body: `${oldSchedule} ${reason}.` };
}
