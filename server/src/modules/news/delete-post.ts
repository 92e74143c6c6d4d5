import { runInTransaction, type Context } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import { deleteSubjectNotifications } from '../notifications/broadcast-queries.ts';
import { deletePostRow } from './queries.ts';

export function deletePost(context: Context, postId: string): Promise<void> {
  return runInTransaction(context, async ({ database }) => {
    requireFound(await deletePostRow(database, postId), 'post');
    await deleteSubjectNotifications(database, postId);
  });
}
