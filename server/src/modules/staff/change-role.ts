import { runInTransaction, type UserContext } from '../../context.ts';
import { updateAccount } from '../auth/queries.ts';
import { revokeUserTokens } from '../auth/tokens.ts';
import { lockStaffMember } from './get-staff-member.ts';
import { assertCanLeaveStaff, assertNotLastAdministrator } from './removal-checks.ts';
import type { RoleChange } from './schemas.ts';
import { recordStaffChange, ROLE_NAMES } from './staff-audit.ts';

export function changeRole(context: UserContext, userId: string, { role, reason }: RoleChange) {
  return runInTransaction(context, async (context) => {
    const member = await lockStaffMember(context, userId);
    if (member.role === role) return;

    if (role === 'parent') {
      await assertCanLeaveStaff(context, member);
      // A parent is not on the staff list, so nobody could reactivate the account afterwards.
      await updateAccount(context.database, userId, { role, deactivatedAt: null });
    } else {
      await assertNotLastAdministrator(context, member);
      await updateAccount(context.database, userId, { role });
    }
    await revokeUserTokens(context.database, userId);
    await recordStaffChange(context, userId, {
      action: 'role_change',
      summary: `Role changed from ${ROLE_NAMES[member.role]} to ${ROLE_NAMES[role]}`,
      reason,
    });
  });
}
