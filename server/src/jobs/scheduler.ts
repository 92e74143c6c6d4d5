import { loadContext, type Dependencies } from '../context.ts';
import type { Scan } from './task.ts';

/** Runs each scan once. A scan that fails is logged and does not stop the others. */
export async function runScans(scans: Scan[], dependencies: Dependencies): Promise<void> {
  for (const scan of scans) {
    try {
      await scan.run(await loadContext(dependencies));
    } catch (err) {
      dependencies.logger.error({ err, scan: scan.name }, 'scan failed');
    }
  }
}

/** Returns the function that stops the scheduler once the current run has finished. */
export function startScheduler(scans: Scan[], dependencies: Dependencies) {
  let currentRun: Promise<void> | undefined;
  const startRun = () => {
    currentRun ??= runScans(scans, dependencies).finally(() => (currentRun = undefined));
  };
  const timer = setInterval(startRun, dependencies.config.SCAN_INTERVAL_MS);
  startRun();
  return async () => {
    clearInterval(timer);
    await currentRun;
  };
}
