import { runInTransaction, type Context } from '../../context.ts';
import { assertAccountActive } from './account-state.ts';
import { verifyPassword } from './passwords.ts';
import { authProblems } from './problems.ts';
import { findAccountByEmail, lockAccount } from './queries.ts';
import { consumeRateLimit, resetRateLimit } from './rate-limits.ts';
import type { Credentials, IssuedToken } from './schemas.ts';
import { createToken } from './tokens.ts';

function createCredentialsProblem() {
  const detail = 'email and password do not match an account';
  return authProblems.createForField('password', 'credentials_incorrect', detail);
}

export async function signInWithPassword(
  context: Context,
  { email, password }: Credentials,
): Promise<IssuedToken> {
  await consumeRateLimit(context, 'passwordAttempt', email);
  const account = await findAccountByEmail(context.database, email);
  const isPasswordCorrect = await verifyPassword(account?.passwordHash, password);
  if (!account || !isPasswordCorrect) throw createCredentialsProblem();
  await resetRateLimit(context, 'passwordAttempt', email);

  return runInTransaction(context, async (context) => {
    // A reset can commit during the verification; the old password must not yield a token then.
    const lockedAccount = await lockAccount(context.database, account.id);
    if (lockedAccount?.passwordHash !== account.passwordHash) throw createCredentialsProblem();
    assertAccountActive(lockedAccount);
    return { token: await createToken(context, account.id) };
  });
}
