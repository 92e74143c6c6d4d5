import type { Selectable } from 'kysely';
import { runInTransaction, type UserContext } from '../../context.ts';
import type { Children } from '../../database/tables.generated.ts';
import { lockAccount, updateAccount } from '../auth/queries.ts';
import { requireOwnChild } from './get-child.ts';
import { childProblems } from './problems.ts';
import { deleteChildRow, findLiveEnrolment } from './queries.ts';
import { createChildPatterns, createFirstNamePattern } from './redaction-patterns.ts';
import { redactAuditReasons, redactGroupText } from './redaction-queries.ts';

async function redactChild({ database }: UserContext, child: Selectable<Children>): Promise<void> {
  const { id, parentId, firstName, createdAt } = child;
  const fullNamePatterns = createChildPatterns(child);
  const namePatterns = [...fullNamePatterns, createFirstNamePattern(firstName, createdAt)];
  await redactGroupText(database, fullNamePatterns, { parentId, childIds: [id] });
  await redactAuditReasons(database, namePatterns, parentId);
}

export function deleteChild(context: UserContext, childId: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    const { database, user } = context;
    // Enrolling takes the same lock, so no enrolment can appear between the check and the deletion.
    await lockAccount(database, user.id);
    const child = await requireOwnChild(context, childId);

    const enrolment = await findLiveEnrolment(database, childId);
    if (enrolment) {
      const { id: enrolmentId, status, className } = enrolment;
      throw childProblems.create('child_has_enrolment', `enrolment ${enrolmentId} is ${status}`, {
        childName: child.firstName,
        className,
        enrolmentId,
        status,
      });
    }
    await redactChild(context, child);
    await deleteChildRow(database, childId);
    await updateAccount(database, user.id, { hasDeletedChild: true });
  });
}
