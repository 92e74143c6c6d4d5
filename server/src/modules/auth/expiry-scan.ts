import { TOKEN_IDLE_TIMEOUT_MS } from '../../http/authenticate.ts';
import type { Scan } from '../../jobs/task.ts';
import { addMilliseconds, DAY_MS } from '../../time/clock.ts';
import { deleteCodeFailuresBefore, deleteCodesBefore } from './code-queries.ts';
import { deleteExpiredRateLimits } from './rate-limits.ts';
import { FAILURE_WINDOW_MS } from './redeem-code.ts';
import { revokeTokensUnusedSince } from './tokens.ts';

/** Longer than the retries of sendCodeTask, so a request outlives an SMTP outage. */
const CODE_RETENTION_MS = DAY_MS;

export const deleteExpiredCredentialsScan: Scan = {
  name: 'delete_expired_credentials',
  async run({ database, now }) {
    await revokeTokensUnusedSince(database, addMilliseconds(now, -TOKEN_IDLE_TIMEOUT_MS));
    await deleteCodesBefore(database, addMilliseconds(now, -CODE_RETENTION_MS));
    await deleteCodeFailuresBefore(database, addMilliseconds(now, -FAILURE_WINDOW_MS));
    await deleteExpiredRateLimits(database);
  },
};
