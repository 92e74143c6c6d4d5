import { sql } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';
import type { Database } from '../../database/connection.ts';
import type { MatchEventType, MatchSide } from '../../database/tables.generated.ts';
import type { MatchTeam, MatchVenue } from './match-summary-schemas.ts';

/** The event types that add to the score. A shoot-out goal does not. */
export const GOAL_EVENT_TYPES: MatchEventType[] = ['goal', 'extra_player_goal', 'penalty_goal'];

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
