const { defineConfig } = require('@playwright/test');
const which = require('which');

// Not the port of `npm run dev`, so both can run at once.
const PORT = 8091;

const executablePath =
  process.env.CHROMIUM_PATH ??
  ['chromium', 'chromium-browser', 'google-chrome']
    .map(command => which.sync(command, { nothrow: true }))
    .find(Boolean);

module.exports = defineConfig({
  outputDir: 'build/playwright',
  fullyParallel: true,
  forbidOnly: true,
  reporter: 'list',
  timeout: 180_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL: `http://127.0.0.1:${PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: { executablePath },
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenshots' },
  ],
  webServer: {
    command: 'npm run dev',
    env: { PORT: String(PORT) },
    url: `http://127.0.0.1:${PORT}/dev/index.bundle?platform=web`,
    reuseExistingServer: !process.env.CI,
    timeout: 600_000,
  },
});
