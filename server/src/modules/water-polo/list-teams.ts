import type { Context, UserContext } from '../../context.ts';
import { createPage, type PageQuery } from '../../http/pagination.ts';
import { requireFound } from '../../http/problem.ts';
import { toVenueInstant } from '../../time/venue-time.ts';
import { listNextMatches } from './match-queries.ts';
import { isTeamInMatch } from './match-summary.ts';
import { computeSeasonStandings, listRecentOutcomes } from './season-standings.ts';
import { listSeasons } from './standings-queries.ts';
import { listSchoolTeams, type SchoolTeam } from './team-queries.ts';

async function summariseTeams({ database, now, today, timeZone }: Context, teams: SchoolTeam[]) {
  if (teams.length === 0) return [];
  const competitionIds = teams.map((team) => team.competitionId);
  const teamIds = teams.map((team) => team.id);
  const startOfToday = toVenueInstant(today, '00:00', timeZone);
  const seasons = await listSeasons(database, competitionIds, now);
  const nextMatches = await listNextMatches(database, teamIds, startOfToday);

  return teams.map((team) => {
    const season = requireFound(
      seasons.find(({ id }) => id === team.competitionId),
      'competition',
    );
    const { rows, latestRound } = computeSeasonStandings(season);
    const row = rows.find(({ teamId }) => teamId === team.id);
    return {
      ...team,
      rank: row && latestRound !== null ? row.rank : null,
      teamCount: rows.length,
      recentOutcomes: listRecentOutcomes(season, team.id),
      nextMatch: nextMatches.find((match) => isTeamInMatch(match, team.id)) ?? null,
    };
  });
}

/** A coach's own teams, or every school team for an administrator. */
export async function listManagedTeams(context: UserContext, query: PageQuery) {
  const coachId = context.user.role === 'admin' ? null : context.user.id;
  const page = createPage(await listSchoolTeams(context.database, coachId, query), query.limit);
  return { ...page, items: await summariseTeams(context, page.items) };
}
