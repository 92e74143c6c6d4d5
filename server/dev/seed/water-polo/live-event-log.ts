import { randomUUID } from 'node:crypto';
import type { MatchEventType, MatchSide } from '../../../src/database/tables.generated.ts';
import type { NewRow } from '../insert-rows.ts';
import { FEATURED_CAP_NUMBER } from './event-log.ts';

type LiveEvent = [clockSeconds: number, side: MatchSide, capNumber: number, type: MatchEventType];

/** The school is away and leads 7–5. The featured child has two goals, an assist and a foul. */
const EVENTS_BY_PERIOD: LiveEvent[][] = [
  [
    [358, 'away', 5, 'sprint_won'],
    [301, 'home', 6, 'goal'],
    [244, 'home', 1, 'save'],
    [196, 'away', FEATURED_CAP_NUMBER, 'goal'],
    [131, 'away', 4, 'exclusion'],
    [117, 'home', 2, 'extra_player_goal'],
    [42, 'away', 1, 'save'],
  ],
  [
    [357, 'home', 3, 'sprint_won'],
    [322, 'away', FEATURED_CAP_NUMBER, 'assist'],
    [322, 'away', 3, 'goal'],
    [270, 'home', 9, 'goal'],
    [228, 'home', 4, 'penalty_foul'],
    [228, 'away', 5, 'penalty_goal'],
    [163, 'away', FEATURED_CAP_NUMBER, 'exclusion'],
    [149, 'home', 6, 'extra_player_goal'],
    [88, 'away', 9, 'steal'],
    [79, 'away', 9, 'goal'],
  ],
  [
    [358, 'away', 5, 'sprint_won'],
    [331, 'away', 2, 'goal'],
    [289, 'home', 2, 'goal'],
    [252, 'away', 3, 'goal'],
    [210, 'away', 1, 'save'],
    [178, 'home', 4, 'exclusion'],
    [161, 'away', FEATURED_CAP_NUMBER, 'extra_player_goal'],
  ],
];

export const LIVE_PERIOD = EVENTS_BY_PERIOD.length;

export function createLiveEventLog(matchId: string): NewRow<'matchEvents'>[] {
  return EVENTS_BY_PERIOD.flatMap((events, periodIndex) =>
    events.map(([clockSeconds, side, capNumber, type]) => ({
      period: periodIndex + 1,
      clockSeconds,
      side,
      capNumber,
      type,
    })),
  ).map((event, index) => ({ ...event, id: randomUUID(), matchId, sequence: index + 1 }));
}
