import { defineConfig } from '@playwright/test';
import baseConfig, { defineServer, seededPort } from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  projects: [{ name: 'screenshots', testDir: '.' }],
  webServer: { ...defineServer(seededPort), cwd: '../../server' },
});
