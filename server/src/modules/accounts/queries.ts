import { getChangeTime } from '../../database/change-time.ts';
import type { Database } from '../../database/connection.ts';
import type { ProfileInput } from './schemas.ts';

export function findProfile(database: Database, userId: string) {
  return database
    .selectFrom('userProfiles')
    .crossJoin('settings')
    .select(['id', 'email', 'fullName', 'mobile', 'hasDeletedChild', 'schoolName'])
    .select(['notifyNews', 'notifyEvents', 'notifyClasses', 'notifyPayments'])
    .select((eb) =>
      eb
        .selectFrom('children')
        .select(eb.fn.countAll<number>().as('count'))
        .whereRef('parentId', '=', 'userProfiles.id')
        .$asScalar()
        .$notNull()
        .as('childCount'),
    )
    .where('id', '=', userId)
    .executeTakeFirst();
}

export function findEmergencyContact(database: Database, userId: string) {
  return database
    .selectFrom('userProfiles')
    .select(['emergencyName', 'emergencyPhone'])
    .where('id', '=', userId)
    .executeTakeFirst();
}

export async function updateProfileRow(
  database: Database,
  userId: string,
  values: ProfileInput,
  now: Date,
): Promise<void> {
  const { fullName, mobile } = values;
  await database
    .updateTable('userProfiles')
    .set({
      ...values,
      nameChangedAt: getChangeTime('nameChangedAt', { fullName }, now),
      mobileChangedAt: getChangeTime('mobileChangedAt', { mobile }, now),
    })
    .where('id', '=', userId)
    .execute();
}
