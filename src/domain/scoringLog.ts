import type { RequestBody, Schema } from '../services/api/types';
import { hasResult } from './matches';
import {
  computeMatchState,
  findShootoutLeader,
  sortEvents,
  type MatchEvent,
  type MatchSide,
} from './matchState';
import { listNumbers } from './numbers';

type EventUpload = RequestBody<'put', '/matches/{matchId}/events'>;
type Finalisation = RequestBody<'post', '/matches/{matchId}/finalise'>;

/** The body of a queued request that changes a match's scoring. */
export type ScoringChange = EventUpload | Finalisation;

export type CapKey = Pick<MatchEvent, 'side' | 'capNumber'>;

/** The latest revision of each event that is not deleted, in order. */
function listCurrentEvents(revisions: Schema<'MatchEvent'>[]) {
  const sortedRevisions = [...revisions].sort((a, b) => a.revision - b.revision);
  const eventsById = new Map(sortedRevisions.map((event) => [event.id, event]));
  return sortEvents([...eventsById.values()].filter((event) => !event.isDeleted));
}

function findShootoutWinnerId({ match, events, rules }: Schema<'MatchScoring'>): string | null {
  const state = computeMatchState(listCurrentEvents(events), rules);
  const side = rules.isShootoutRequired ? findShootoutLeader(state) : null;
  return side && (match[`${side}Team`]?.id ?? null);
}

/** What the server will hold once it has received `change`. */
function applyChange(
  scoring: Schema<'MatchScoring'>,
  change: ScoringChange,
): Schema<'MatchScoring'> {
  const { match } = scoring;
  if (!('events' in change)) {
    if (match.status !== 'live') return scoring;
    const shootoutWinnerId = findShootoutWinnerId(scoring);
    return { ...scoring, match: { ...match, ...change, shootoutWinnerId, status: 'final' } };
  }

  const scorer = scoring.scorer ?? { deviceId: change.deviceId, fullName: null };
  return {
    ...scoring,
    match: match.status === 'scheduled' ? { ...match, status: 'live' } : match,
    scorer,
    currentPeriod:
      scorer.deviceId === change.deviceId ? change.currentPeriod : scoring.currentPeriod,
    events: [...scoring.events, ...change.events],
  };
}

/** The server's data with the queued changes applied, its current events, and their state. */
export function buildScoringLog(fetched: Schema<'MatchScoring'>, changes: ScoringChange[]) {
  const scoring = changes.reduce(applyChange, fetched);
  const events = listCurrentEvents(scoring.events);
  const state = computeMatchState(events, scoring.rules);
  const { homeGoals, awayGoals } = scoring.match;
  const isLocked = hasResult(scoring.match);
  const score = isLocked ? { home: homeGoals ?? 0, away: awayGoals ?? 0 } : state.score;

  return {
    ...scoring,
    events,
    state,
    /** The locked result, or else the score of the events. */
    score,
    isLocked,
    /** False for a result that was entered or corrected without the log. */
    isScoreFromEvents: score.home === state.score.home && score.away === state.score.away,
    nextSequence: Math.max(0, ...scoring.events.map((event) => event.sequence)) + 1,
  };
}

export type ScoringLog = ReturnType<typeof buildScoringLog>;

export function getTeamName({ match }: Pick<ScoringLog, 'match'>, side: MatchSide): string {
  return (side === 'home' ? match.homeTeam : match.awayTeam)?.name ?? '';
}

/** Without a team sheet, cap 1 is the goalkeeper and nobody has a name. */
export function describeCap({ caps }: Pick<ScoringLog, 'caps'>, { side, capNumber }: CapKey) {
  const sideCaps = caps.filter((cap) => cap.side === side);
  const cap = sideCaps.find((candidate) => candidate.capNumber === capNumber);
  return {
    fullName: cap?.fullName ?? null,
    isGoalkeeper: sideCaps.length > 0 ? Boolean(cap?.isGoalkeeper) : capNumber === 1,
  };
}

/** The caps on the team sheet, or 1 to the sheet's limit, and any other cap that has an event. */
export function listCapNumbers({ caps, rules, state }: ScoringLog, side: MatchSide): number[] {
  const sheetNumbers = caps.filter((cap) => cap.side === side).map((cap) => cap.capNumber);
  const defaultNumbers = listNumbers(rules.sheetPlayerLimit);
  const loggedNumbers = state.players.flatMap((player) =>
    player.side === side ? player.capNumber : [],
  );
  const numbers = [...(sheetNumbers.length > 0 ? sheetNumbers : defaultNumbers), ...loggedNumbers];
  return [...new Set(numbers)].sort((a, b) => a - b);
}
