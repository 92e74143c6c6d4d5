/** For `vi.setConfig`. These tests start processes, which is slow on a loaded machine. */
export const PROCESS_TIMEOUTS = { testTimeout: 240_000, hookTimeout: 240_000 };
