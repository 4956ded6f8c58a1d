import { defineConfig } from '@playwright/test';
import baseConfig, { defineServer, firstPort } from '../../playwright.config';

export default defineConfig({
  ...baseConfig,
  projects: [{ name: 'screenshots', testDir: '.' }],
  webServer: { ...defineServer(firstPort), cwd: '../../server' },
});
