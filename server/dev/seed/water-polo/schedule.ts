import { randomUUID } from 'node:crypto';
import type { Context } from '../../../src/context.ts';
import type { MatchStatus } from '../../../src/database/tables.generated.ts';
import { BYE_TIME } from '../../../src/modules/water-polo/match-schemas.ts';
import { MINUTE_MS } from '../../../src/time/clock.ts';
import { addDays, getWeekday } from '../../../src/time/dates.ts';
import { toVenueInstant } from '../../../src/time/venue-time.ts';
import { SCHOOL_TEAM_NAME, type MatchDefinition, type SeasonDefinition } from './seasons.ts';

const SATURDAY = 6;
const LIVE_START_STEP_MS = 5 * MINUTE_MS;
const LIVE_ELAPSED_MS = 25 * MINUTE_MS;

export interface SeedMatch extends MatchDefinition {
  id: string;
  round: number;
  status: MatchStatus;
  startsAt: Date;
  isSchoolMatch: boolean;
}

/** `weekOffset` 0 is the first Saturday after `today`. */
export function getSaturday(today: string, weekOffset: number): string {
  const dayCount = (SATURDAY - getWeekday(today) + 7) % 7 || 7;
  return addDays(today, dayCount + 7 * weekOffset);
}

function getStatus(match: MatchDefinition, isLive: boolean): MatchStatus {
  if (match.away === null) return 'bye';
  if (match.forfeitTeam) return 'forfeit';
  if (match.score) return 'final';
  return isLive ? 'live' : 'scheduled';
}

function toReturnMatch({ home, away }: MatchDefinition): MatchDefinition {
  return away ? { home: away, away: home } : { home, away };
}

/** Weekly rounds on Saturdays, apart from a live round, which started 25 to 30 minutes ago. */
export function scheduleMatches({ now, today, timeZone }: Context, season: SeasonDefinition) {
  const { playedRounds, hasLiveRound, startTime } = season;
  const rounds = [...playedRounds, ...playedRounds.map((round) => round.map(toReturnMatch))];
  const liveStartMs = now.getTime() - (now.getTime() % LIVE_START_STEP_MS) - LIVE_ELAPSED_MS;

  function getStart(roundIndex: number, time: string): Date {
    const weekOffset = roundIndex - playedRounds.length;
    if (weekOffset < 0) {
      return toVenueInstant(getSaturday(addDays(today, -1), weekOffset), time, timeZone);
    }
    if (hasLiveRound && weekOffset === 0) return new Date(liveStartMs);
    return toVenueInstant(getSaturday(today, weekOffset - (hasLiveRound ? 1 : 0)), time, timeZone);
  }

  return rounds.flatMap((matches, roundIndex) =>
    matches.map((match): SeedMatch => {
      const isSchoolMatch = [match.home, match.away].includes(SCHOOL_TEAM_NAME);
      const isLiveRound = hasLiveRound === true && roundIndex === playedRounds.length;
      return {
        ...match,
        id: randomUUID(),
        round: roundIndex + 1,
        status: getStatus(match, isSchoolMatch && isLiveRound),
        startsAt: getStart(roundIndex, match.away ? startTime : BYE_TIME),
        isSchoolMatch,
      };
    }),
  );
}
