import type { MatchSide } from '../../database/tables.generated.ts';
import { scoringProblems } from './problems.ts';
import type { ScoredMatch } from './queries.ts';
import type { FinalScore } from './schemas.ts';

export type Result = Pick<
  ScoredMatch,
  'status' | 'homeGoals' | 'awayGoals' | 'shootoutWinnerId' | 'forfeitTeamId'
>;

export const NO_RESULT: Result = {
  status: 'scheduled',
  homeGoals: null,
  awayGoals: null,
  shootoutWinnerId: null,
  forfeitTeamId: null,
};

function getTeamId(match: ScoredMatch, side: MatchSide): string | null {
  return side === 'home' ? match.homeTeam.id : (match.awayTeam?.id ?? null);
}

export function isShootoutRequired({ stage, hasRegularShootout }: ScoredMatch): boolean {
  return stage !== 'regular' || hasRegularShootout;
}

export function hasLockedResult({ status }: Result): boolean {
  return status === 'final' || status === 'forfeit';
}

export function isSameResult(a: Result, b: Result): boolean {
  return (Object.keys(NO_RESULT) as (keyof Result)[]).every((key) => a[key] === b[key]);
}

export function createPlayedResult(
  match: ScoredMatch,
  score: FinalScore,
  shootoutWinner: MatchSide | null,
): Result {
  const result: Result = { ...NO_RESULT, ...score, status: 'final' };
  if (score.homeGoals !== score.awayGoals || !isShootoutRequired(match)) return result;
  if (!shootoutWinner) {
    const detail = 'the score is level and the match cannot end in a draw';
    throw scoringProblems.createForField('shootoutWinner', 'shootout_winner_required', detail);
  }
  return { ...result, shootoutWinnerId: getTeamId(match, shootoutWinner) };
}

export function createForfeitResult(match: ScoredMatch, forfeitingSide: MatchSide): Result {
  return {
    status: 'forfeit',
    homeGoals: forfeitingSide === 'home' ? 0 : match.forfeitGoals,
    awayGoals: forfeitingSide === 'away' ? 0 : match.forfeitGoals,
    shootoutWinnerId: null,
    forfeitTeamId: getTeamId(match, forfeitingSide),
  };
}

/** Such as "Northbridge 5, Southgate 7". */
export function describeResult({ homeTeam, awayTeam }: ScoredMatch, result: Result): string {
  if (!awayTeam || !hasLockedResult(result)) return 'No result';
  const getName = (teamId: string) => (teamId === homeTeam.id ? homeTeam : awayTeam).name;
  const score = `${homeTeam.name} ${result.homeGoals}, ${awayTeam.name} ${result.awayGoals}`;
  if (result.forfeitTeamId) return `${score} (${getName(result.forfeitTeamId)} forfeited)`;
  if (result.shootoutWinnerId)
    return `${score} (${getName(result.shootoutWinnerId)} won the shoot-out)`;
  return score;
}
