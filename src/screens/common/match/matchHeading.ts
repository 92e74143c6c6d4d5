import { formatFixture, formatRound, getDisplayName } from '../../../domain/matchLabels';
import { joinDetails } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';

type Match = Schema<'MatchDetail'>;

/** Null in a match between other schools. */
export function getOwnTeam({ ownSide, homeTeam, awayTeam }: Match) {
  if (ownSide === null) return null;
  return ownSide === 'home' ? homeTeam : awayTeam;
}

/** Such as "v Kingsford"; both names in a match between other schools. */
function formatTitle({ ownSide, homeTeam, awayTeam }: Match): string {
  if (awayTeam === null) return 'Bye';
  if (ownSide === null) return formatFixture(homeTeam.name, awayTeam.name);
  const opponent = ownSide === 'home' ? awayTeam : homeTeam;
  return `v ${getDisplayName(opponent)}`;
}

export function getMatchHeading(match: Match) {
  return {
    eyebrow: joinDetails(getOwnTeam(match)?.squadName, formatRound(match)),
    title: formatTitle(match),
  };
}
