import type { Database } from '../../database/connection.ts';

/** Returns false if the event was stored before. */
export async function insertWebhookEvent(database: Database, id: string, receivedAt: Date) {
  const event = await database
    .insertInto('webhookEvents')
    .values({ id, receivedAt })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  return event !== undefined;
}
