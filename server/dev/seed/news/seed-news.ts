import type { Context } from '../../../src/context.ts';
import { seedEvents } from './events.ts';
import { seedInboxes } from './inboxes.ts';
import { seedPosts } from './posts.ts';

export async function seedNews(context: Context): Promise<void> {
  const events = await seedEvents(context);
  const posts = await seedPosts(context, events);
  await seedInboxes(context, posts, events);
}
