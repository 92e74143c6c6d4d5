import { runInTransaction, type Context } from '../../context.ts';
import { enqueueJobs, type Task } from '../../jobs/task.ts';
import { lockRecipientIds, type Audience } from './audience-queries.ts';
import {
  deleteBroadcast,
  insertBroadcasts,
  lockBroadcast,
  setLastRecipient,
} from './broadcast-queries.ts';
import { createNotifications, type NewNotification } from './create-notifications.ts';
import { getSubject } from './subject.ts';

export type BroadcastMessage = Omit<NewNotification, 'userId' | 'namedChildId' | 'isEmailed'>;

export type NewBroadcast = Audience & BroadcastMessage;

export const RECIPIENT_BATCH_SIZE = 500;

/** A batch and its cursor commit together, so a rerun notifies no recipient twice. */
async function sendNextBatch(context: Context, broadcastId: string): Promise<{ isDone: boolean }> {
  const { database } = context;
  const broadcast = await lockBroadcast(database, broadcastId);
  if (!broadcast) return { isDone: true };

  const { category, title, body, lastRecipientId } = broadcast;
  const userIds = await lockRecipientIds(
    database,
    broadcast,
    lastRecipientId,
    RECIPIENT_BATCH_SIZE,
  );
  const lastUserId = userIds.at(-1);
  if (!lastUserId) {
    await deleteBroadcast(database, broadcastId);
    return { isDone: true };
  }

  const subject = getSubject(broadcast) ?? undefined;
  await createNotifications(
    context,
    userIds.map((userId) => ({ userId, category, title, body, subject })),
  );
  await setLastRecipient(database, broadcastId, lastUserId);
  return { isDone: false };
}

export const sendBroadcastTask: Task<{ broadcastId: string }> = {
  name: 'send_broadcast',
  maxAttempts: 12,
  async run(context, { broadcastId }) {
    let isDone = false;
    while (!isDone) {
      ({ isDone } = await runInTransaction(context, (batch) => sendNextBatch(batch, broadcastId)));
    }
  },
};

/** Enqueues one notification for each member of each audience. Call it in the causing transaction. */
export async function createBroadcasts(
  { database, now }: Context,
  broadcasts: NewBroadcast[],
): Promise<void> {
  if (broadcasts.length === 0) return;
  const rows = broadcasts.map(({ subject, ...columns }) => ({
    ...columns,
    subjectType: subject?.type,
    subjectId: subject?.id,
    createdAt: now,
  }));
  await enqueueJobs(database, sendBroadcastTask, await insertBroadcasts(database, rows));
}
