import { request, type FullConfig } from '@playwright/test';

const BUILD_TIMEOUT_MS = 600_000;

/** Requests the preview's bundle once, so that no test's timeout includes building it. */
export default async function buildPreview({ projects }: FullConfig): Promise<void> {
  const context = await request.newContext({ baseURL: projects[0].use.baseURL });
  const response = await context.get('/dev/preview.bundle?platform=web&dev=true&hot=false', {
    timeout: BUILD_TIMEOUT_MS,
  });
  if (!response.ok()) throw new Error(`The preview does not build: ${await response.text()}`);
  await context.dispose();
}
