import { runInTransaction, type Context } from '../../context.ts';
import {
  assertAccountActive,
  discardUnconfirmedCredentials,
  lockOrCreateAccount,
  markEmailConfirmed,
} from './account-state.ts';
import { redeemCode } from './redeem-code.ts';
import type { IssuedToken } from './schemas.ts';
import { createToken } from './tokens.ts';

/** For an `email` with no account, this is a sign-up without a password. */
export async function signInWithCode(
  context: Context,
  { email, code }: { email: string; code: string },
): Promise<IssuedToken> {
  await redeemCode(context, email, code);
  return runInTransaction(context, async (context) => {
    const account = await lockOrCreateAccount(context, email);
    assertAccountActive(account);
    await discardUnconfirmedCredentials(context, account);
    await markEmailConfirmed(context, account);
    return { token: await createToken(context, account.id) };
  });
}
