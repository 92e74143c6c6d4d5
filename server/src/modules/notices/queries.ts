import { sql } from 'kysely';
import type { UserContext } from '../../context.ts';
import { containsWords } from '../../database/search.ts';
import type { GroupQuery, GroupType } from './schemas.ts';

interface Group {
  id: string;
  name: string;
  caption: string;
}

// Each SELECT below yields id, name, caption and is_current for the groups that the user may address.

function selectPrograms({ user }: UserContext) {
  return sql`
    select id, name, upper(left(discipline::text, 1)) || replace(substr(discipline::text, 2), '_', ' ') as caption,
      archived_at is null as is_current
    from programs where ${user.role === 'admin'}`;
}

/** A substitute may address a class until the day of their session. */
function selectClasses({ user, today }: UserContext) {
  const isCoached = sql`(coach_id = ${user.id} or classes.id in (
    select class_id from class_sessions
    where substitute_coach_id = ${user.id} and session_date >= ${today}
  ))`;
  return sql`
    select classes.id, classes.name,
      (array['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'])[weekday]
        || to_char(start_time, ' FMHH12:MI am') || ' · ' || terms.name as caption,
      end_date >= ${today} and cancelled_at is null and classes.archived_at is null as is_current
    from classes join terms on terms.id = term_id
    where ${user.role === 'admin' ? sql`true` : isCoached}`;
}

function selectTeams({ user, today }: UserContext) {
  return sql`
    select teams.id, squad_name as name, competitions.name as caption,
      end_date >= ${today} and archived_at is null as is_current
    from teams join competitions on competitions.id = competition_id
    where ${user.role === 'admin' ? sql`coach_id is not null` : sql`coach_id = ${user.id}`}`;
}

const GROUP_SELECTS = { program: selectPrograms, class: selectClasses, team: selectTeams };

export async function findGroup(context: UserContext, type: GroupType, groupId: string) {
  const { rows } = await sql<Group>`
    select id, name, caption from (${GROUP_SELECTS[type](context)}) as groups
    where id = ${groupId}`.execute(context.database);
  return rows[0];
}

export async function searchGroups(
  context: UserContext,
  { type, search }: GroupQuery,
  limit: number,
) {
  const { rows } = await sql<Group>`
    select id, name, caption from (${GROUP_SELECTS[type](context)}) as groups
    where is_current and ${containsWords(sql`name || ' ' || caption`, search)}
    order by name, caption, id limit ${limit}`.execute(context.database);
  return rows;
}

export function getSender({ database, user }: UserContext) {
  return database
    .selectFrom('userProfiles')
    .select('fullName')
    .where('id', '=', user.id)
    .executeTakeFirstOrThrow();
}

/** Returns false if `requestHash` was stored before. */
export async function insertNoticeRequest({ database }: UserContext, requestHash: string) {
  const request = await database
    .insertInto('noticeRequests')
    .values({ requestHash })
    .onConflict((conflict) => conflict.doNothing())
    .returning('requestHash')
    .executeTakeFirst();
  return request !== undefined;
}
