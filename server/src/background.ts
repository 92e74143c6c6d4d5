import type { Dependencies } from './context.ts';
import { startScheduler } from './jobs/scheduler.ts';
import { startWorker } from './jobs/worker.ts';
import { scans, tasks } from './registry.ts';

/** Starts the job worker and the periodic scans, and returns the function that stops both. */
export async function startBackgroundWork(dependencies: Dependencies) {
  const stopWorker = await startWorker(tasks, dependencies);
  const stopScheduler = startScheduler(scans, dependencies);
  return async () => {
    await stopScheduler();
    await stopWorker();
  };
}
