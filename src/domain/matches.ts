import type { Schema } from '../services/api/types';

export function hasResult({ status }: { status: Schema<'MatchStatus'> }): boolean {
  return status === 'final' || status === 'forfeit';
}

/** The score from the side of `teamId`, or null if the match has none. */
export function getTeamScore(match: Schema<'MatchSummary'>, teamId: string) {
  const { homeGoals, awayGoals, shootoutWinnerId, forfeitTeamId } = match;
  if (homeGoals === null || awayGoals === null) return null;
  const isHome = match.homeTeam.id === teamId;
  const [goalsFor, goalsAgainst] = isHome ? [homeGoals, awayGoals] : [awayGoals, homeGoals];

  function getResult(): 'win' | 'draw' | 'loss' {
    if (forfeitTeamId) return forfeitTeamId === teamId ? 'loss' : 'win';
    if (shootoutWinnerId) return shootoutWinnerId === teamId ? 'win' : 'loss';
    if (goalsFor === goalsAgainst) return 'draw';
    return goalsFor > goalsAgainst ? 'win' : 'loss';
  }

  return { goalsFor, goalsAgainst, result: getResult() };
}
