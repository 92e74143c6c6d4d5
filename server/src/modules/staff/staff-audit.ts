import type { UserContext } from '../../context.ts';
import type { UserRole } from '../../database/tables.generated.ts';
import { recordAuditEntry, type AuditEntry } from '../audit/record-audit-entry.ts';

export const ROLE_NAMES: Record<UserRole, string> = {
  parent: 'parent',
  coach: 'coach',
  admin: 'administrator',
};

/** `familyId` links the entry to the member, so deleting that account erases the reason. */
export function recordStaffChange(
  context: UserContext,
  userId: string,
  entry: Pick<AuditEntry, 'action' | 'summary' | 'reason'>,
): Promise<void> {
  return recordAuditEntry(context, { ...entry, subjectId: userId, familyId: userId });
}
