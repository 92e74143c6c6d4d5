import type { Database } from '../../database/connection.ts';
import { REDACTION } from '../children/redaction-queries.ts';

export function findContactDetails(database: Database, userId: string) {
  return database
    .selectFrom('userProfiles')
    .select(['email', 'fullName', 'mobile', 'createdAt', 'nameChangedAt', 'mobileChangedAt'])
    .where('id', '=', userId)
    .executeTakeFirst();
}

export function listChildren(database: Database, parentId: string) {
  return database
    .selectFrom('children')
    .select(['id', 'firstName', 'lastName', 'createdAt', 'nameChangedAt'])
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
