import { sql } from 'kysely';
import type { UserContext } from '../../context.ts';
import { containsWords } from '../../database/search.ts';
import { searchClasses } from '../catalogue/class-search.ts';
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

function selectTeams({ user, today }: UserContext) {
  return sql`
    select teams.id, squad_name as name, competitions.name as caption,
      end_date >= ${today} and archived_at is null as is_current
    from teams join competitions on competitions.id = competition_id
    where ${user.role === 'admin' ? sql`coach_id is not null` : sql`coach_id = ${user.id}`}`;
}

const GROUP_SELECTS = { program: selectPrograms, team: selectTeams };

/** A substitute may address a class until the day of their session. */
function isClassAddressable({ user, today }: UserContext) {
  if (user.role === 'admin') return sql<boolean>`true`;
  return sql<boolean>`(coach_id = ${user.id} or id = any (array(
    select class_id from class_sessions
    where substitute_coach_id = ${user.id} and session_date >= ${today}
  )))`;
}

export async function findGroup(context: UserContext, type: GroupType, groupId: string) {
  const groups =
    type === 'class'
      ? sql`select id, name from classes where ${isClassAddressable(context)}`
      : GROUP_SELECTS[type](context);
  const { rows } = await sql<Omit<Group, 'caption'>>`
    select id, name from (${groups}) as groups where id = ${groupId}`.execute(context.database);
  return rows[0];
}

export async function searchGroups(
  context: UserContext,
  { type, search }: GroupQuery,
  limit: number,
): Promise<Group[]> {
  const { database, today } = context;
  if (type === 'class') {
    const caption = sql<string>`(array['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'])[weekday]
      || to_char(start_time, ' FMHH12:MI am') || ' · ' || terms.name`;
    const condition = isClassAddressable(context);
    return searchClasses(database, { fromDate: today, condition, search, limit })
      .select(caption.as('caption'))
      .execute();
  }
  const { rows } = await sql<Group>`
    select id, name, caption from (${GROUP_SELECTS[type](context)}) as groups
    where is_current and ${containsWords(sql`(name || ' ' || caption)`, search)}
    order by name, caption, id limit ${limit}`.execute(database);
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
