import type { Database } from '../../database/connection.ts';

// The share locks keep a record from being archived or deactivated before the caller commits.

export function findActiveStaffMember(database: Database, userId: string) {
  return database
    .selectFrom('userProfiles')
    .select(['id', 'fullName'])
    .where('id', '=', userId)
    .where('role', '!=', 'parent')
    .where('deactivatedAt', 'is', null)
    .forShare()
    .executeTakeFirst();
}

export function findUnarchivedRecord(database: Database, table: 'programs' | 'terms', id: string) {
  return database
    .selectFrom(table)
    .select('id')
    .where('id', '=', id)
    .where('archivedAt', 'is', null)
    .forShare()
    .executeTakeFirst();
}

export function findUnarchivedLevel(database: Database, programId: string, levelId: string) {
  return database
    .selectFrom('levels')
    .select('id')
    .where('id', '=', levelId)
    .where('programId', '=', programId)
    .where('archivedAt', 'is', null)
    .forShare()
    .executeTakeFirst();
}
