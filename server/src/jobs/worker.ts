import { Logger as WorkerLogger, run, type RunnerOptions, type TaskList } from 'graphile-worker';
import type pg from 'pg';
import type { Logger } from 'pino';
import { loadContext, type Dependencies } from '../context.ts';
import { createPool } from '../database/connection.ts';
import { isTransientDatabaseError } from '../database/errors.ts';
import type { Task } from './task.ts';

const JOB_CONCURRENCY = 6;
const WORKER_POOL_SIZE = 4;

function createTaskList(tasks: Task[], dependencies: Dependencies): TaskList {
  const taskList: TaskList = {};
  for (const task of tasks) {
    taskList[task.name] = async (payload, { job }) => {
      try {
        await task.run(await loadContext(dependencies), payload);
      } catch (err) {
        dependencies.logger.error({ err, task: task.name, attempt: job.attempts }, 'job failed');
        // The queue stores this message for good, and a provider's error can quote personal data.
        throw new Error('task failed; see the server log', { cause: err });
      }
    };
  }
  return taskList;
}

export function createWorkerOptions(
  tasks: Task[],
  dependencies: Dependencies,
  pool: pg.Pool,
): RunnerOptions {
  const logger = new WorkerLogger(() => (_level, message) => dependencies.logger.debug(message));
  return {
    pgPool: pool,
    taskList: createTaskList(tasks, dependencies),
    parsedCronItems: [],
    noHandleSignals: true,
    logger,
  };
}

/**
 * graphile-worker does not await the statement that stores a job's outcome, so during a database
 * outage its rejection would end the process. The job stays locked until `unlockStaleJobsScan`.
 */
function createRejectionListener(logger: Logger) {
  return (err: unknown) => {
    if (!isTransientDatabaseError(err)) throw err;
    logger.error({ err }, 'job outcome was not stored');
  };
}

/** Returns the function that stops the worker once its running jobs have finished. */
export async function startWorker(tasks: Task[], dependencies: Dependencies) {
  const pool = createPool(dependencies.config.DATABASE_URL, dependencies.logger, WORKER_POOL_SIZE);
  const options = createWorkerOptions(tasks, dependencies, pool);
  const rejectionListener = createRejectionListener(dependencies.logger);
  process.on('unhandledRejection', rejectionListener);
  const runner = await run({ ...options, concurrency: JOB_CONCURRENCY });
  return async () => {
    await runner.stop();
    await pool.end();
    process.off('unhandledRejection', rejectionListener);
  };
}
