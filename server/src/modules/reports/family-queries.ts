import { sql } from 'kysely';
import { jsonArrayFrom, jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/connection.ts';
import { isAfterCursor } from '../../database/cursor.ts';
import { containsWords } from '../../database/search.ts';
import type { PageQuery } from '../../http/pagination.ts';

export const CHILD_NAME = sql<string>`(children.first_name || ' ' || children.last_name)`;

function selectParentIdsByOwnName(database: Database, search: string) {
  return database
    .selectFrom('userProfiles')
    .select('id')
    .where(containsWords(sql`full_name`, search));
}

/** The children whose own name or whose parent's name matches `search`. */
export function selectMatchingChildIds(database: Database, search: string) {
  const childIds = database.selectFrom('children').select('id');
  return childIds
    .where(containsWords(CHILD_NAME, search))
    .union(childIds.where('parentId', 'in', selectParentIdsByOwnName(database, search)));
}

/** The parents whose own name or one of whose children's names matches `search`. */
export function selectMatchingParentIds(database: Database, search: string) {
  return selectParentIdsByOwnName(database, search).union(
    database
      .selectFrom('children')
      .select('parentId as id')
      .where(containsWords(CHILD_NAME, search)),
  );
}

/** By name. A staff member is a family if they have a child. */
export function listFamilies(database: Database, page: PageQuery & { search?: string }) {
  const childNames = sql<string[]>`array(
    select ${CHILD_NAME} from children where parent_id = user_profiles.id order by dob
  )`;
  // Under an OR, PostgreSQL answers an EXISTS by hashing the whole table.
  const isFamily = sql<boolean>`(
    role = 'parent' or (select count(*) from children where parent_id = user_profiles.id) > 0
  )`;
  let query = database
    .selectFrom('userProfiles')
    .select(['id', 'fullName', childNames.as('childNames')])
    .where('fullName', '!=', '')
    .where(isFamily);
  if (page.search) query = query.where('id', 'in', selectMatchingParentIds(database, page.search));
  const key = sql`full_name, id`;
  return query
    .where(isAfterCursor(page.cursor, { table: 'userProfiles', key, direction: 'asc' }))
    .orderBy('fullName')
    .orderBy('id')
    .limit(page.limit + 1)
    .execute();
}

export function findFamily(database: Database, parentId: string) {
  return database
    .selectFrom('userProfiles')
    .select(['id', 'fullName', 'email', 'mobile'])
    .select((eb) =>
      jsonArrayFrom(
        eb
          .selectFrom('children')
          .select(['children.id', CHILD_NAME.as('fullName'), 'dob'])
          .whereRef('parentId', '=', 'userProfiles.id')
          .orderBy('dob'),
      ).as('children'),
    )
    .select((eb) =>
      jsonObjectFrom(
        eb
          .selectFrom('mandates')
          .select(['status', 'last4'])
          .whereRef('parentId', '=', 'userProfiles.id')
          .orderBy(sql`status in ('pending', 'active')`, 'desc')
          .orderBy('mandates.createdAt', 'desc')
          .limit(1),
      ).as('mandate'),
    )
    .where('id', '=', parentId)
    .executeTakeFirst();
}
