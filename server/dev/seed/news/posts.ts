import { randomUUID } from 'node:crypto';
import sharp from 'sharp';
import type { Context } from '../../../src/context.ts';
import { insertImage } from '../../../src/modules/news/image-queries.ts';
import { renderBody } from '../../../src/modules/news/markdown.ts';
import { addDays } from '../../../src/time/dates.ts';
import { toVenueInstant } from '../../../src/time/venue-time.ts';
import { insertRows } from '../insert-rows.ts';
import { ARTWORK } from './artwork.ts';
import type { SeedEvent } from './events.ts';
import { POSTS } from './post-definitions.ts';

export type SeedPost = Awaited<ReturnType<typeof seedPosts>>[number];

async function seedImage({ database, now }: Context, svg: string): Promise<string> {
  const content = await sharp(Buffer.from(svg)).webp({ quality: 88, effort: 2 }).toBuffer();
  return (await insertImage(database, content, now)).id;
}

export async function seedPosts(context: Context, events: SeedEvent[]) {
  const posts = await Promise.all(
    POSTS.map(async ({ blocks, ageInDays, artwork, eventKey, ...columns }) => {
      const body = blocks.join('\n\n');
      return {
        ...columns,
        ...renderBody(body),
        id: randomUUID(),
        body,
        imageId: artwork && (await seedImage(context, ARTWORK[artwork]())),
        eventId: events.find((event) => event.key === eventKey)?.id,
        publishedAt: toVenueInstant(addDays(context.today, -ageInDays), '12:30', context.timeZone),
      };
    }),
  );
  await insertRows(context.database, 'newsPosts', posts);
  return posts;
}
