import { defineConfig } from '@playwright/test';
import which from 'which';

const PORT = 8082;

/** Set this to test a preview that is already running, instead of a new export. */
const previewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: '75%',
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'dot',
  use: {
    baseURL: previewUrl ?? `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    timezoneId: 'Europe/London',
    actionTimeout: 15_000,
    launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
  },
  projects: [
    { name: 'journeys', testDir: 'e2e/journeys' },
    { name: 'accessibility', testDir: 'e2e/scenes', use: { reducedMotion: 'reduce' } },
    {
      name: 'screenshots',
      testDir: 'e2e/scenes',
      use: { reducedMotion: 'reduce', deviceScaleFactor: 2 },
    },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run build && npx expo serve --port ${PORT}`,
        cwd: 'dev',
        port: PORT,
        timeout: 600_000,
      },
});
