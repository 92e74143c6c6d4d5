import type { UserContext } from '../../context.ts';
import { createPage, type PageQuery } from '../../http/pagination.ts';
import { requireFound } from '../../http/problem.ts';
import {
  countUnreadNotifications,
  findNotification,
  listNotifications,
  markNotificationsRead,
} from './inbox-queries.ts';
import { getSubject } from './subject.ts';

export async function listInbox({ database, user }: UserContext, page: PageQuery) {
  const rows = await listNotifications(database, user.id, page);
  const notifications = rows.map(({ readAt, ...row }) => ({
    ...row,
    subject: getSubject(row),
    isRead: readAt !== null,
  }));
  return createPage(notifications, page.limit);
}

export async function getUnreadCount({ database, user }: UserContext) {
  return { unreadCount: await countUnreadNotifications(database, user.id) };
}

export async function markNotificationRead(context: UserContext, notificationId: string) {
  const { database, user, now } = context;
  requireFound(await findNotification(database, user.id, notificationId), 'notification');
  await markNotificationsRead(database, { userId: user.id, id: notificationId }, now);
}

export function markInboxRead({ database, user, now }: UserContext) {
  return markNotificationsRead(database, { userId: user.id }, now);
}
