import { defineConfig } from '@playwright/test';

const port = process.env.ENTRETEMPO_PORT;

export default defineConfig({
  testDir: 'e2e',
  outputDir: `.output/results-${port}`,
  fullyParallel: true,
  workers: 2,
  retries: 0,
  timeout: 120_000,
  // The first call of each function starts an emulator process.
  expect: { timeout: 25_000 },
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${port}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/Sao_Paulo',
    actionTimeout: 25_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: process.env.CHROMIUM_PATH },
  },
});
