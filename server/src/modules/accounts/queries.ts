import type { Database } from '../../database/connection.ts';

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
