import type { Context } from '../../../context.ts';
import { requireFound } from '../../../http/problem.ts';
import { findSeasonDates } from '../competition-queries.ts';
import { loadPlan } from './load-plan.ts';
import { parseDraw } from './parse-draw.ts';

export async function previewDraw(context: Context, competitionId: string, bytes: Buffer) {
  const season = requireFound(
    await findSeasonDates(context.database, competitionId),
    'competition',
  );
  const draw = parseDraw(bytes, season);
  const plan = await loadPlan(context, competitionId, draw);
  return {
    ...draw,
    matches: plan.matches.map(({ columns, stored, ...match }) => ({
      ...match,
      ...columns,
      previous: stored
        ? {
            homeTeamName: stored.homeTeam.name,
            startsAt: stored.startsAt,
            venueName: stored.venue?.name ?? null,
          }
        : null,
    })),
    newTeamNames: plan.newTeams.map((team) => team.name),
    newVenueNames: plan.newVenues.map((venue) => venue.name),
    unlistedMatches: plan.unlistedMatches,
  };
}
