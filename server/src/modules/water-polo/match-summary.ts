import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import { z } from 'zod';
import type { Database } from '../../database/connection.ts';
import type {
  MatchEventType,
  MatchSide,
  MatchStage,
  MatchStatus,
} from '../../database/tables.generated.ts';
import { idSchema, instantSchema } from '../../http/schemas.ts';

/** The event types that add to the score. A shoot-out goal does not. */
export const GOAL_EVENT_TYPES: MatchEventType[] = ['goal', 'extra_player_goal', 'penalty_goal'];

export const MAX_CAP_NUMBER = 20;

export const capNumberSchema = z.int().min(1).max(MAX_CAP_NUMBER);

export const matchSideSchema = z.enum(['home', 'away']).meta({ id: 'MatchSide' });

export const matchStageSchema = z
  .enum(['regular', 'semi_final', 'final'])
  .meta({ id: 'MatchStage' });

export const matchStatusSchema = z
  .enum(['scheduled', 'live', 'final', 'postponed', 'cancelled', 'forfeit', 'bye'])
  .meta({ id: 'MatchStatus' });

/** `squadName` is null for another school's team. */
export const matchTeamSchema = z
  .object({ id: idSchema, name: z.string(), squadName: z.string().nullable() })
  .meta({ id: 'MatchTeam' });

export const matchVenueSchema = z
  .object({ id: idSchema, name: z.string(), address: z.string() })
  .meta({ id: 'MatchVenue' });

/** A match as every list shows it. It holds nothing about any child. */
export const matchSummarySchema = z
  .object({
    id: idSchema,
    competitionId: idSchema,
    competitionName: z.string(),
    round: z.int(),
    stage: matchStageSchema,
    status: matchStatusSchema,
    homeTeam: matchTeamSchema,
    /** Null for a bye. */
    awayTeam: matchTeamSchema.nullable(),
    venue: matchVenueSchema.nullable(),
    startsAt: instantSchema,
    arrivesAt: instantSchema.nullable(),
    busDepartsAt: instantSchema.nullable(),
    notes: z.string(),
    /** The result, or the current score of a live match; otherwise null. */
    homeGoals: z.int().nullable(),
    awayGoals: z.int().nullable(),
    shootoutWinnerId: idSchema.nullable(),
    forfeitTeamId: idSchema.nullable(),
  })
  .meta({ id: 'MatchSummary' });

type MatchTeam = z.infer<typeof matchTeamSchema>;
type MatchVenue = z.infer<typeof matchVenueSchema>;

/** The goals of `side` in the event log of the enclosing query's `matches` row. */
export function countLoggedGoals(side: MatchSide) {
  return sql<number>`(
    select count(*)::int from match_events
    where match_id = matches.id and side = ${side} and not is_deleted
      and type in (${sql.join(GOAL_EVENT_TYPES)})
  )`;
}

function selectGoalCount(side: MatchSide) {
  return sql<number | null>`case when matches.status = 'live' then ${countLoggedGoals(side)}
    else ${sql.ref(`matches.${side}_goals`)} end`;
}

/**
 * Selects the fields of `matchSummarySchema`; the caller adds its filter and order.
 * The joined tables are `competitions`, `home`, `away` (both teams) and `venues`.
 */
export function selectMatchSummaries(database: Database) {
  return database
    .selectFrom('matches')
    .innerJoin('competitions', 'competitions.id', 'matches.competitionId')
    .innerJoin('teams as home', 'home.id', 'matches.homeTeamId')
    .leftJoin('teams as away', 'away.id', 'matches.awayTeamId')
    .leftJoin('venues', 'venues.id', 'matches.venueId')
    .select(({ ref }) => [
      'matches.id',
      'matches.competitionId',
      'competitions.name as competitionName',
      'matches.round',
      'matches.stage',
      'matches.status',
      'matches.startsAt',
      'matches.arrivesAt',
      'matches.busDepartsAt',
      'matches.notes',
      'matches.shootoutWinnerId',
      'matches.forfeitTeamId',
      selectGoalCount('home').as('homeGoals'),
      selectGoalCount('away').as('awayGoals'),
      jsonBuildObject({
        id: ref('home.id'),
        name: ref('home.name'),
        squadName: ref('home.squadName'),
      }).as('homeTeam'),
      sql<MatchTeam | null>`case when away.id is not null then
        json_build_object('id', away.id, 'name', away.name, 'squadName', away.squad_name)
      end`.as('awayTeam'),
      sql<MatchVenue | null>`case when venues.id is not null then
        json_build_object('id', venues.id, 'name', venues.name, 'address', venues.address)
      end`.as('venue'),
    ]);
}

export type MatchSummary = Awaited<
  ReturnType<ReturnType<typeof selectMatchSummaries>['execute']>
>[number];

/** The squad name of a school team, and the ladder name of an opponent. */
export function getDisplayName({ name, squadName }: MatchTeam): string {
  return squadName ?? name;
}

/** Such as "15A Girls v Kingsford", from the side of the school's team `teamId`. */
export function formatMatchTitle(
  { homeTeam, awayTeam }: Pick<MatchSummary, 'homeTeam' | 'awayTeam'>,
  teamId: string,
): string {
  if (!awayTeam) return `${getDisplayName(homeTeam)} bye`;
  const [team, opponent] = homeTeam.id === teamId ? [homeTeam, awayTeam] : [awayTeam, homeTeam];
  return `${getDisplayName(team)} v ${getDisplayName(opponent)}`;
}

/** "Round 5", "Semi-final" or "Final". */
export function formatRound({ round, stage }: { round: number; stage: MatchStage }): string {
  return { regular: `Round ${round}`, semi_final: 'Semi-final', final: 'Final' }[stage];
}

/** True once scoring has started or a result exists. */
export function hasStarted({ status }: { status: MatchStatus }): boolean {
  return status === 'live' || status === 'final' || status === 'forfeit';
}

export function isTeamInMatch({ homeTeam, awayTeam }: MatchSummary, teamId: string): boolean {
  return homeTeam.id === teamId || awayTeam?.id === teamId;
}

export function listSchoolTeamIds({ homeTeam, awayTeam }: MatchSummary): string[] {
  return [homeTeam, awayTeam].flatMap((team) => (team?.squadName ? [team.id] : []));
}
