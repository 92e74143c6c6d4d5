import type { Database } from '../../database/connection.ts';
import { TOKEN_IDLE_TIMEOUT_MS } from '../../http/authenticate.ts';
import { addMilliseconds } from '../../time/clock.ts';

export function findDelivery(database: Database, notificationId: string) {
  return database
    .selectFrom('notifications')
    .innerJoin('userProfiles', 'userProfiles.id', 'notifications.userId')
    .select(['userId', 'category', 'title', 'body', 'subjectType', 'subjectId', 'email'])
    .select(['notifyNews', 'notifyEvents', 'notifyClasses', 'notifyPayments'])
    .where('notifications.id', '=', notificationId)
    .executeTakeFirst();
}

/** The devices of `userId` whose session has not expired at `now`. */
export async function listDeviceTokens(database: Database, userId: string, now: Date) {
  const devices = await database
    .selectFrom('pushDevices')
    .innerJoin('authTokens', 'authTokens.tokenHash', 'pushDevices.authTokenHash')
    .select('deviceToken')
    .where('pushDevices.userId', '=', userId)
    .where('lastUsedAt', '>=', addMilliseconds(now, -TOKEN_IDLE_TIMEOUT_MS))
    .execute();
  return devices.map((device) => device.deviceToken);
}

/** A device token that another session registered moves to this one. */
export async function upsertDevice(
  database: Database,
  device: { deviceToken: string; userId: string; authTokenHash: string },
): Promise<void> {
  await database
    .insertInto('pushDevices')
    .values(device)
    .onConflict((conflict) => conflict.column('deviceToken').doUpdateSet(device))
    .execute();
}

export async function deleteSessionDevices(database: Database, authTokenHash: string) {
  await database.deleteFrom('pushDevices').where('authTokenHash', '=', authTokenHash).execute();
}
