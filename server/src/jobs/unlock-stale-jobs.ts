import { sql } from 'kysely';
import type { Scan } from './task.ts';

/**
 * A job stays locked if its process is killed or its outcome cannot be stored, and graphile-worker
 * alone waits 4 hours to unlock it. No task runs for 5 minutes. The queue sets `locked_at` from
 * PostgreSQL's clock, so this scan reads that clock and not `context.now`.
 */
export const unlockStaleJobsScan: Scan = {
  name: 'unlock_stale_jobs',
  async run({ database }) {
    await sql`
      select graphile_worker.force_unlock_workers(array(
        select locked_by from graphile_worker.jobs where locked_at < now() - interval '5 minutes'
      ))`.execute(database);
  },
};
