import { sql } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { PageQuery } from '../../http/pagination.ts';

/** Newest first, with one row more than `limit`. */
export function listNotifications(database: Database, userId: string, page: PageQuery) {
  let query = database
    .selectFrom('notifications')
    .select(['id', 'category', 'title', 'body', 'subjectType', 'subjectId', 'createdAt', 'readAt'])
    .where('userId', '=', userId)
    .orderBy('createdAt', 'desc')
    .orderBy('sequence', 'desc')
    .limit(page.limit + 1);
  if (page.cursor) {
    query = query.where(
      sql<boolean>`(created_at, sequence) <
        (select created_at, sequence from notifications where id = ${page.cursor})`,
    );
  }
  return query.execute();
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
