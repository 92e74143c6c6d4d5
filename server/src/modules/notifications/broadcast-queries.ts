import type { Insertable } from 'kysely';
import type { Database } from '../../database/connection.ts';
import type { DB } from '../../database/tables.generated.ts';

export function insertBroadcasts(database: Database, rows: Insertable<DB['broadcasts']>[]) {
  return database.insertInto('broadcasts').values(rows).returning('id as broadcastId').execute();
}

export function lockBroadcast(database: Database, broadcastId: string) {
  return database
    .selectFrom('broadcasts')
    .selectAll()
    .where('id', '=', broadcastId)
    .forUpdate()
    .executeTakeFirst();
}

export async function setLastRecipient(database: Database, broadcastId: string, userId: string) {
  await database
    .updateTable('broadcasts')
    .set({ lastRecipientId: userId })
    .where('id', '=', broadcastId)
    .execute();
}

export async function deleteBroadcast(database: Database, broadcastId: string): Promise<void> {
  await database.deleteFrom('broadcasts').where('id', '=', broadcastId).execute();
}

/** Deletes the stored and the unsent notifications about a record that is being deleted. */
export async function deleteSubjectNotifications(database: Database, subjectId: string) {
  await database.deleteFrom('broadcasts').where('subjectId', '=', subjectId).execute();
  await database.deleteFrom('notifications').where('subjectId', '=', subjectId).execute();
}
