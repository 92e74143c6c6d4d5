import type { Context } from '../../../context.ts';
import { listCompetitionMatches } from '../match-queries.ts';
import { listCompetitionTeams } from '../team-queries.ts';
import { listVenues } from '../venue-queries.ts';
import type { Draw } from './parse-draw.ts';
import { planImport } from './plan-import.ts';

/** The preview and the import both plan here, so they cannot disagree about a file. */
export async function loadPlan({ database, timeZone }: Context, competitionId: string, draw: Draw) {
  const storedDraw = {
    teams: await listCompetitionTeams(database, competitionId),
    venues: await listVenues(database),
    matches: await listCompetitionMatches(database, competitionId),
  };
  return planImport(draw.matches, storedDraw, timeZone);
}
