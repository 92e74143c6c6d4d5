import { sql, type Insertable, type Updateable } from 'kysely';
import { jsonObjectFrom } from 'kysely/helpers/postgres';
import type { Database } from '../../database/connection.ts';
import { isAfterCursor } from '../../database/cursor.ts';
import type { DB } from '../../database/tables.generated.ts';
import type { PageQuery } from '../../http/pagination.ts';
import { selectEvents } from '../events/queries.ts';

function selectPosts(database: Database, readerId: string) {
  const attachedEvent = selectEvents(database).where(
    'events.id',
    '=',
    sql.ref<string>('newsPosts.eventId'),
  );
  return database
    .selectFrom('newsPosts')
    .select(['id', 'title', 'excerpt', 'bodyHtml', 'imageId', 'pinned', 'publishedAt'])
    .select(({ exists, selectFrom }) => [
      exists(
        selectFrom('newsReads')
          .where('userId', '=', readerId)
          .whereRef('postId', '=', 'newsPosts.id'),
      )
        .$castTo<boolean>()
        .as('isRead'),
      jsonObjectFrom(attachedEvent).as('event'),
    ])
    .orderBy('publishedAt', 'desc')
    .orderBy('sequence', 'desc');
}

/** Newest first, with one row more than `limit`. */
export function listPostRows(database: Database, readerId: string, { cursor, limit }: PageQuery) {
  const key = sql`published_at, sequence`;
  return selectPosts(database, readerId)
    .where(isAfterCursor(cursor, { table: 'newsPosts', key, direction: 'desc' }))
    .limit(limit + 1)
    .execute();
}

/** The newest `limit` pinned posts and the newest `limit` others, newest first. */
export function listFeaturedPostRows(database: Database, readerId: string, limit: number) {
  const selectNewestIds = (pinned: boolean) => sql`(
    select id from news_posts where pinned = ${sql.lit(pinned)}
    order by published_at desc, sequence desc limit ${limit}
  )`;
  return selectPosts(database, readerId)
    .where(sql<boolean>`id in (${selectNewestIds(true)} union all ${selectNewestIds(false)})`)
    .execute();
}

export function findPost(database: Database, readerId: string, postId: string) {
  return selectPosts(database, readerId).select('body').where('id', '=', postId).executeTakeFirst();
}

/** Keeps the row from being deleted until the transaction that refers to it ends. */
export function lockReferencedRow(
  database: Database,
  table: 'events' | 'newsImages' | 'newsPosts',
  id: string,
) {
  return database
    .selectFrom(table)
    .select('id')
    .where('id', '=', id)
    .forKeyShare()
    .executeTakeFirst();
}

/** Returns undefined if a post has `values.id`. */
export function insertPost(database: Database, values: Insertable<DB['newsPosts']>) {
  return database
    .insertInto('newsPosts')
    .values(values)
    .onConflict((conflict) => conflict.column('id').doNothing())
    .returning('id')
    .executeTakeFirst();
}

export async function updatePostRow(
  database: Database,
  postId: string,
  values: Updateable<DB['newsPosts']>,
): Promise<void> {
  await database.updateTable('newsPosts').set(values).where('id', '=', postId).execute();
}

export function deletePostRow(database: Database, postId: string) {
  return database
    .deleteFrom('newsPosts')
    .where('id', '=', postId)
    .returning('id')
    .executeTakeFirst();
}

export async function insertRead(database: Database, values: Insertable<DB['newsReads']>) {
  await database
    .insertInto('newsReads')
    .values(values)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
