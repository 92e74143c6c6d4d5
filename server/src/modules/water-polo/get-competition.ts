import type { Context } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import { listCompetitionMatches } from './match-queries.ts';
import { computeSeasonStandings } from './season-standings.ts';
import { findSeason } from './standings-queries.ts';
import { listCompetitionTeams } from './team-queries.ts';

export async function getCompetition({ database, now }: Context, competitionId: string) {
  const season = requireFound(await findSeason(database, competitionId, now), 'competition');
  const teams = await listCompetitionTeams(database, competitionId);
  const matches = await listCompetitionMatches(database, competitionId);
  return {
    ...season,
    isArchived: season.archivedAt !== null,
    teams,
    matches,
    missingResultMatchIds: matches
      .filter((match) => match.status === 'scheduled' && match.startsAt <= now)
      .map((match) => match.id),
    standings: computeSeasonStandings(season),
  };
}
