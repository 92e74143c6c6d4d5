import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { isAfterCursor } from '../../database/cursor.ts';
import type { Discipline } from '../../database/tables.generated.ts';
import type { PageQuery } from '../../http/pagination.ts';
import { CHILD_NAME, selectMatchingChildIds } from './family-queries.ts';
import type { EnrolmentFilter } from './schemas.ts';

const IS_LIVE = sql<boolean>`(enrolments.status in ('active', 'pending_payment', 'waitlisted'))`;
const IS_MOVABLE = sql<boolean>`(${IS_LIVE} and class_id is not null and enrolments.start_date is not null)`;

/** Newest first. */
function selectEnrolmentRows(database: Database) {
  return database
    .selectFrom('enrolments')
    .innerJoin('children', 'children.id', 'enrolments.childId')
    .innerJoin('userProfiles', 'userProfiles.id', 'children.parentId')
    .leftJoin('classes', 'classes.id', 'enrolments.classId')
    .leftJoin('camps', 'camps.id', 'enrolments.campId')
    .select(['enrolments.id', 'status', 'pendingReason', 'waitlistPos', 'enrolments.createdAt'])
    .select(['childId', CHILD_NAME.as('childName'), 'parentId', 'fullName as parentName'])
    .select(['email', 'mobile', 'classId', 'termId'])
    .select(
      sql<Discipline>`(select discipline from programs where id = coalesce(classes.program_id, camps.program_id))`.as(
        'discipline',
      ),
    )
    .select(sql<string | null>`(select name from terms where id = class_term_id)`.as('termName'))
    .select(sql<string>`coalesce(classes.name, camps.title)`.as('title'))
    .select([IS_LIVE.as('canCancel'), IS_MOVABLE.as('canMove')])
    .orderBy('enrolments.createdAt', 'desc')
    .orderBy('enrolments.id', 'desc');
}

export function selectMatchingEnrolmentRows(database: Database, filter: EnrolmentFilter) {
  const { search, status, termId, discipline } = filter;
  let query = selectEnrolmentRows(database);
  if (search) query = query.where('childId', 'in', selectMatchingChildIds(database, search));
  if (status) query = query.where('status', '=', status);
  if (termId) query = query.where('classTermId', '=', termId);
  if (discipline) {
    // A join to programs makes the planner sort a whole term instead of reading its index in order.
    const programIds = sql`array(select id from programs where discipline = ${discipline})`;
    query = query.where(
      sql<boolean>`(classes.program_id = any (${programIds}) or camps.program_id = any (${programIds}))`,
    );
  }
  return query;
}

export function listEnrolmentRows(database: Database, page: EnrolmentFilter & PageQuery) {
  const key = sql`enrolments.created_at, enrolments.id`;
  return selectMatchingEnrolmentRows(database, page)
    .where(isAfterCursor(page.cursor, { table: 'enrolments', key, direction: 'desc' }))
    .limit(page.limit + 1)
    .execute();
}

export function listLiveEnrolmentRows(database: Database, parentId: string) {
  return selectEnrolmentRows(database).where('parentId', '=', parentId).where(IS_LIVE).execute();
}

export type EnrolmentRow = Awaited<ReturnType<typeof listEnrolmentRows>>[number];
