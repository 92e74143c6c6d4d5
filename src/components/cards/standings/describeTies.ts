import { formatGoalRatio, formatSigned } from '../../../domain/standings';
import { formatCount, formatList, formatOrdinal } from '../../../domain/text';
import type { Schema } from '../../../services/api/types';

type StandingsRow = Schema<'StandingsRow'>;
type TieBreak = Schema<'StandingsTieBreak'>;

const CRITERIA: Record<TieBreak['criterion'], [name: string, format: (value: number) => string]> = {
  head_to_head_points: ['points in the matches between them', String],
  head_to_head_goal_difference: ['goal difference in the matches between them', formatSigned],
  head_to_head_goals: ['goals scored in the matches between them', String],
  goal_difference: ['goal difference', formatSigned],
  goals: ['goals scored', String],
  percentage: ['percentage', (ratio) => `${formatGoalRatio(ratio)}%`],
};

const listNames = (rows: StandingsRow[]) => formatList(rows.map((row) => row.team.name));
const countTeams = (tieBreak: TieBreak) =>
  tieBreak.leadingTeamIds.length + tieBreak.trailingTeamIds.length;

/** The groups of two or more rows that have the same value of `field`. */
function listLevelGroups(rows: StandingsRow[], field: 'points' | 'rank') {
  return [...new Set(rows.map((row) => row[field]))]
    .map((value) => ({ value, rows: rows.filter((row) => row[field] === value) }))
    .filter((group) => group.rows.length > 1);
}

function describeReason({ criterion, decidingMatch, leadingValue, trailingValue }: TieBreak) {
  if (decidingMatch?.outcome === 'shootoutWin') return 'because it won their shoot-out';
  if (decidingMatch?.outcome === 'win') {
    return `because it won their match ${decidingMatch.goalsFor}–${decidingMatch.goalsAgainst}`;
  }
  if (leadingValue === null) return 'on percentage, with no goals against';
  const [name, format] = CRITERIA[criterion];
  return `on ${name}, ${format(leadingValue)} to ${format(trailingValue)}`;
}

function describeTieBreak(tieBreak: TieBreak, tiedRows: StandingsRow[]): string {
  const selectRows = (teamIds: string[]) => tiedRows.filter((row) => teamIds.includes(row.team.id));
  const leadingNames = listNames(selectRows(tieBreak.leadingTeamIds));
  const verb = tieBreak.leadingTeamIds.length === 1 ? 'is' : 'are';
  const comparison =
    tiedRows.length === 2 ? 'ahead' : `ahead of ${listNames(selectRows(tieBreak.trailingTeamIds))}`;
  return `${leadingNames} ${verb} ${comparison} ${describeReason(tieBreak)}.`;
}

/** For each group of teams that are level on points, who they are and a sentence for each split. */
export function describeTies(rows: StandingsRow[]) {
  return listLevelGroups(rows, 'points')
    .filter((group) => group.rows.some((row) => row.playedCount > 0))
    .map(({ value: points, rows: tiedRows }) => {
      const splits = tiedRows
        .flatMap((row) => row.tieBreak ?? [])
        .sort((a, b) => countTeams(b) - countTeams(a))
        .map((tieBreak) => describeTieBreak(tieBreak, tiedRows));
      const sharedRanks = listLevelGroups(tiedRows, 'rank').map(
        (group) =>
          `Nothing separates ${listNames(group.rows)}, so they share ${formatOrdinal(group.value)}.`,
      );
      return {
        summary: `${listNames(tiedRows)} are level on ${formatCount(points, 'point')}.`,
        explanation: [...splits, ...sharedRanks].join(' '),
      };
    });
}
