import { runInTransaction, type UserContext } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import { deleteCode } from '../auth/code-queries.ts';
import { deleteAccountRow, lockAccount } from '../auth/queries.ts';
import { closeFamilyEnrolments } from '../enrolments/close-family-enrolments.ts';
import { lockStaffChanges, transferToFormerCoach } from '../staff/queries.ts';
import { assertCanLeaveStaff } from '../staff/removal-checks.ts';
import { redactFamily } from './redact-family.ts';

export function deleteAccount(context: UserContext): Promise<void> {
  return runInTransaction(context, async (context) => {
    const { database, user, now } = context;
    // Also serialises deletions, whose redactions would otherwise update rows in different orders.
    await lockStaffChanges(database);
    const account = requireFound(await lockAccount(database, user.id), 'account');
    if (account.role !== 'parent') await assertCanLeaveStaff(context, account);

    await closeFamilyEnrolments(context, user.id);
    await redactFamily(context);
    await transferToFormerCoach(database, user.id, now);
    await deleteCode(database, account.email);
    await deleteAccountRow(database, user.id);
  });
}
