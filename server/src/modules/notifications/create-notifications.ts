import { randomUUID } from 'node:crypto';
import type { Context } from '../../context.ts';
import { enqueueJobs } from '../../jobs/task.ts';
import { sendEmailTask, sendPushTask } from './delivery-tasks.ts';
import { insertNotifications, type NewNotification } from './insert-queries.ts';

export type { NewNotification };

/** Stores the notifications and enqueues their delivery. Call it in the causing transaction. */
export async function createNotifications(
  { database, now }: Context,
  notifications: NewNotification[],
): Promise<void> {
  if (notifications.length === 0) return;
  const rows = notifications.map((notification) => ({ ...notification, id: randomUUID() }));
  await insertNotifications(database, rows, now);

  const toPayload = ({ id }: { id: string }) => ({ notificationId: id });
  const emailedRows = rows.filter((row) => row.isEmailed);
  await enqueueJobs(database, sendPushTask, rows.map(toPayload));
  await enqueueJobs(database, sendEmailTask, emailedRows.map(toPayload));
}
