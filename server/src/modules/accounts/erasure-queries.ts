import type { Database } from '../../database/connection.ts';
import { REDACTION } from '../children/redaction-queries.ts';

export function findContactDetails(database: Database, userId: string) {
  return database
    .selectFrom('userProfiles')
    .select(['email', 'fullName', 'mobile', 'emergencyName', 'emergencyPhone', 'createdAt'])
    .where('id', '=', userId)
    .executeTakeFirst();
}

/** True if a user other than `userId` has `fullName` or `mobile`. */
export async function hasOtherAccount(
  database: Database,
  userId: string,
  fullName: string,
  mobile: string,
) {
  const account = await database
    .selectFrom('userProfiles')
    .select('id')
    .where('id', '<>', userId)
    .where((eb) => eb.or({ fullName, mobile }))
    .limit(1)
    .executeTakeFirst();
  return account !== undefined;
}

export function listChildren(database: Database, parentId: string) {
  return database
    .selectFrom('children')
    .select(['id', 'firstName', 'lastName'])
    .where('parentId', '=', parentId)
    .execute();
}

export async function hasChangedRole(database: Database, userId: string): Promise<boolean> {
  const entry = await database
    .selectFrom('auditEntries')
    .select('id')
    .where('subjectId', '=', userId)
    .where('action', '=', 'role_change')
    .limit(1)
    .executeTakeFirst();
  return entry !== undefined;
}

export async function eraseAuditReasons(database: Database, familyId: string): Promise<void> {
  await database
    .updateTable('auditEntries')
    .set({ reason: REDACTION })
    .where('familyId', '=', familyId)
    .execute();
}
