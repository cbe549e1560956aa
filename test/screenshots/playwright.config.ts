import { defineConfig } from '@playwright/test';

import { sharedConfig } from '../chromium/sharedConfig';
import type { AppOptions } from '../e2e/fixtures';

export default defineConfig<AppOptions>(sharedConfig, {
  timeout: 300_000,
  use: { hasSystemBars: true, deviceScaleFactor: 1.5 },
});
