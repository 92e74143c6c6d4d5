import type { UserContext } from '../../context.ts';
import type { AuditAction } from '../../database/tables.generated.ts';

export interface AuditEntry {
  action: AuditAction;
  /** The ID of the changed invoice, enrolment, user, session, class, camp, match or team. */
  subjectId: string;
  /** The parent whom the change concerns, if any. */
  familyId?: string | null;
  /** The change as an administrator reads it. It names no parent or child. */
  summary: string;
  reason: string;
}

/** Records who made a change, when and why. Call it in the transaction of the change. */
export async function recordAuditEntry(context: UserContext, entry: AuditEntry): Promise<void> {
  await context.database
    .insertInto('auditEntries')
    .values({ ...entry, actorId: context.user.id, createdAt: context.now })
    .execute();
}
