import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';
import which from 'which';

import { VIEWPORTS } from './e2e/support/phone';

const BROWSER_COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const port = Number(process.env.PREVIEW_PORT ?? 8093);

function findChromium(): string {
  const paths = BROWSER_COMMANDS.map((command) => which.sync(command, { nothrow: true }));
  const path = process.env.CHROMIUM_PATH ?? paths.find(Boolean);
  if (!path) throw new Error('Chromium is not on PATH. Install it, or set CHROMIUM_PATH.');
  return path;
}

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  fullyParallel: true,
  workers: availableParallelism(),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: VIEWPORTS.regular,
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromium() },
  },
  webServer: {
    command: `npm run dev -- --port ${port} --static`,
    cwd: __dirname,
    port,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
