import { randomUUID } from 'node:crypto';
import type { Context } from '../../context.ts';
import type {
  NotificationCategory,
  NotificationSubjectType,
} from '../../database/tables.generated.ts';
import { enqueueJobs } from '../../jobs/task.ts';
import { sendEmailTask, sendPushTask } from './delivery-tasks.ts';

export interface NewNotification {
  userId: string;
  /** Selects the toggle that silences the push. */
  category: NotificationCategory;
  title: string;
  body: string;
  /** What a tap on the notification opens. */
  subject?: { type: NotificationSubjectType; id: string };
  isEmailed?: boolean;
}

/** Keeps an insert below PostgreSQL's limit of 65,535 parameters. */
const INSERT_BATCH_SIZE = 5000;

/** Stores the notifications and enqueues their delivery. Call it in the causing transaction. */
export async function createNotifications(
  { database, now }: Context,
  notifications: NewNotification[],
): Promise<void> {
  for (let offset = 0; offset < notifications.length; offset += INSERT_BATCH_SIZE) {
    const batch = notifications
      .slice(offset, offset + INSERT_BATCH_SIZE)
      .map((notification) => ({ ...notification, id: randomUUID() }));
    const rows = batch.map(({ subject, isEmailed, ...columns }) => ({
      ...columns,
      subjectType: subject?.type,
      subjectId: subject?.id,
      createdAt: now,
    }));
    await database.insertInto('notifications').values(rows).execute();

    const toPayload = ({ id }: { id: string }) => ({ notificationId: id });
    const emailedBatch = batch.filter((notification) => notification.isEmailed);
    await enqueueJobs(database, sendPushTask, batch.map(toPayload));
    await enqueueJobs(database, sendEmailTask, emailedBatch.map(toPayload));
  }
}
