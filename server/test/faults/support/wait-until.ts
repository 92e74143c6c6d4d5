import { vi } from 'vitest';

const WAIT_TIMEOUT_MS = 45_000;

/** Repeats `assert` until it no longer throws. On timeout, rejects with its last error. */
export function waitUntil<Result>(assert: () => Result | Promise<Result>): Promise<Result> {
  return vi.waitFor(assert, { timeout: WAIT_TIMEOUT_MS, interval: 50 });
}
