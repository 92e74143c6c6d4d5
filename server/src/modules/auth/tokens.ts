import { randomBytes } from 'node:crypto';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { hashToken } from '../../http/authenticate.ts';

const TOKEN_BYTE_COUNT = 32;

/** Returns a new bearer token for `userId`. Only its hash is stored. */
export async function createToken(
  { database, now }: Pick<Context, 'database' | 'now'>,
  userId: string,
): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  await database
    .insertInto('authTokens')
    .values({ tokenHash: hashToken(token), userId, lastUsedAt: now })
    .execute();
  return token;
}

export async function revokeToken(database: Database, tokenHash: string): Promise<void> {
  await database.deleteFrom('authTokens').where('tokenHash', '=', tokenHash).execute();
}

export async function revokeUserTokens(database: Database, userId: string): Promise<void> {
  await database.deleteFrom('authTokens').where('userId', '=', userId).execute();
}

export async function revokeTokensUnusedSince(database: Database, cutoff: Date): Promise<void> {
  await database.deleteFrom('authTokens').where('lastUsedAt', '<', cutoff).execute();
}
