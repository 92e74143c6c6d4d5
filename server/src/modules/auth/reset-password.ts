import { runInTransaction, type Context } from '../../context.ts';
import { assertAccountActive, markEmailConfirmed } from './account-state.ts';
import { hashPassword } from './passwords.ts';
import { authProblems } from './problems.ts';
import { lockAccountByEmail, updateAccount } from './queries.ts';
import { resetRateLimit } from './rate-limits.ts';
import { redeemCode } from './redeem-code.ts';
import type { Credentials, IssuedToken } from './schemas.ts';
import { createToken, revokeUserTokens } from './tokens.ts';

/** Also accepts a staff invitation, whose account has no password yet. */
export async function resetPassword(
  context: Context,
  { email, code, password }: Credentials & { code: string },
): Promise<IssuedToken> {
  await redeemCode(context, email, code);
  await resetRateLimit(context, 'passwordAttempt', email);
  const passwordHash = await hashPassword(password);

  return runInTransaction(context, async (context) => {
    const account = await lockAccountByEmail(context.database, email);
    if (!account) throw authProblems.create('email_unregistered', 'email has no account');
    assertAccountActive(account);
    await updateAccount(context.database, account.id, { passwordHash });
    await revokeUserTokens(context.database, account.id);
    await markEmailConfirmed(context, account);
    return { token: await createToken(context, account.id) };
  });
}
