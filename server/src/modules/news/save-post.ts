import { randomUUID } from 'node:crypto';
import { runInTransaction, type UserContext } from '../../context.ts';
import { createBroadcasts } from '../notifications/create-broadcast.ts';
import { renderBody } from './markdown.ts';
import { newsProblems } from './problems.ts';
import { insertPost, insertRead, lockReferencedRow, updatePostRow } from './queries.ts';
import { getPost } from './read-posts.ts';
import type { NewPost, PostInput } from './schemas.ts';

async function createPostValues({ database }: UserContext, input: PostInput) {
  if (input.imageId && !(await lockReferencedRow(database, 'newsImages', input.imageId))) {
    throw newsProblems.createForField('imageId', 'image_expired', 'imageId is not an image');
  }
  if (input.eventId && !(await lockReferencedRow(database, 'events', input.eventId))) {
    throw newsProblems.createForField('eventId', 'event_deleted', 'eventId is not an event');
  }
  return { ...input, ...renderBody(input.body) };
}

/** A repeat of `id` edits the post. */
export function publishPost(context: UserContext, { id = randomUUID(), ...input }: NewPost) {
  return runInTransaction(context, async (context) => {
    const { database, user, now } = context;
    const values = await createPostValues(context, input);
    const post = await insertPost(database, { ...values, id, publishedAt: now });
    if (!post) return updatePost(context, id, input);

    await insertRead(database, { userId: user.id, postId: id, readAt: now });
    await createBroadcasts(context, [
      {
        audienceType: 'everyone',
        audienceId: null,
        senderId: user.id,
        category: 'news',
        title: values.title,
        body: values.excerpt,
        subject: { type: 'news_post', id },
      },
    ]);
    return getPost(context, id);
  });
}

/** Keeps the post's date and notifies nobody. */
export function updatePost(context: UserContext, postId: string, input: PostInput) {
  return runInTransaction(context, async (context) => {
    await updatePostRow(context.database, postId, await createPostValues(context, input));
    return getPost(context, postId);
  });
}
