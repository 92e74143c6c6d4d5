import { renderBody } from '../../src/modules/news/markdown.ts';
import type { FactoryTarget, Overrides } from './factory.ts';

/** Published now. Notifies nobody. */
export function createPost(
  { database, clock }: FactoryTarget,
  overrides: Overrides<'newsPosts'> = {},
) {
  const body = overrides.body ?? 'Bring a towel and **two** caps.';
  return database
    .insertInto('newsPosts')
    .values({
      title: 'Squad trials',
      body,
      ...renderBody(body),
      publishedAt: clock.getNow(),
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Friday 12 March 2027, 09:00 to 12:00. Notifies nobody. */
export function createEvent({ database }: FactoryTarget, overrides: Overrides<'events'> = {}) {
  return database
    .insertInto('events')
    .values({
      title: 'House swimming carnival',
      startsAt: new Date('2027-03-12T09:00:00+11:00'),
      endsAt: new Date('2027-03-12T12:00:00+11:00'),
      place: 'Main pool',
      needsReminder: true,
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}

/** Unread, and not pushed. */
export function createNotification(
  { database, clock }: FactoryTarget,
  user: { id: string },
  overrides: Overrides<'notifications'> = {},
) {
  return database
    .insertInto('notifications')
    .values({
      userId: user.id,
      category: 'classes',
      title: 'Pool closed',
      body: 'Back on Monday.',
      createdAt: clock.getNow(),
      ...overrides,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
}
