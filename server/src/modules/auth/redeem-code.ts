import { timingSafeEqual } from 'node:crypto';
import { runInTransaction, type Context } from '../../context.ts';
import type { Problem } from '../../http/problem.ts';
import { addMilliseconds, HOUR_MS } from '../../time/clock.ts';
import {
  countCodeFailures,
  insertCodeFailure,
  lockCode,
  updateUnusedCode,
} from './code-queries.ts';
import { computeKeyedHash, hashCode } from './keyed-hash.ts';
import { authProblems } from './problems.ts';

const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_FAILURES_PER_WINDOW = 10;
export const FAILURE_WINDOW_MS = HOUR_MS;

/** Returns the refusal and does not throw it, because a rollback would discard the failure count. */
async function attemptCode(
  { database, config, now }: Context,
  email: string,
  code: string,
): Promise<Problem | undefined> {
  // The row lock serialises concurrent attempts, so none of them passes a limit.
  const stored = await lockCode(database, email);
  const emailHash = computeKeyedHash(config, email);
  const windowStart = addMilliseconds(now, -FAILURE_WINDOW_MS);
  if ((await countCodeFailures(database, emailHash, windowStart)) >= MAX_FAILURES_PER_WINDOW) {
    const detail = `email has ${MAX_FAILURES_PER_WINDOW} failed attempts in the last hour`;
    return authProblems.createForField('code', 'code_failure_limit', detail);
  }

  const isUnexpired = stored?.expiresAt && stored.expiresAt > now && !stored.usedAt;
  if (!isUnexpired || !stored.codeHash || stored.attemptCount >= MAX_ATTEMPTS_PER_CODE) {
    return authProblems.createForField('code', 'code_expired', 'email has no usable code');
  }

  const codeHash = hashCode(config, stored.requestId, code);
  if (timingSafeEqual(Buffer.from(codeHash), Buffer.from(stored.codeHash))) {
    await updateUnusedCode(database, stored.requestId, { usedAt: now });
    return undefined;
  }
  await updateUnusedCode(database, stored.requestId, { attemptCount: stored.attemptCount + 1 });
  await insertCodeFailure(database, emailHash, now);
  return authProblems.createForField('code', 'code_incorrect', 'code does not match');
}

/** Uses up the code of `email`, or throws. Call it outside a transaction. */
export async function redeemCode(context: Context, email: string, code: string): Promise<void> {
  const refusal = await runInTransaction(context, (context) => attemptCode(context, email, code));
  if (refusal) throw refusal;
}
