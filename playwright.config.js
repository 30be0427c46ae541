import {defineConfig} from '@playwright/test';
import {getChromiumOptions} from './scripts/programs.js';

export default defineConfig({
  testDir: 'tests/browser',
  fullyParallel: true,
  forbidOnly: true,
  timeout: 120_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    viewport: {width: 360, height: 740},
    // A new account takes its wording from this.
    locale: 'en-AU',
    hasTouch: true,
    // Filling its cache is slow, so only the files that start the app offline allow one.
    serviceWorkers: 'block',
    actionTimeout: 15_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumOptions(),
  },
});
