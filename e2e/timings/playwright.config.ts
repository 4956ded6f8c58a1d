import { defineConfig } from '@playwright/test';
import baseConfig, { defineServer, firstPort } from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  workers: 1,
  reporter: [['list'], ['./tableReporter.ts']],
  projects: [{ name: 'timings', testDir: '.' }],
  webServer: {
    ...defineServer(firstPort),
    command: `.venv/bin/python -m benchmarks.preview ${process.env.DATASET_SCALE ?? 10}`,
    cwd: '../../server',
    timeout: 600_000,
  },
});
