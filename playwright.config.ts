import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/findChromium';

const port = process.env.PORT ?? '8081';
const baseURL = `http://localhost:${port}`;

export default defineConfig({
  testDir: 'e2e',
  fullyParallel: true,
  // Without a GPU, one animated page already occupies two cores.
  workers: 1,
  forbidOnly: Boolean(process.env.CI),
  // A busy machine can miss a state that ends by itself. A test that needs its retry is reported.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  globalSetup: './e2e/support/buildDevBundle.ts',
  use: {
    baseURL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium(), args: ['--disable-gpu', '--disable-quic'] },
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'screenshots', testMatch: 'screenshots.ts' },
  ],
  webServer: {
    command: `npm run dev -- --port ${port}`,
    url: baseURL,
    reuseExistingServer: true,
    timeout: 300_000,
  },
});
