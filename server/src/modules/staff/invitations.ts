import { runInTransaction, type Context, type UserContext } from '../../context.ts';
import { discardUnconfirmedCredentials, lockOrCreateAccount } from '../auth/account-state.ts';
import { deleteCode } from '../auth/code-queries.ts';
import { deleteAccountRow, updateAccount, type Account } from '../auth/queries.ts';
import { requestCode } from '../auth/send-code.ts';
import { revokeUserTokens } from '../auth/tokens.ts';
import { createNotifications } from '../notifications/create-notifications.ts';
import { lockStaffMember, requireStaffMember } from './get-staff-member.ts';
import { staffProblems } from './problems.ts';
import { lockStaffChanges, transferToFormerCoach } from './queries.ts';
import { assertCanLeaveStaff } from './removal-checks.ts';
import type { Invitation } from './schemas.ts';
import { recordStaffChange, ROLE_NAMES } from './staff-audit.ts';

/** A confirmed account gets `role` at once. Any other gets it when the emailed code is used. */
async function grantRole(context: Context, account: Account, { role, fullName }: Invitation) {
  const { database } = context;
  await updateAccount(database, account.id, { role, deactivatedAt: null });

  if (account.emailConfirmedAt) {
    await revokeUserTokens(database, account.id);
    await createNotifications(context, [
      {
        userId: account.id,
        category: 'classes',
        title: "You've joined the staff",
        body: `Your role in Tumbleturn is now ${ROLE_NAMES[role]}. Sign in again as usual. Your own family's screens are under Account.`,
        isEmailed: true,
      },
    ]);
  } else {
    await updateAccount(database, account.id, { fullName });
    await discardUnconfirmedCredentials(context, account);
    // The invitation replaces a code of any age, because only its mail explains the next step.
    await deleteCode(database, account.email);
    await requestCode(context, account.email, 'invitation');
  }
}

export function inviteStaffMember(context: UserContext, invitation: Invitation) {
  return runInTransaction(context, async (context) => {
    await lockStaffChanges(context.database);
    const account = await lockOrCreateAccount(context, invitation.email);
    if (account.role !== 'parent') {
      throw staffProblems.createForField('email', 'already_staff', 'email belongs to staff');
    }
    await grantRole(context, account, invitation);
    await recordStaffChange(context, account.id, {
      action: 'role_change',
      summary: `Joined the staff as ${ROLE_NAMES[invitation.role]}`,
      reason: 'Invited by email',
    });
    return requireStaffMember(context, account.id);
  });
}

/** For the server command: needs no signed-in user, and also promotes or reactivates staff. */
export function createAdministrator(context: Context, invitation: Omit<Invitation, 'role'>) {
  return runInTransaction(context, async (context) => {
    await lockStaffChanges(context.database);
    const account = await lockOrCreateAccount(context, invitation.email);
    await grantRole(context, account, { ...invitation, role: 'admin' });
    return requireStaffMember(context, account.id);
  });
}

async function lockInvitedMember(context: Context, userId: string) {
  const member = await lockStaffMember(context, userId);
  if (member.status === 'invited') return member;
  throw staffProblems.create('invitation_not_pending', `staff member is ${member.status}`);
}

export function resendInvitation(context: UserContext, userId: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    const member = await lockInvitedMember(context, userId);
    await requestCode(context, member.email, 'invitation');
  });
}

export function cancelInvitation(context: UserContext, userId: string): Promise<void> {
  return runInTransaction(context, async (context) => {
    const member = await lockInvitedMember(context, userId);
    await assertCanLeaveStaff(context, member);
    await recordStaffChange(context, userId, {
      action: 'role_change',
      summary: `Invitation as ${ROLE_NAMES[member.role]} cancelled`,
      reason: 'Cancelled before it was accepted',
    });
    await transferToFormerCoach(context.database, userId, context.now);
    await deleteCode(context.database, member.email);
    await deleteAccountRow(context.database, userId);
  });
}
