import { sql } from 'kysely';
import type { Context } from '../context.ts';
import type { Database } from '../database/connection.ts';

/** Work that runs after the transaction that enqueued it commits. A rejection is retried. */
export interface Task<Payload = unknown> {
  name: string;
  /** Including the first; the delay between attempts grows exponentially. */
  maxAttempts: number;
  /** Jobs with a lower number run first. The default is 0. */
  priority?: number;
  run(context: Context, payload: Payload): Promise<void>;
}

/** Periodic work that enforces a deadline. It is idempotent, because every instance runs it. */
export interface Scan {
  name: string;
  run(context: Context): Promise<void>;
}

/** Enqueues one job for each payload, in one statement. Payloads hold IDs, never personal data. */
export async function enqueueJobs<Payload>(
  database: Database,
  task: Task<Payload>,
  payloads: Payload[],
): Promise<void> {
  if (payloads.length === 0) return;
  const specs = payloads.map((payload) => ({
    identifier: task.name,
    payload,
    max_attempts: task.maxAttempts,
    priority: task.priority,
  }));
  await sql`
    select count(*) from graphile_worker.add_jobs(array(
      select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(specs)}::json)
    ))`.execute(database);
}
