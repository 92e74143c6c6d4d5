import { runInTransaction, type UserContext } from '../../context.ts';
import { isUniqueViolation } from '../../database/errors.ts';
import { requireFound } from '../../http/problem.ts';
import { markEmailConfirmed } from './account-state.ts';
import { authProblems, createEmailTakenProblem } from './problems.ts';
import { findAccount, lockAccount, updateAccount } from './queries.ts';
import { consumeRateLimit } from './rate-limits.ts';
import { redeemCode } from './redeem-code.ts';
import { enqueueCode } from './send-code.ts';

/** Succeeds for a confirmed account, so that a request whose reply was lost can be repeated. */
export async function confirmEmail(context: UserContext, code: string): Promise<void> {
  if (context.user.isEmailConfirmed) return;
  const { email } = requireFound(await findAccount(context.database, context.user.id), 'account');
  await redeemCode(context, email, code);

  await runInTransaction(context, async (context) => {
    const account = await lockAccount(context.database, context.user.id);
    if (account?.email !== email) {
      throw authProblems.createForField('code', 'code_expired', 'email changed during the request');
    }
    await markEmailConfirmed(context, account);
  });
}

export async function correctEmail(context: UserContext, email: string): Promise<void> {
  await consumeRateLimit(context, 'emailCorrection', context.user.id);
  try {
    await runInTransaction(context, async (context) => {
      const account = requireFound(await lockAccount(context.database, context.user.id), 'account');
      // A staff role belongs to the invited address, even if the invitation raced this request.
      if (account.emailConfirmedAt || account.role !== 'parent') {
        throw authProblems.create('email_already_confirmed', 'email can no longer be changed');
      }
      await updateAccount(context.database, account.id, { email });
      await enqueueCode(context, email, 'confirm_email');
    });
  } catch (error) {
    throw isUniqueViolation(error) ? createEmailTakenProblem() : error;
  }
}
