import { randomUUID } from 'node:crypto';
import type { Context } from '../../../src/context.ts';
import { requireFound } from '../../../src/http/problem.ts';
import { RULE_PRESETS } from '../../../src/modules/water-polo/rule-presets.ts';
import { addMilliseconds, MINUTE_MS } from '../../../src/time/clock.ts';
import { insertRows, type NewRow } from '../insert-rows.ts';
import { SeededRandom } from '../random.ts';
import { getTermDates } from '../school/terms.ts';
import { getSaturday, scheduleMatches, type SeedMatch } from './schedule.ts';
import {
  SCHOOL_TEAM_NAME,
  SEASONS,
  VENUES_BY_TEAM_NAME,
  type SeasonDefinition,
} from './seasons.ts';
import { seedSquad } from './squad.ts';

const SEASON_START_WEEK_OFFSET = -6;
const SEASON_END_WEEK_OFFSET = 7;
const AWAY_MATCH_NOTES = 'The bus leaves from the front gate. Bring both caps and a water bottle.';

type IdsByTeamName = Map<string, string>;

interface SeasonIds {
  competitionId: string;
  teamIds: IdsByTeamName;
  venueIds: IdsByTeamName;
}

async function seedVenues({ database }: Context): Promise<IdsByTeamName> {
  const venues = Object.entries(VENUES_BY_TEAM_NAME).map(([teamName, [name, address]]) => ({
    teamName,
    row: { id: randomUUID(), name, address },
  }));
  await insertRows(
    database,
    'venues',
    venues.map(({ row }) => row),
  );
  return new Map(venues.map(({ teamName, row }) => [teamName, row.id]));
}

function seedCompetition({ database, today }: Context, season: SeasonDefinition) {
  const preset = RULE_PRESETS.find(({ name }) => name === season.presetName);
  const startDate = getSaturday(today, SEASON_START_WEEK_OFFSET);
  const endDate = getSaturday(today, SEASON_END_WEEK_OFFSET);
  const [startYear, endYear] = [startDate.slice(0, 4), endDate.slice(0, 4)];
  const years = startYear === endYear ? startYear : `${startYear}–${endYear.slice(2)}`;
  return database
    .insertInto('competitions')
    .values({
      ...requireFound(preset, 'preset').rules,
      name: `${season.name} ${years}`,
      startDate,
      endDate,
      ageCutoffDate: getTermDates(today, 0).startDate,
      maxAge: season.maxAge,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** The class of that name in the current term and then in the next. */
function listTrainingClasses({ database, today }: Context, className: string) {
  return database
    .selectFrom('classes')
    .innerJoin('terms', 'terms.id', 'classes.termId')
    .select(['classes.id', 'coachId'])
    .where('classes.name', '=', className)
    .where('endDate', '>=', today)
    .orderBy('startDate')
    .execute();
}

function toMatchRow(
  match: SeedMatch,
  { competitionId, teamIds, venueIds }: SeasonIds,
): NewRow<'matches'> {
  const { id, round, status, startsAt, home, away, score } = match;
  const getTeamId = (name: string) => requireFound(teamIds.get(name), `team "${name}"`);
  const hasArrival = match.isSchoolMatch && away !== null;
  const hasBus = away === SCHOOL_TEAM_NAME;
  return {
    id,
    competitionId,
    round,
    status,
    startsAt,
    homeTeamId: getTeamId(home),
    awayTeamId: away && getTeamId(away),
    venueId: away && venueIds.get(home),
    arrivesAt: hasArrival ? addMilliseconds(startsAt, -30 * MINUTE_MS) : null,
    busDepartsAt: hasBus ? addMilliseconds(startsAt, -75 * MINUTE_MS) : null,
    notes: hasBus ? AWAY_MATCH_NOTES : '',
    homeGoals: score?.[0],
    awayGoals: score?.[1],
    shootoutWinnerId: match.shootoutWinner && getTeamId(match.shootoutWinner),
    forfeitTeamId: match.forfeitTeam && getTeamId(match.forfeitTeam),
  };
}

async function seedSeason(
  context: Context,
  random: SeededRandom,
  season: SeasonDefinition,
  venueIds: IdsByTeamName,
) {
  const { database } = context;
  const competition = await seedCompetition(context, season);
  const classes = await listTrainingClasses(context, season.className);
  const { id: classId, coachId } = requireFound(classes[0], `class "${season.className}"`);
  const matches = scheduleMatches(context, season);
  const teamIds = new Map(matches.map((match) => [match.home, randomUUID()]));
  const teamId = requireFound(teamIds.get(SCHOOL_TEAM_NAME), 'school team');
  const ids = { competitionId: competition.id, teamIds, venueIds };

  const teams = [...teamIds].map(([name, id]) => ({
    id,
    name,
    competitionId: competition.id,
    ...(id === teamId && { squadName: season.squadName, coachId }),
  }));
  await insertRows(database, 'teams', teams);
  await insertRows(
    database,
    'teamClasses',
    classes.map(({ id }) => ({ teamId, classId: id })),
  );
  await insertRows(
    database,
    'matches',
    matches.map((match) => toMatchRow(match, ids)),
  );
  await seedSquad(context, random, {
    season,
    teamId,
    coachId,
    classId,
    rules: competition,
    matches: matches.filter((match) => match.isSchoolMatch),
  });
}

/** Three competitions at their halfway point, each with one school team. */
export async function seedWaterPolo(context: Context): Promise<void> {
  const random = new SeededRandom(7);
  const venueIds = await seedVenues(context);
  for (const season of SEASONS) await seedSeason(context, random, season, venueIds);
}
