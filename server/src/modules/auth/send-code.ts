import { randomInt, randomUUID } from 'node:crypto';
import { runInTransaction, type Context } from '../../context.ts';
import type { CodePurpose } from '../../database/tables.generated.ts';
import { enqueueJobs, type Task } from '../../jobs/task.ts';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '../../time/clock.ts';
import { getSettings } from '../settings/queries.ts';
import { CODE_LIFETIME_MINUTES, createCodeMail } from './code-mail.ts';
import { replaceCode, updateUnusedCode } from './code-queries.ts';
import { hashCode } from './keyed-hash.ts';
import { authProblems } from './problems.ts';

const SEND_INTERVAL_SECONDS = 60;

/**
 * Each attempt generates its own code. The plaintext is therefore never stored, and a mail that an
 * SMTP outage delayed arrives with its full lifetime.
 */
export const sendCodeTask: Task<{ requestId: string }> = {
  name: 'send_code',
  maxAttempts: 12,
  async run({ database, config, mailer, now }, { requestId }) {
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    const request = await updateUnusedCode(database, requestId, {
      codeHash: hashCode(config, requestId, code),
      expiresAt: addMilliseconds(now, CODE_LIFETIME_MINUTES * MINUTE_MS),
    });
    if (!request) return;
    const { schoolName } = await getSettings(database);
    await mailer.send(createCodeMail({ ...request, code, schoolName }));
  },
};

/** Returns false, and leaves the current code valid, within 60 s of the previous request. */
export function enqueueCode(context: Context, email: string, purpose: CodePurpose) {
  return runInTransaction(context, async ({ database, now }) => {
    const request = { email, purpose, requestId: randomUUID(), requestedAt: now };
    const latestReplaceable = addMilliseconds(now, -SEND_INTERVAL_SECONDS * SECOND_MS);
    if (!(await replaceCode(database, request, latestReplaceable))) return false;
    await enqueueJobs(database, sendCodeTask, [{ requestId: request.requestId }]);
    return true;
  });
}

/** Never reads the account, so the reply is the same for a known and an unknown `email`. */
export async function requestCode(context: Context, email: string, purpose: CodePurpose) {
  if (await enqueueCode(context, email, purpose)) return;
  throw authProblems.create(
    'code_recently_sent',
    `a code for this email was requested less than ${SEND_INTERVAL_SECONDS} s ago`,
  );
}
