import { defineConfig } from '@playwright/test';
import { launchOptions } from './scripts/setup/chromium';

const baseURL = `http://127.0.0.1:${process.env.PORT ?? 8090}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  timeout: 90_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    locale: 'ar',
    timezoneId: 'Asia/Riyadh',
    launchOptions: launchOptions(),
  },
  webServer: { command: 'npm run -s serve', url: baseURL },
});
