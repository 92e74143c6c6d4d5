import { sql } from 'kysely';
import type { UserContext } from '../../context.ts';
import type { CalendarEntry, CalendarQuery } from './schemas.ts';

// Each SELECT below yields: kind, id, title, starts_at, ends_at, place, discipline.

const EVENT_ENTRIES = sql`
  select 'event' as kind, events.id, title, starts_at, ends_at, place, discipline
  from events left join programs on programs.id = events.program_id`;

function selectTermEntries(timeZone: string) {
  return sql`
    select kind, id, name || suffix, day::timestamp at time zone ${timeZone},
      (day + 1)::timestamp at time zone ${timeZone}, null, null::discipline
    from terms, lateral (
      values ('term_start', ' starts', start_date), ('term_end', ' ends', end_date)
    ) as term_dates (kind, suffix, day)
    where archived_at is null`;
}

/** The matches of the teams that the user coaches or has a child in. Each lasts an hour here. */
function selectMatchEntries(userId: string) {
  return sql`(
    select distinct on (matches.id) 'match', matches.id,
      team.squad_name || ' v ' || opponent.name, starts_at, starts_at + interval '1 hour',
      venues.name, 'water_polo'::discipline
    from (
      select id as team_id from teams where coach_id = ${userId}
      union
      select team_id from team_members join children on children.id = child_id
      where parent_id = ${userId} and ended_at is null
    ) as own_teams
    join teams as team on team.id = own_teams.team_id
    join matches on home_team_id = team.id or away_team_id = team.id
    join teams as opponent
      on opponent.id = case when home_team_id = team.id then away_team_id else home_team_id end
    left join venues on venues.id = venue_id
    where status in ('scheduled', 'live', 'final')
    order by matches.id, team.id
  )`;
}

/** Upcoming entries come soonest first, past ones latest first. `cursor` is a row's `sortKey`. */
export async function listCalendarEntries(
  { database, user, now, timeZone }: UserContext,
  { period, cursor, limit, includesMatches }: CalendarQuery & { includesMatches: boolean },
) {
  const sources = [EVENT_ENTRIES, selectTermEntries(timeZone)];
  if (includesMatches) sources.push(selectMatchEntries(user.id));
  const isUpcoming = period === 'upcoming';
  const direction = isUpcoming ? sql`asc` : sql`desc`;
  const cursorCondition = isUpcoming ? sql`sort_key > ${cursor}` : sql`sort_key < ${cursor}`;

  const order = sql`order by starts_at ${direction}, sort_key ${direction} limit ${limit}`;

  // Each source has its own limit, so that an index can end its scan early.
  const pages = sources.map(
    (source) => sql`(
      select kind, id, title, starts_at, place, discipline, sort_key
      from (${source}) as entries (kind, id, title, starts_at, ends_at, place, discipline), lateral (
        select (to_char(starts_at at time zone 'UTC', 'YYYYMMDDHH24MI') || kind || id) collate "C"
      ) as sort_keys (sort_key)
      where ${isUpcoming ? sql`ends_at > ${now}` : sql`ends_at <= ${now}`}
        and ${cursor ? cursorCondition : sql`true`}
      ${order}
    )`,
  );
  const { rows } = await sql<CalendarEntry & { sortKey: string }>`
    select * from (${sql.join(pages, sql` union all `)}) as pages ${order}`.execute(database);
  return rows;
}
