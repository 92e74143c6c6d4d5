import { requireFound } from '../../http/problem.ts';
import type { Season } from './standings-queries.ts';
import {
  computeStandings,
  listTeamResults,
  type MatchResult,
  type StandingsRules,
  type TieBreak,
} from './standings.ts';

const FORM_MATCH_COUNT = 5;

function getStandingsRules(season: Season): StandingsRules {
  return {
    tieBreak: season.tieBreak,
    points: {
      win: season.winPoints,
      draw: season.drawPoints,
      loss: season.lossPoints,
      shootoutWin: season.shootoutWinPoints,
      shootoutLoss: season.shootoutLossPoints,
      forfeit: season.forfeitPoints,
      bye: season.byePoints,
    },
  };
}

function findDecidingMatch(tieBreak: TieBreak, results: MatchResult[]) {
  const { criterion, leadingTeamIds, trailingTeamIds } = tieBreak;
  const isTwoTeamTie = leadingTeamIds.length + trailingTeamIds.length === 2;
  if (criterion !== 'head_to_head_points' || !isTwoTeamTie) return null;
  const [match, ...otherMatches] = leadingTeamIds
    .flatMap((teamId) => listTeamResults(results, teamId))
    .filter((result) => trailingTeamIds.includes(result.opponentId));
  return match && otherMatches.length === 0 ? match : null;
}

/** The standings of a competition in the shape of `standingsSchema`. */
export function computeSeasonStandings(season: Season) {
  const results = season.results.filter((result) => result.stage === 'regular');
  const teamsById = new Map(season.teams.map((team) => [team.id, team]));
  const rows = computeStandings({
    teamIds: [...teamsById.keys()],
    results,
    rules: getStandingsRules(season),
    byes: season.byes,
    adjustments: season.adjustments,
  });
  return {
    rows: rows.map(({ tieBreak, ...row }) => ({
      ...row,
      team: requireFound(teamsById.get(row.teamId), 'team'),
      tieBreak: tieBreak && {
        ...tieBreak,
        leadingValue: Number.isFinite(tieBreak.leadingValue) ? tieBreak.leadingValue : null,
        decidingMatch: findDecidingMatch(tieBreak, results),
      },
    })),
    latestRound: results.length > 0 ? Math.max(...results.map((result) => result.round)) : null,
    finalistCount: season.finalistCount,
    tieBreakRule: season.tieBreak,
    adjustments: season.adjustments,
  };
}

/** The outcomes of the team's latest matches in any stage, oldest first. */
export function listRecentOutcomes(season: Season, teamId: string) {
  return listTeamResults(season.results, teamId)
    .slice(-FORM_MATCH_COUNT)
    .map((result) => result.outcome);
}
