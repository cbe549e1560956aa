import '../../dev/node/installXmlHttpRequest';

import { join } from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { PROJECT_DIRECTORY } from '../../scripts/projectPaths';
import { contextOptions, launchOptions } from './browserOptions';

export const sharedConfig = {
  globalSetup: join(__dirname, 'globalSetup.ts'),
  outputDir: join(PROJECT_DIRECTORY, 'test-results'),
  testMatch: '*.spec.ts',
  reporter: 'list',
  retries: process.env.CI ? 1 : 0,
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  use: { ...contextOptions, launchOptions, actionTimeout: 15_000, screenshot: 'only-on-failure' },
} satisfies PlaywrightTestConfig;
