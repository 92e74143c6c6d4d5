import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    globalSetup: 'test/support/global-setup.ts',
    // Each file has its own database, so files can share a process and its loaded modules.
    isolate: false,
    maxWorkers: Math.min(availableParallelism(), 4),
    testTimeout: 60_000,
    hookTimeout: 60_000,
    // Neither UTC nor the venue's zone, so a dependency on the process's zone fails a test.
    env: { TZ: 'America/Los_Angeles' },
  },
});
