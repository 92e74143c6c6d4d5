import { randomUUID } from 'node:crypto';
import type { MatchEventType, MatchSide } from '../../../src/database/tables.generated.ts';
import type { NewRow } from '../insert-rows.ts';
import type { SeededRandom } from '../random.ts';

export const GOALKEEPER_CAP_NUMBERS = [1, 13] as const;
export const FEATURED_CAP_NUMBER = 7;

const FIELD_CAP_NUMBERS = [2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
/** A repeated cap number scores more often. */
const SHOOTER_CAP_NUMBERS = [...FIELD_CAP_NUMBERS, 3, 3, 5, 7, 7, 7];
/** One below the limit, so that no player has an event after being out of the match. */
const MAX_PERSONAL_FOUL_COUNT = 2;
const SIDES: MatchSide[] = ['home', 'away'];

export type Score = Record<MatchSide, number>;

export interface EventLogPlan {
  matchId: string;
  periodScores: Score[];
  periodCount: number;
  periodDurationMin: number;
  shootoutWinnerSide?: MatchSide;
}

interface Action {
  side: MatchSide;
  type: MatchEventType;
  capNumber: number | null;
}

const getOtherSide = (side: MatchSide): MatchSide => (side === 'home' ? 'away' : 'home');

/** Generates the actions of one match. A play is a list of actions that happen together. */
class PlayGenerator {
  private readonly fouls: Action[] = [];

  constructor(private readonly random: SeededRandom) {}

  createPeriodPlays(score: Score, isLastPeriod: boolean): Action[][] {
    const goalkeeperCapNumber = GOALKEEPER_CAP_NUMBERS[isLastPeriod ? 1 : 0];
    const plays = SIDES.flatMap((side): Action[][] => [
      ...Array.from({ length: score[side] }, () => this.createGoalPlay(side)),
      ...Array.from({ length: this.random.getInteger(1, 3) }, (): Action[] => [
        { side, type: 'save', capNumber: goalkeeperCapNumber },
      ]),
      [this.createFieldAction(side, 'steal')],
      [this.createFieldAction(side, 'missed_shot')],
      [this.createFoul(side, 'exclusion')],
      ...(isLastPeriod ? [[{ side, type: 'timeout' as const, capNumber: null }]] : []),
    ]);
    const sprint = this.createFieldAction(this.random.pickItem(SIDES), 'sprint_won');
    return [[sprint], ...this.random.shuffleItems(plays)];
  }

  private createGoalPlay(side: MatchSide): Action[] {
    const capNumber = this.random.pickItem(SHOOTER_CAP_NUMBERS);
    if (this.random.getBoolean(0.08)) {
      const foul = this.createFoul(getOtherSide(side), 'penalty_foul');
      return [foul, { side, type: 'penalty_goal', capNumber }];
    }
    if (this.random.getBoolean(0.3)) {
      const foul = this.createFoul(getOtherSide(side), 'exclusion');
      return [foul, { side, type: 'extra_player_goal', capNumber }];
    }
    const passerCapNumber = this.random.pickItem(FIELD_CAP_NUMBERS);
    const goal: Action = { side, type: 'goal', capNumber };
    if (passerCapNumber === capNumber) return [goal];
    return [{ side, type: 'assist', capNumber: passerCapNumber }, goal];
  }

  private createFieldAction(side: MatchSide, type: MatchEventType): Action {
    return { side, type, capNumber: this.random.pickItem(FIELD_CAP_NUMBERS) };
  }

  private createFoul(side: MatchSide, type: MatchEventType): Action {
    const countFouls = (capNumber: number) =>
      this.fouls.filter((foul) => foul.side === side && foul.capNumber === capNumber).length;
    const capNumbers = FIELD_CAP_NUMBERS.filter((cap) => countFouls(cap) < MAX_PERSONAL_FOUL_COUNT);
    const foul = { side, type, capNumber: this.random.pickItem(capNumbers) };
    this.fouls.push(foul);
    return foul;
  }
}

/** Five shots each; the loser misses the last one. */
function createShootoutActions(winnerSide: MatchSide): Action[] {
  return [3, 5, 7, 9, 11].flatMap((capNumber) =>
    SIDES.map((side): Action => {
      const isMissed = side !== winnerSide && capNumber === 11;
      return { side, capNumber, type: isMissed ? 'shootout_miss' : 'shootout_goal' };
    }),
  );
}

export function distributeGoals(random: SeededRandom, score: Score, periodCount: number): Score[] {
  const periodScores = Array.from({ length: periodCount }, () => ({ home: 0, away: 0 }));
  for (const side of SIDES) {
    for (let index = 0; index < score[side]; index += 1) random.pickItem(periodScores)[side] += 1;
  }
  return periodScores;
}

/** An event log whose goals add up to `periodScores`. */
export function createEventLog(random: SeededRandom, plan: EventLogPlan): NewRow<'matchEvents'>[] {
  const { matchId, periodScores, periodCount, periodDurationMin, shootoutWinnerSide } = plan;
  const generator = new PlayGenerator(random);
  const periodEvents = periodScores.flatMap((score, periodIndex) => {
    const period = periodIndex + 1;
    const plays = generator.createPeriodPlays(score, period === periodCount);
    return plays.flatMap((play, playIndex) => {
      const clockSeconds = Math.round(periodDurationMin * 60 * (1 - playIndex / plays.length));
      return play.map((action) => ({ ...action, period, clockSeconds }));
    });
  });
  const shootoutEvents = (shootoutWinnerSide ? createShootoutActions(shootoutWinnerSide) : []).map(
    (action) => ({ ...action, period: periodCount + 1, clockSeconds: null }),
  );
  return [...periodEvents, ...shootoutEvents].map((event, index) => ({
    ...event,
    id: randomUUID(),
    matchId,
    sequence: index + 1,
  }));
}
