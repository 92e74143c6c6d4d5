import type { Database } from '../../database/connection.ts';

export function insertImage(database: Database, content: Buffer, createdAt: Date) {
  return database
    .insertInto('newsImages')
    .values({ content, createdAt })
    .returning('id')
    .executeTakeFirstOrThrow();
}

export function findImage(database: Database, imageId: string) {
  return database
    .selectFrom('newsImages')
    .select('content')
    .where('id', '=', imageId)
    .executeTakeFirst();
}

export async function deleteUnusedImages(database: Database, createdBefore: Date): Promise<void> {
  await database
    .deleteFrom('newsImages')
    .where('createdAt', '<', createdBefore)
    .where(({ not, exists, selectFrom }) =>
      not(exists(selectFrom('newsPosts').whereRef('imageId', '=', 'newsImages.id'))),
    )
    .execute();
}
