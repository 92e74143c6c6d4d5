import { runInTransaction, type UserContext } from '../../context.ts';
import { updateAccount } from '../auth/queries.ts';
import { revokeUserTokens } from '../auth/tokens.ts';
import { lockStaffMember } from './get-staff-member.ts';
import { staffProblems } from './problems.ts';
import { hasChildren } from './queries.ts';
import { assertCanLeaveStaff } from './removal-checks.ts';
import { recordStaffChange, ROLE_NAMES } from './staff-audit.ts';

export function deactivateStaffMember(context: UserContext, userId: string, reason: string) {
  return runInTransaction(context, async (context) => {
    const { database, now } = context;
    const member = await lockStaffMember(context, userId);
    if (member.status === 'deactivated') return;

    await assertCanLeaveStaff(context, member);
    // Deactivation blocks sign-in, which would cut a family off from its enrolments and invoices.
    if (await hasChildren(database, userId)) {
      const detail = `user ${userId} has children; change the role to "parent" instead`;
      throw staffProblems.create('staff_has_children', detail);
    }
    await updateAccount(database, userId, { deactivatedAt: now });
    await revokeUserTokens(database, userId);
    const summary = `Deactivated as ${ROLE_NAMES[member.role]}`;
    await recordStaffChange(context, userId, { action: 'deactivate', summary, reason });
  });
}

export function reactivateStaffMember(context: UserContext, userId: string, reason: string) {
  return runInTransaction(context, async (context) => {
    const member = await lockStaffMember(context, userId);
    if (member.status !== 'deactivated') return;

    await updateAccount(context.database, userId, { deactivatedAt: null });
    const summary = `Reactivated as ${ROLE_NAMES[member.role]}`;
    await recordStaffChange(context, userId, { action: 'reactivate', summary, reason });
  });
}
