import { execSync } from 'node:child_process';
import { defineConfig } from '@playwright/test';

export const firstPort = Number(process.env.E2E_PORT ?? 8100);
const secondPort = firstPort + 1;
const executablePath =
  process.env.CHROMIUM_PATH ?? execSync('command -v chromium').toString().trim();

const getBaseUrl = (port: number) => `http://127.0.0.1:${port}`;
export const secondBaseUrl = getBaseUrl(secondPort);

export function defineServer(port: number, flags = '') {
  return {
    command: `.venv/bin/python -m dev --database convoca_e2e_${port} --reset --quiet --preview ../dev/dist ${flags}`,
    cwd: 'server',
    env: { PORT: String(port) },
    url: `${getBaseUrl(port)}/health`,
    // The server migrates and seeds its database before it listens.
    timeout: 300_000,
  };
}

export default defineConfig({
  fullyParallel: true,
  workers: '75%',
  timeout: 240_000,
  // The app refetches up to 10 s after a realtime event.
  expect: { timeout: 40_000 },
  reporter: 'list',
  use: {
    baseURL: getBaseUrl(firstPort),
    actionTimeout: 40_000,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'America/New_York',
    contextOptions: { reducedMotion: 'reduce' },
    launchOptions: { executablePath, args: ['--disable-gpu'] },
    screenshot: 'only-on-failure',
  },
  projects: [
    { name: 'journey', testDir: 'e2e/journey', use: { baseURL: secondBaseUrl } },
    { name: 'e2e', testDir: 'e2e/tests' },
  ],
  webServer: [defineServer(firstPort), defineServer(secondPort, '--no-seed')],
});
