import { runInTransaction, type Context } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { httpProblems, requireFound } from '../../http/problem.ts';
import { toVenueInstant } from '../../time/venue-time.ts';
import { lockCompetition } from './competition-queries.ts';
import { lockCompetitionMatch } from './lock-competition-match.ts';
import {
  hasRepliesOrSheet,
  insertMatch,
  listMatchesById,
  updateMatchRow,
} from './match-queries.ts';
import { BYE_TIME, type MatchInput } from './match-schemas.ts';
import type { MatchSummary } from './match-summary-queries.ts';
import { hasStarted, listSchoolTeamIds } from './match-summary.ts';
import { notifyMatchChanges } from './notify-match-changes.ts';
import { waterPoloProblems } from './problems.ts';
import { listCompetitionTeams } from './team-queries.ts';
import { listVenues } from './venue-queries.ts';

interface Competition {
  id: string;
  startDate: string;
  endDate: string;
}

function assertWithinSeason({ startDate, endDate }: Competition, { date }: MatchInput): void {
  if (date >= startDate && date <= endDate) return;
  const detail = `date must be between ${startDate} and ${endDate}`;
  throw waterPoloProblems.createForField('date', 'match_outside_season', detail);
}

async function assertReferencesExist(database: Database, competitionId: string, input: MatchInput) {
  const teams = await listCompetitionTeams(database, competitionId);
  const recordsByField = {
    homeTeamId: teams,
    awayTeamId: teams,
    venueId: await listVenues(database),
  };
  for (const field of ['homeTeamId', 'awayTeamId', 'venueId'] as const) {
    const id = input[field];
    if (id !== null && !recordsByField[field].some((record) => record.id === id)) {
      throw httpProblems.createForField(field, 'invalid', `${field} is unknown to the competition`);
    }
  }
}

function assertNotStartedByInput(input: MatchInput): void {
  if (!hasStarted(input)) return;
  throw httpProblems.createForField('status', 'invalid', `only scoring sets ${input.status}`);
}

/** The event log and the result refer to the sides, and the stage decides whether a draw stands. */
function assertResultUnaffected(match: MatchSummary, input: MatchInput): void {
  const isUnaffected =
    input.status === match.status &&
    input.stage === match.stage &&
    input.homeTeamId === match.homeTeam.id &&
    input.awayTeamId === match.awayTeam?.id;
  if (isUnaffected) return;
  const detail = `status, stage and teams of a ${match.status} match cannot be changed`;
  throw waterPoloProblems.create('match_already_played', detail);
}

async function assertRemovedTeamsUnused(
  database: Database,
  match: MatchSummary,
  input: MatchInput,
) {
  const removedTeamIds = listSchoolTeamIds(match).filter(
    (teamId) => teamId !== input.homeTeamId && teamId !== input.awayTeamId,
  );
  if (await hasRepliesOrSheet(database, match.id, removedTeamIds)) {
    const detail = 'a team with replies or a team sheet cannot be replaced';
    throw waterPoloProblems.create('match_has_replies', detail);
  }
}

function toColumns(input: MatchInput, timeZone: string) {
  const { date, startTime, arrivalTime, busTime, ...columns } = input;
  return {
    ...columns,
    startsAt: toVenueInstant(date, startTime ?? BYE_TIME, timeZone),
    arrivesAt: arrivalTime === null ? null : toVenueInstant(date, arrivalTime, timeZone),
    busDepartsAt: busTime === null ? null : toVenueInstant(date, busTime, timeZone),
  };
}

export function createMatch(context: Context, competitionId: string, input: MatchInput) {
  return runInTransaction(context, async ({ database, timeZone }) => {
    const competition = requireFound(await lockCompetition(database, competitionId), 'competition');
    assertNotStartedByInput(input);
    assertWithinSeason(competition, input);
    await assertReferencesExist(database, competitionId, input);
    return insertMatch(database, { ...toColumns(input, timeZone), competitionId });
  });
}

export function updateMatch(context: Context, matchId: string, input: MatchInput): Promise<void> {
  return runInTransaction(context, async (context) => {
    const { database, timeZone } = context;
    const { competition, match } = await lockCompetitionMatch(database, matchId);
    if (hasStarted(match)) assertResultUnaffected(match, input);
    else assertNotStartedByInput(input);
    assertWithinSeason(competition, input);
    await assertReferencesExist(database, competition.id, input);
    await assertRemovedTeamsUnused(database, match, input);

    await updateMatchRow(database, matchId, toColumns(input, timeZone));
    const [after = null] = await listMatchesById(database, [matchId]);
    await notifyMatchChanges(context, [{ before: match, after }]);
  });
}
