import { runInTransaction, type UserContext } from '../../context.ts';
import { createPage, type PageQuery } from '../../http/pagination.ts';
import { requireFound } from '../../http/problem.ts';
import { markNotificationsRead } from '../notifications/inbox-queries.ts';
import { getImageUrl } from './images.ts';
import {
  findPost,
  insertRead,
  listFeaturedPostRows,
  listPostRows,
  lockReferencedRow,
} from './queries.ts';

const FEATURED_POST_COUNT = 3;

function addImageUrl<Row extends { imageId: string | null }>(row: Row) {
  return { ...row, imageUrl: row.imageId && getImageUrl(row.imageId) };
}

export async function listPosts({ database, user }: UserContext, page: PageQuery) {
  const rows = await listPostRows(database, user.id, page);
  return createPage(rows.map(addImageUrl), page.limit);
}

/** The pinned posts, followed by the latest others. */
export async function listFeaturedPosts({ database, user }: UserContext) {
  const rows = await listFeaturedPostRows(database, user.id, FEATURED_POST_COUNT);
  return rows.map(addImageUrl).toSorted((a, b) => Number(b.pinned) - Number(a.pinned));
}

export async function getPost({ database, user }: UserContext, postId: string) {
  return addImageUrl(requireFound(await findPost(database, user.id, postId), 'post'));
}

/** Also marks the post's notification as read. */
export function markPostRead(context: UserContext, postId: string): Promise<void> {
  return runInTransaction(context, async ({ database, user, now }) => {
    requireFound(await lockReferencedRow(database, 'newsPosts', postId), 'post');
    await insertRead(database, { userId: user.id, postId, readAt: now });
    await markNotificationsRead(database, { userId: user.id, subjectId: postId }, now);
  });
}
