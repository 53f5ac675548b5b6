import {defineConfig} from '@playwright/test';

import {getLaunchOptions} from './dev/automation/chromium';

export default defineConfig({
  testDir: 'test/browser',
  fullyParallel: true,
  forbidOnly: true,
  // Real touches have real time limits, which a busy machine can miss.
  retries: process.env.CI ? 2 : 0,
  reporter: 'list',
  timeout: 120000,
  webServer: {
    command: 'npm run preview',
    env: {PORT: '0'},
    // The named group becomes the environment variable PREVIEW_URL.
    wait: {stdout: /(?<preview_url>http:\S+)/},
    timeout: 600000,
  },
  use: {
    baseURL: process.env.PREVIEW_URL,
    launchOptions: getLaunchOptions(),
    viewport: {width: 390, height: 844},
    hasTouch: true,
    isMobile: true,
    locale: 'en-GB',
    actionTimeout: 15000,
  },
});
