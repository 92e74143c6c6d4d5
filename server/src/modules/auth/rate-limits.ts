import { CompiledQuery } from 'kysely';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Context } from '../../context.ts';
import type { Database } from '../../database/connection.ts';
import { httpProblems } from '../../http/problem.ts';
import { MINUTE_MS } from '../../time/clock.ts';
import { computeKeyedHash } from './keyed-hash.ts';

/**
 * `points` requests in `duration` seconds. A whole school can share one IP address, so that limit
 * only stops floods; the tight limits apply to one email or one user.
 */
export const RATE_LIMITS = {
  ipAddress: { points: 3000, duration: 5 * 60 },
  passwordAttempt: { points: 10, duration: 15 * 60 },
  emailCorrection: { points: 10, duration: 60 * 60 },
};

type RateLimitName = keyof typeof RATE_LIMITS;

/** The store calls `query` as on a pg pool; this runs its statements on the application's pool. */
function createStoreClient(database: Database) {
  return {
    async query({ text, values }: { text: string; values: unknown[] }) {
      const result = await database.executeQuery(CompiledQuery.raw(text, values));
      return { rows: result.rows, rowCount: Number(result.numAffectedRows ?? result.rows.length) };
    },
  };
}

function createRateLimiter(database: Database, name: RateLimitName) {
  return new RateLimiterPostgres({
    ...RATE_LIMITS[name],
    keyPrefix: name,
    storeClient: createStoreClient(database),
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
  });
}

/** Counts one request of `subject`, or throws `rate_limited`. Call it outside a transaction. */
export async function consumeRateLimit(context: Context, name: RateLimitName, subject: string) {
  const key = computeKeyedHash(context.config, subject);
  try {
    await createRateLimiter(context.database, name).consume(key);
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw httpProblems.create('rate_limited', `rate limit "${name}" is exceeded`, {
      retryAfterMinutes: Math.ceil(rejection.msBeforeNext / MINUTE_MS),
    });
  }
}

export async function resetRateLimit(context: Context, name: RateLimitName, subject: string) {
  await createRateLimiter(context.database, name).delete(computeKeyedHash(context.config, subject));
}

/** The store reads the system clock, so its rows expire by that clock and not by `context.now`. */
export async function deleteExpiredRateLimits(database: Database): Promise<void> {
  await database.deleteFrom('rateLimits').where('expire', '<', Date.now()).execute();
}
