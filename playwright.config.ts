import { defineConfig } from '@playwright/test';
import { phoneBrowser } from './test/browser/support/chromium';

const PORT = 5183;
const url = `http://127.0.0.1:${PORT}`;

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  reporter: 'list',
  use: { ...phoneBrowser, baseURL: url, actionTimeout: 20_000 },
  // With a port and a cache of its own, this server can run beside `npm run dev`.
  webServer: {
    command: `npm run dev -- --port ${PORT} --strictPort --bypass-lock`,
    env: { PREVIEW_CACHE: '.vite-test' },
    url,
  },
});
