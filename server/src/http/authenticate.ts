import { createHash } from 'node:crypto';
import { createContext, type Dependencies, type UserContext } from '../context.ts';
import { prepareQuery } from '../database/prepared-query.ts';
import { DAY_MS, HOUR_MS } from '../time/clock.ts';
import { httpProblems } from './problem.ts';
import type { AccessRole } from './route.ts';

export const TOKEN_IDLE_TIMEOUT_MS = 30 * DAY_MS;

/** `last_used_at` is written at most this often, so that most requests only read. */
const TOKEN_RENEWAL_INTERVAL_MS = HOUR_MS;

export function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('hex');
}

/** Also selects the venue's time zone, which saves each request a statement. */
const listSessions = prepareQuery('list_sessions', (database, tokenHash: string) =>
  database
    .selectFrom('authTokens')
    .innerJoin('userProfiles', 'userProfiles.id', 'authTokens.userId')
    .crossJoin('settings')
    .select(['userId', 'role', 'emailConfirmedAt', 'lastUsedAt', 'timeZone'])
    .where('tokenHash', '=', tokenHash),
);

function createUnauthenticatedProblem() {
  return httpProblems.create('unauthenticated', 'bearer token is missing, unknown or expired');
}

export async function authenticateRequest(
  dependencies: Dependencies,
  authorizationHeader: string | undefined,
): Promise<UserContext> {
  const token = authorizationHeader?.match(/^Bearer (\S+)$/i)?.[1];
  if (!token) throw createUnauthenticatedProblem();

  const tokenHash = hashToken(token);
  const [session] = await listSessions(dependencies.database, tokenHash);
  if (!session) throw createUnauthenticatedProblem();

  const context = createContext(dependencies, session.timeZone);
  const idleDurationMs = context.now.getTime() - session.lastUsedAt.getTime();
  if (idleDurationMs > TOKEN_IDLE_TIMEOUT_MS) throw createUnauthenticatedProblem();
  if (idleDurationMs > TOKEN_RENEWAL_INTERVAL_MS) {
    await context.database
      .updateTable('authTokens')
      .set({ lastUsedAt: context.now })
      .where('tokenHash', '=', tokenHash)
      .execute();
  }

  const isEmailConfirmed = session.emailConfirmedAt !== null;
  const role = isEmailConfirmed ? session.role : 'parent';
  return { user: { id: session.userId, role, isEmailConfirmed, tokenHash }, ...context };
}

export function assertRoleAllowed({ user }: UserContext, roles: readonly AccessRole[]): void {
  if (roles.includes(user.isEmailConfirmed ? user.role : 'unconfirmed')) return;
  throw user.isEmailConfirmed
    ? httpProblems.create('forbidden', `role "${user.role}" is not one of: ${roles.join(', ')}`)
    : httpProblems.create('email_unconfirmed', 'the email of the account is not confirmed');
}
