import type { Route } from './http/route.ts';
import type { Scan, Task } from './jobs/task.ts';

/** What one directory of src/modules adds to the server. */
export interface Module {
  routes?: Route[];
  problemCodes?: string[];
  tasks?: Task[];
  scans?: Scan[];
}
