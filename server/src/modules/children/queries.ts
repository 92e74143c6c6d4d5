import { sql, type Insertable } from 'kysely';
import { getChangeTime } from '../../database/change-time.ts';
import type { Database } from '../../database/connection.ts';
import { LIVE_STATUSES } from '../../database/enrolment-statuses.ts';
import type { Children } from '../../database/tables.generated.ts';
import type { ChildInput } from './schemas.ts';

export function findOwnChild(database: Database, parentId: string, childId: string) {
  return database
    .selectFrom('children')
    .selectAll()
    .where('id', '=', childId)
    .where('parentId', '=', parentId)
    .executeTakeFirst();
}

export function findIdenticalChild(database: Database, parentId: string, child: ChildInput) {
  return database
    .selectFrom('children')
    .select('id')
    .where('parentId', '=', parentId)
    .where('dob', '=', child.dob)
    .where(sql`lower(first_name)`, '=', sql`lower(${child.firstName})`)
    .where(sql`lower(last_name)`, '=', sql`lower(${child.lastName})`)
    .executeTakeFirst();
}

export function insertChild(database: Database, values: Insertable<Children>) {
  return database.insertInto('children').values(values).returningAll().executeTakeFirstOrThrow();
}

export function updateChildRow(database: Database, childId: string, values: ChildInput, now: Date) {
  const { firstName, lastName } = values;
  return database
    .updateTable('children')
    .set({ ...values, nameChangedAt: getChangeTime('nameChangedAt', { firstName, lastName }, now) })
    .where('id', '=', childId)
    .returningAll()
    .executeTakeFirst();
}

export async function deleteChildRow(database: Database, childId: string): Promise<void> {
  await database.deleteFrom('children').where('id', '=', childId).execute();
}

/** The earliest active, pending or waitlisted enrolment, with the name of its class or camp. */
export function findLiveEnrolment(database: Database, childId: string) {
  return database
    .selectFrom('enrolments')
    .leftJoin('classes', 'classes.id', 'enrolments.classId')
    .leftJoin('camps', 'camps.id', 'enrolments.campId')
    .select(['enrolments.id', 'status'])
    .select(sql<string>`coalesce(classes.name, camps.title)`.as('className'))
    .where('childId', '=', childId)
    .where('status', 'in', LIVE_STATUSES)
    .orderBy('enrolments.createdAt')
    .limit(1)
    .executeTakeFirst();
}
