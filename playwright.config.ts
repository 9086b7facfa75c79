import { defineConfig } from '@playwright/test';

import {
  apiPort,
  apiUrl,
  appUrl,
  EXPORTED_API_PORT,
  findChromium,
  getTestDatabaseUrl,
  listScreenshotViewports,
  PHONE_VIEWPORT,
  shouldReuseDevServer,
} from './test/browser/environment';

const STARTUP_TIMEOUT_MS = 480_000;

const apiServer = {
  command: 'go -C server run ./dev -reset',
  url: `${apiUrl}/readyz`,
  env: { PORT: String(apiPort), DATABASE_URL: getTestDatabaseUrl(), REFERENCE_DATA_DIRECTORY: '' },
  timeout: STARTUP_TIMEOUT_MS,
};

const exportCommand = process.env.SKIP_WEB_EXPORT ? '' : '(cd dev && npx expo export --platform web) && ';
const appServer = {
  command: `${exportCommand}npx tsx test/browser/serveWebExport.ts`,
  url: appUrl,
  env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_API_PORT: String(EXPORTED_API_PORT) },
  timeout: STARTUP_TIMEOUT_MS,
};

export default defineConfig({
  projects: [
    { name: 'acceptance', testDir: 'test/acceptance' },
    // Each width is a run of its own, because an open sheet does not follow a resized window.
    ...listScreenshotViewports().map((viewport) => ({
      name: 'screenshots',
      testDir: 'test/screenshots',
      use: { viewport },
    })),
  ],
  testMatch: '*.spec.ts',
  // One worker, because the provider-failure switches apply to the whole server.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  webServer: shouldReuseDevServer ? [] : [apiServer, appServer],
  use: {
    baseURL: appUrl,
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    timezoneId: 'America/Chicago',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--disable-background-networking',
        '--disable-component-update',
        '--disable-quic',
        '--disable-sync',
        `--host-resolver-rules=MAP localhost:${EXPORTED_API_PORT} localhost:${apiPort}`,
      ],
    },
  },
});
