import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

const port = process.env.E2E_PORT ?? '8100';
const baseURL = `http://127.0.0.1:${port}`;
const executablePath =
  process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim();

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 120_000,
  // The app refetches up to 10 s after a realtime event.
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL,
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'e2e', testDir: 'e2e/tests' },
    { name: 'screenshots', testDir: 'e2e/screenshots' },
  ],
  webServer: {
    command: `.venv/bin/python -m dev --database convoca_e2e_${port} --reset --quiet --preview ../dev/dist`,
    cwd: 'server',
    env: { PORT: port },
    url: `${baseURL}/health`,
  },
});
