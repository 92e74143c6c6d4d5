import { runInTransaction, type Context } from '../../context.ts';
import { hashPassword } from './passwords.ts';
import { createEmailTakenProblem } from './problems.ts';
import { insertAccount } from './queries.ts';
import type { Credentials, IssuedToken } from './schemas.ts';
import { enqueueCode } from './send-code.ts';
import { createToken } from './tokens.ts';

export async function signUp(
  context: Context,
  { email, password }: Credentials,
): Promise<IssuedToken> {
  const passwordHash = await hashPassword(password);
  return runInTransaction(context, async (context) => {
    const { database, now } = context;
    const account = await insertAccount(database, { email, passwordHash, createdAt: now });
    if (!account) throw createEmailTakenProblem();
    await enqueueCode(context, email, 'confirm_email');
    return { token: await createToken(context, account.id) };
  });
}
