import { defineConfig } from '@playwright/test';

import { sharedConfig } from '../chromium/sharedConfig';

export default defineConfig(sharedConfig, { forbidOnly: true });
