import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

import { phoneSize } from '../../dev/phoneMetrics';

const executableNames = ['chromium', 'chromium-browser', 'google-chrome'];

export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? findChromiumOnPath(),
  args: ['--disable-gpu', '--disable-quic'],
} satisfies LaunchOptions;

export const contextOptions = {
  viewport: phoneSize,
  isMobile: true,
  hasTouch: true,
  colorScheme: 'dark',
  locale: 'en-GB',
  permissions: ['clipboard-read', 'clipboard-write'],
} satisfies BrowserContextOptions;

function findChromiumOnPath(): string {
  const executablePath = (process.env.PATH ?? '')
    .split(delimiter)
    .flatMap(directory => executableNames.map(name => join(directory, name)))
    .find(path => existsSync(path));
  if (!executablePath) {
    throw new Error(`PATH has none of ${executableNames.join(', ')}, and CHROMIUM_PATH is not set`);
  }
  return executablePath;
}
