import { defineConfig } from '@playwright/test';
import { findChromium } from './scripts/findChromium';

const port = Number(process.env.PREVIEW_PORT ?? 8090);

export default defineConfig({
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots' },
  ],
  // The first page load waits for Metro to bundle the app.
  timeout: 300_000,
  expect: { timeout: 30_000 },
  workers: '50%',
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 412, height: 915 },
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    colorScheme: 'dark',
    actionTimeout: 30_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-quic', '--use-fake-device-for-media-stream'],
    },
  },
  webServer: {
    command: `npm run dev -- --port ${port}`,
    port,
    env: { BROWSER: 'none', CI: '1', EXPO_NO_TELEMETRY: '1' },
    reuseExistingServer: !process.env.CI,
    timeout: 180_000,
  },
});
