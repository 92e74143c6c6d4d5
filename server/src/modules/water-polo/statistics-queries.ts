import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { MatchEventType } from '../../database/tables.generated.ts';
import { GOAL_EVENT_TYPES } from './match-summary-queries.ts';

/** The fouls that send a player out and give the other team an extra player. */
const EXCLUSION_EVENT_TYPES: MatchEventType[] = ['exclusion', 'misconduct', 'violent_action'];

/** Defines `played`, the finalised matches of each team with its side, and `events`, their logs. */
function defineSeasonTables(teamIds: string[]) {
  return sql`
    played as (
      select id as match_id, home_team_id as team_id, 'home'::match_side as side
      from matches where status = 'final' and home_team_id = any(${teamIds})
      union all
      select id, away_team_id, 'away'
      from matches where status = 'final' and away_team_id = any(${teamIds})
    ),
    events as (
      select id, match_id, team_id, sequence, period, cap_number, type, played.side as own_side,
        match_events.side = played.side as is_own
      from played join match_events using (match_id)
      where not is_deleted
    )`;
}

function countEvents(types: MatchEventType[], side = sql`is_own`) {
  return sql`count(*) filter (where ${side} and type in (${sql.join(types)}))`;
}

export interface PlayerCounts {
  teamId: string;
  childId: string;
  firstName: string;
  lastName: string;
  matchCount: number;
  goalCount: number;
  assistCount: number;
  stealCount: number;
  exclusionCount: number;
  saveCount: number;
  concededGoalCount: number;
}

/**
 * One row for each team and each child who is a current member or has played for it.
 * The log has no substitutions, so a conceded goal is charged to the goalkeeper with the nearest
 * save, preferring the same period, and to the lowest goalkeeper's cap if nobody made a save.
 */
export async function listPlayerCounts(database: Database, teamIds: string[]) {
  const { rows } = await sql<PlayerCounts>`
    with ${defineSeasonTables(teamIds)},
    appearances as (
      select match_id, team_id, cap_number, child_id, is_goalkeeper
      from played join team_sheet_players using (match_id, team_id)
    ),
    event_counts as (
      select team_id, child_id,
        count(distinct match_id) as match_count,
        ${countEvents(GOAL_EVENT_TYPES)} as goal_count,
        ${countEvents(['assist'])} as assist_count,
        ${countEvents(['steal'])} as steal_count,
        ${countEvents(EXCLUSION_EVENT_TYPES)} as exclusion_count,
        ${countEvents(['save'])} as save_count
      from appearances left join events using (match_id, team_id, cap_number)
      group by team_id, child_id
    ),
    conceded_goals as (
      select distinct on (goal.match_id, goal.team_id, goal.id) goal.team_id, goalkeeper.child_id
      from events as goal
      join appearances as goalkeeper using (match_id, team_id)
      left join match_events as save
        on save.match_id = goal.match_id and save.side = goal.own_side and not save.is_deleted
        and save.type = 'save' and save.cap_number = goalkeeper.cap_number
      where not goal.is_own and goal.type in (${sql.join(GOAL_EVENT_TYPES)})
        and goalkeeper.is_goalkeeper
      order by goal.match_id, goal.team_id, goal.id,
        save.period = goal.period desc nulls last,
        abs(save.sequence::bigint - goal.sequence),
        goalkeeper.cap_number
    ),
    conceded_counts as (
      select team_id, child_id, count(*) as conceded_goal_count
      from conceded_goals group by team_id, child_id
    ),
    players as (
      select team_id, child_id from team_members
      where team_id = any(${teamIds}) and ended_at is null
      union
      select team_id, child_id from appearances
    )
    select team_id, child_id, first_name, last_name,
      coalesce(match_count, 0) as match_count,
      coalesce(goal_count, 0) as goal_count,
      coalesce(assist_count, 0) as assist_count,
      coalesce(steal_count, 0) as steal_count,
      coalesce(exclusion_count, 0) as exclusion_count,
      coalesce(save_count, 0) as save_count,
      coalesce(conceded_goal_count, 0) as conceded_goal_count
    from players
    join children on children.id = players.child_id
    left join event_counts using (team_id, child_id)
    left join conceded_counts using (team_id, child_id)
    order by goal_count desc, first_name, last_name
  `.execute(database);
  return rows;
}

interface TeamCounts {
  scoredMatchCount: number;
  goalCount: number;
  assistCount: number;
  stealCount: number;
  saveCount: number;
  extraPlayerGoalCount: number;
  exclusionCount: number;
  opponentExtraPlayerGoalCount: number;
  opponentExclusionCount: number;
}

export function getTeamCounts(database: Database, teamId: string): Promise<TeamCounts> {
  const opponent = sql`not is_own`;
  const counts = sql<TeamCounts>`(
    with ${defineSeasonTables([teamId])}
    select count(distinct match_id) as scored_match_count,
      ${countEvents(GOAL_EVENT_TYPES)} as goal_count,
      ${countEvents(['assist'])} as assist_count,
      ${countEvents(['steal'])} as steal_count,
      ${countEvents(['save'])} as save_count,
      ${countEvents(['extra_player_goal'])} as extra_player_goal_count,
      ${countEvents(EXCLUSION_EVENT_TYPES)} as exclusion_count,
      ${countEvents(['extra_player_goal'], opponent)} as opponent_extra_player_goal_count,
      ${countEvents(EXCLUSION_EVENT_TYPES, opponent)} as opponent_exclusion_count
    from events
  )`;
  return database.selectFrom(counts.as('counts')).selectAll().executeTakeFirstOrThrow();
}
