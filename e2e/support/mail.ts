import { expect } from '@playwright/test';
import type { DevelopmentServer } from '../../server/dev/development-server.ts';

/** Waits for a mail to `email` that holds a code, and returns the code of the latest one. */
export async function readEmailedCode(server: DevelopmentServer, email: string): Promise<string> {
  const findCode = () =>
    server.mailCatcher.mails.findLast((mail) => mail.to === email)?.subject.match(/\d{6}/)?.[0];
  await expect.poll(findCode, { timeout: 15_000 }).toBeDefined();
  return findCode()!;
}
