import { runInTransaction, type UserContext } from '../../context.ts';
import { lockAccount, updateAccount } from '../auth/queries.ts';
import { requireOwnChild } from './get-child.ts';
import { childProblems } from './problems.ts';
import { deleteChildRow, findLiveEnrolment } from './queries.ts';
import { createNamePatterns } from './redaction-patterns.ts';
import { redactRelatedText } from './redaction-queries.ts';

export function deleteChild(context: UserContext, childId: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    const { database, user } = context;
    // Enrolling takes the same lock, so no enrolment can appear between the check and the deletion.
    await lockAccount(database, user.id);
    const { firstName, lastName, createdAt } = await requireOwnChild(context, childId);

    const enrolment = await findLiveEnrolment(database, childId);
    if (enrolment) {
      const { id: enrolmentId, status, className } = enrolment;
      throw childProblems.create('child_has_enrolment', `enrolment ${enrolmentId} is ${status}`, {
        childName: firstName,
        className,
        enrolmentId,
        status,
      });
    }
    const patterns = createNamePatterns([`${firstName} ${lastName}`]);
    const scope = { parentId: user.id, childIds: [childId], since: createdAt };
    await redactRelatedText(database, patterns, scope);
    await deleteChildRow(database, childId);
    await updateAccount(database, user.id, { hasDeletedChild: true });
  });
}
