import type { MatchStage, MatchStatus } from '../../database/tables.generated.ts';
import type { MatchSummary } from './match-summary-queries.ts';
import type { MatchTeam } from './match-summary-schemas.ts';

/** The squad name of a school team, and the ladder name of an opponent. */
export function getDisplayName({ name, squadName }: MatchTeam): string {
  return squadName ?? name;
}

/** Such as "15A Girls v Kingsford", from the side of the school's team `teamId`. */
export function formatMatchTitle(
  { homeTeam, awayTeam }: Pick<MatchSummary, 'homeTeam' | 'awayTeam'>,
  teamId: string,
): string {
  if (!awayTeam) return `${getDisplayName(homeTeam)} bye`;
  const [team, opponent] = homeTeam.id === teamId ? [homeTeam, awayTeam] : [awayTeam, homeTeam];
  return `${getDisplayName(team)} v ${getDisplayName(opponent)}`;
}

/** "Round 5", "Semi-final" or "Final". */
export function formatRound({ round, stage }: { round: number; stage: MatchStage }): string {
  return { regular: `Round ${round}`, semi_final: 'Semi-final', final: 'Final' }[stage];
}

/** True once scoring has started or a result exists. */
export function hasStarted({ status }: { status: MatchStatus }): boolean {
  return status === 'live' || status === 'final' || status === 'forfeit';
}

export function isTeamInMatch({ homeTeam, awayTeam }: MatchSummary, teamId: string): boolean {
  return homeTeam.id === teamId || awayTeam?.id === teamId;
}

export function listSchoolTeamIds({ homeTeam, awayTeam }: MatchSummary): string[] {
  return [homeTeam, awayTeam].flatMap((team) => (team?.squadName ? [team.id] : []));
}
