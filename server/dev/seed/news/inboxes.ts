import type { Context } from '../../../src/context.ts';
import { formatDateTime, formatMoney } from '../../../src/display-format.ts';
import { addMilliseconds, DAY_MS, HOUR_MS } from '../../../src/time/clock.ts';
import { insertRows, type NewRow } from '../insert-rows.ts';
import type { SeedEvent } from './events.ts';
import type { SeedPost } from './posts.ts';

type Message = Omit<NewRow<'notifications'>, 'userId' | 'createdAt'> & { createdAt: Date };

/** The documented logins. Other accounts keep an empty inbox. */
const EMAILS = ['priya', 'mei', 'sam', 'jo'].map((name) => `${name}@example.com`);

/** Anything older is already read. */
const UNREAD_DURATION_MS = 3 * DAY_MS;

function toPostMessage(post: SeedPost): Message {
  return {
    category: 'news',
    title: post.title,
    body: post.excerpt,
    subjectType: 'news_post',
    subjectId: post.id,
    createdAt: post.publishedAt,
  };
}

function toEventMessage({ now, timeZone }: Context, event: SeedEvent): Message {
  return {
    category: 'events',
    title: `New event: ${event.title}`,
    body: `${formatDateTime(event.startsAt, timeZone)} at ${event.place}`,
    subjectType: 'event',
    subjectId: event.id,
    createdAt: addMilliseconds(now, -3.2 * DAY_MS),
  };
}

async function listPaymentMessages(
  { database, now }: Context,
  parentId: string,
): Promise<Message[]> {
  const invoices = await database
    .selectFrom('invoices')
    .select(['id', 'amountCents', 'title', 'paidAt'])
    .where('parentId', '=', parentId)
    .where('status', '=', 'paid')
    .orderBy('paidAt', 'desc')
    .limit(2)
    .execute();
  return invoices.map((invoice) => ({
    category: 'payments',
    title: 'Payment received',
    body: `${formatMoney(invoice.amountCents)} for ${invoice.title}. Thank you.`,
    subjectType: 'invoice',
    subjectId: invoice.id,
    createdAt: invoice.paidAt ?? now,
  }));
}

async function listNoticeMessages(
  { database, now }: Context,
  parentId: string,
): Promise<Message[]> {
  const classes = await database
    .selectFrom('enrolments')
    .innerJoin('children', 'children.id', 'enrolments.childId')
    .innerJoin('classes', 'classes.id', 'enrolments.classId')
    .innerJoin('userProfiles as coaches', 'coaches.id', 'classes.coachId')
    .select(['classes.name', 'coaches.fullName'])
    .where('parentId', '=', parentId)
    .where('status', '=', 'active')
    .orderBy('classes.name')
    .limit(1)
    .execute();
  return classes.map(({ name, fullName }) => ({
    category: 'classes',
    title: 'Runners for the next session',
    body: `We start with ten minutes of dry-land work, so please pack runners and a water bottle.\nFrom ${fullName} to ${name}`,
    createdAt: addMilliseconds(now, -2 * HOUR_MS),
  }));
}

export async function seedInboxes(context: Context, posts: SeedPost[], events: SeedEvent[]) {
  const { database, now } = context;
  const users = await database
    .selectFrom('userProfiles')
    .select('id')
    .where('email', 'in', EMAILS)
    .execute();
  const isRead = (createdAt: Date) => createdAt < addMilliseconds(now, -UNREAD_DURATION_MS);
  const sharedMessages = [
    ...posts.map(toPostMessage),
    ...events
      .filter(({ key }) => key === 'presentation')
      .map((event) => toEventMessage(context, event)),
  ];

  for (const { id: userId } of users) {
    const messages = [
      ...sharedMessages,
      ...(await listPaymentMessages(context, userId)),
      ...(await listNoticeMessages(context, userId)),
    ];
    const notifications = messages.map((message) => ({
      ...message,
      userId,
      readAt: isRead(message.createdAt) ? now : null,
    }));
    const reads = posts
      .filter((post) => isRead(post.publishedAt))
      .map((post) => ({ userId, postId: post.id, readAt: now }));
    await insertRows(database, 'notifications', notifications);
    await insertRows(database, 'newsReads', reads);
  }
}
