export type MatchSide = 'home' | 'away';

export type MatchEventType =
  | 'goal'
  | 'extra_player_goal'
  | 'penalty_goal'
  | 'exclusion'
  | 'penalty_foul'
  | 'misconduct'
  | 'violent_action'
  | 'timeout'
  | 'yellow_card'
  | 'red_card'
  | 'sprint_won'
  | 'assist'
  | 'steal'
  | 'missed_shot'
  | 'save'
  | 'shootout_goal'
  | 'shootout_miss';

export interface MatchEvent {
  id: string;
  sequence: number;
  period: number;
  side: MatchSide;
  /** Null for the team or its bench. */
  capNumber: number | null;
  type: MatchEventType;
}

interface MatchRules {
  periodCount: number;
  personalFoulLimit: number;
  timeoutLimit: number;
}

export type SideCounts = Record<MatchSide, number>;

interface PlayerState {
  side: MatchSide;
  capNumber: number;
  goalCount: number;
  assistCount: number;
  saveCount: number;
  personalFoulCount: number;
  isOutOfMatch: boolean;
}

interface MatchState {
  score: SideCounts;
  periodScores: SideCounts[];
  shootoutScore: SideCounts;
  remainingTimeouts: SideCounts;
  /** Each player who has an event, home first, by cap number. */
  players: PlayerState[];
  /** The score after each goal, by the goal's event ID. */
  scoresByGoalId: Record<string, SideCounts>;
}

export const MATCH_SIDES: MatchSide[] = ['home', 'away'];

const GOAL_TYPES: MatchEventType[] = ['goal', 'extra_player_goal', 'penalty_goal'];
const DISMISSAL_TYPES: MatchEventType[] = ['misconduct', 'violent_action', 'red_card'];
const PERSONAL_FOUL_TYPES: MatchEventType[] = [
  'exclusion',
  'penalty_foul',
  'misconduct',
  'violent_action',
];

export function isPersonalFoul(type: MatchEventType): boolean {
  return PERSONAL_FOUL_TYPES.includes(type);
}

/** By `sequence`. Two devices can use the same one, so the ID breaks the tie as on the server. */
export function sortEvents<Event extends MatchEvent>(events: readonly Event[]): Event[] {
  return [...events].sort((a, b) => a.sequence - b.sequence || (a.id < b.id ? -1 : 1));
}

/** The order of a feed: by period, and by `sequence` within each. */
export function sortLatestFirst<Event extends MatchEvent>(events: readonly Event[]): Event[] {
  return sortEvents(events)
    .reverse()
    .sort((a, b) => b.period - a.period);
}

function countEvents(events: readonly MatchEvent[], types: MatchEventType[]): number {
  return events.filter((event) => types.includes(event.type)).length;
}

function countBySide(events: readonly MatchEvent[], types: MatchEventType[]): SideCounts {
  const counts = { home: 0, away: 0 };
  for (const event of events) if (types.includes(event.type)) counts[event.side] += 1;
  return counts;
}

function computePlayers(events: readonly MatchEvent[], side: MatchSide, rules: MatchRules) {
  const sideEvents = events.filter((event) => event.side === side);
  const capNumbers = new Set(sideEvents.flatMap((event) => event.capNumber ?? []));
  return [...capNumbers]
    .sort((a, b) => a - b)
    .map((capNumber): PlayerState => {
      const playerEvents = sideEvents.filter((event) => event.capNumber === capNumber);
      const foulCount = countEvents(playerEvents, PERSONAL_FOUL_TYPES);
      return {
        side,
        capNumber,
        goalCount: countEvents(playerEvents, GOAL_TYPES),
        assistCount: countEvents(playerEvents, ['assist']),
        saveCount: countEvents(playerEvents, ['save']),
        personalFoulCount: Math.min(foulCount, rules.personalFoulLimit),
        isOutOfMatch:
          foulCount >= rules.personalFoulLimit || countEvents(playerEvents, DISMISSAL_TYPES) > 0,
      };
    });
}

/** A goal that the scorer adds to an earlier period counts at the end of that period. */
function computeScoresByGoalId(events: readonly MatchEvent[]) {
  const scoresByGoalId: MatchState['scoresByGoalId'] = {};
  const score = { home: 0, away: 0 };
  const goals = events.filter((event) => GOAL_TYPES.includes(event.type));
  for (const goal of sortLatestFirst(goals).reverse()) {
    score[goal.side] += 1;
    scoresByGoalId[goal.id] = { ...score };
  }
  return scoresByGoalId;
}

/** Derives the score and each player's state from the events of a match, in any order. */
export function computeMatchState(events: readonly MatchEvent[], rules: MatchRules): MatchState {
  const timeouts = countBySide(events, ['timeout']);
  return {
    score: countBySide(events, GOAL_TYPES),
    periodScores: Array.from({ length: rules.periodCount }, (_, index) =>
      countBySide(
        events.filter((event) => event.period === index + 1),
        GOAL_TYPES,
      ),
    ),
    shootoutScore: countBySide(events, ['shootout_goal']),
    remainingTimeouts: {
      home: Math.max(0, rules.timeoutLimit - timeouts.home),
      away: Math.max(0, rules.timeoutLimit - timeouts.away),
    },
    players: MATCH_SIDES.flatMap((side) => computePlayers(events, side, rules)),
    scoresByGoalId: computeScoresByGoalId(events),
  };
}

export function findPlayer(state: MatchState, cap: Pick<MatchEvent, 'side' | 'capNumber'>) {
  return state.players.find(
    ({ side, capNumber }) => side === cap.side && capNumber === cap.capNumber,
  );
}

/** The side that is ahead in the shoot-out; null if it is level or the score is not. */
export function findShootoutLeader({ score, shootoutScore }: MatchState): MatchSide | null {
  if (score.home !== score.away || shootoutScore.home === shootoutScore.away) return null;
  return shootoutScore.home > shootoutScore.away ? 'home' : 'away';
}
