/** Such as "+8", "−3" or "0". */
export function formatSigned(value: number): string {
  if (value === 0) return '0';
  return value > 0 ? `+${value}` : `−${-value}`;
}

/** Goals for ÷ goals against as a ladder shows it: 1.2424 is "124.2". */
export function formatGoalRatio(ratio: number): string {
  return Number.isFinite(ratio) ? (100 * ratio).toFixed(1) : '–';
}

interface MatchScore {
  homeTeam: { id: string };
  homeGoals: number | null;
  awayGoals: number | null;
  shootoutWinnerId: string | null;
  forfeitTeamId: string | null;
}

/** The score from the side of `teamId`, or null if the match has none. */
export function getTeamScore(match: MatchScore, teamId: string) {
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
