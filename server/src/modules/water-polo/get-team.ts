import type { Context, UserContext } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import { getVenueDate } from '../../time/venue-time.ts';
import { requireTeamAccess } from './access.ts';
import { listTeamMatches } from './match-queries.ts';
import type { MatchSummary } from './match-summary-queries.ts';
import { computeSeasonStandings, listRecentOutcomes } from './season-standings.ts';
import { findSeason } from './standings-queries.ts';
import { getSchoolTeam } from './team-queries.ts';

function isUpcoming({ today, timeZone }: Context, { status, startsAt }: MatchSummary): boolean {
  if (status === 'final' || status === 'forfeit') return false;
  return status === 'live' || status === 'postponed' || getVenueDate(startsAt, timeZone) >= today;
}

export async function getTeam(context: UserContext, teamId: string) {
  const { database, now } = context;
  const { canManage, ownChildren } = await requireTeamAccess(context, teamId);
  const team = await getSchoolTeam(database, teamId);
  const season = requireFound(await findSeason(database, team.competitionId, now), 'competition');
  const matches = await listTeamMatches(database, teamId);
  return {
    ...team,
    canManage,
    ownChildren,
    recentOutcomes: listRecentOutcomes(season, teamId),
    upcomingMatches: matches.filter((match) => isUpcoming(context, match)),
    pastMatches: matches.filter((match) => !isUpcoming(context, match)).reverse(),
    standings: computeSeasonStandings(season),
  };
}
