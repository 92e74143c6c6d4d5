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
