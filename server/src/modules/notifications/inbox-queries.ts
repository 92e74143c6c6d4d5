import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import { isAfterCursor } from '../../database/cursor.ts';
import type { PageQuery } from '../../http/pagination.ts';

/** Newest first, with one row more than `limit`. */
export function listNotifications(database: Database, userId: string, page: PageQuery) {
  const key = sql`created_at, sequence`;
  return database
    .selectFrom('notifications')
    .select(['id', 'category', 'title', 'body', 'subjectType', 'subjectId', 'createdAt', 'readAt'])
    .where('userId', '=', userId)
    .where(isAfterCursor(page.cursor, { table: 'notifications', key, direction: 'desc' }))
    .orderBy('createdAt', 'desc')
    .orderBy('sequence', 'desc')
    .limit(page.limit + 1)
    .execute();
}

export async function countUnreadNotifications(database: Database, userId: string) {
  const { count } = await database
    .selectFrom('notifications')
    .select((eb) => eb.fn.countAll<number>().as('count'))
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .executeTakeFirstOrThrow();
  return count;
}

export function findNotification(database: Database, userId: string, notificationId: string) {
  return database
    .selectFrom('notifications')
    .select('id')
    .where('id', '=', notificationId)
    .where('userId', '=', userId)
    .executeTakeFirst();
}

/** Marks the notifications that match every field of `filter`. */
export async function markNotificationsRead(
  database: Database,
  filter: { userId: string; id?: string; subjectId?: string },
  readAt: Date,
): Promise<void> {
  await database
    .updateTable('notifications')
    .set({ readAt })
    .where((eb) => eb.and(filter))
    .where('readAt', 'is', null)
    .execute();
}

/** Keeps the notifications about a record that is being deleted, without their link to it. */
export async function clearNotificationSubjects(database: Database, subjectId: string) {
  await database
    .updateTable('notifications')
    .set({ subjectType: null, subjectId: null })
    .where('subjectId', '=', subjectId)
    .execute();
}
