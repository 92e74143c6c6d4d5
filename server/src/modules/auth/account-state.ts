import type { Context } from '../../context.ts';
import { requireFound } from '../../http/problem.ts';
import { authProblems } from './problems.ts';
import { insertAccount, lockAccountByEmail, updateAccount, type Account } from './queries.ts';
import { revokeUserTokens } from './tokens.ts';

export function assertAccountActive(account: Account): void {
  if (account.deactivatedAt) {
    throw authProblems.create('account_deactivated', 'an administrator deactivated the account');
  }
}

/** Locks the account of `email`, first creating an unconfirmed parent if there is none. */
export async function lockOrCreateAccount({ database, now }: Context, email: string) {
  await insertAccount(database, { email, createdAt: now });
  return requireFound(await lockAccountByEmail(database, email), 'account');
}

/** Whoever chose the password of an unconfirmed account has not shown that the mailbox is theirs. */
export async function discardUnconfirmedCredentials({ database }: Context, account: Account) {
  if (account.emailConfirmedAt) return;
  await updateAccount(database, account.id, { passwordHash: null });
  await revokeUserTokens(database, account.id);
}

export async function markEmailConfirmed({ database, now }: Context, account: Account) {
  if (account.emailConfirmedAt) return;
  await updateAccount(database, account.id, { emailConfirmedAt: now });
}
