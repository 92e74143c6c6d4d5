import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { defineConfig } from '@playwright/test';

const previewPort = Number(process.env.PREVIEW_PORT ?? 8081);
const previewUrl = `http://localhost:${previewPort}`;

function findChromium(): string {
  const candidates = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap((directory) =>
      ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
    );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH; set CHROMIUM_PATH.');
  return executablePath;
}

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  retries: process.env.CI ? 1 : 0,
  workers: Math.min(availableParallelism(), 4),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  globalSetup: './e2e/support/build-preview.ts',
  projects: [
    { name: 'e2e', testIgnore: ['screenshots/**', 'benchmark/**'] },
    { name: 'benchmark', testMatch: 'benchmark/*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots/*.spec.ts' },
  ],
  use: {
    baseURL: previewUrl,
    viewport: { width: 390, height: 844 },
    locale: 'en-AU',
    // Not the venue's zone, so a screen that uses the phone's zone fails its test.
    timezoneId: 'America/Los_Angeles',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--font-render-hinting=none'] },
  },
  webServer: {
    command: `npm run preview -- --port ${previewPort}`,
    url: `${previewUrl}/preview.html`,
    reuseExistingServer: true,
    timeout: 180_000,
    env: { EXPO_UNSTABLE_HEADLESS: '1' },
  },
});
