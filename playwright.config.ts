import { defineConfig } from '@playwright/test';
import which from 'which';

const findChromium = () =>
  ['chromium', 'chromium-browser', 'google-chrome']
    .map((name) => which.sync(name, { nothrow: true }))
    .find(Boolean);

export default defineConfig({
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: 2,
  reporter: 'list',
  forbidOnly: Boolean(process.env.CI),
  use: {
    viewport: { width: Number(process.env.VIEWPORT_WIDTH ?? 390), height: 844 },
    locale: 'en-US',
    timezoneId: 'UTC',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? findChromium() ?? undefined,
    },
  },
  projects: [
    { name: 'benchmark', testDir: 'e2e/benchmark', testMatch: '*.ts', timeout: 900_000 },
    { name: 'acceptance', testDir: 'e2e', testMatch: '*.spec.ts', fullyParallel: true },
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      testMatch: '*.screens.ts',
      timeout: 300_000,
      use: { deviceScaleFactor: 2 },
    },
  ],
});
