// Usage: npm run check:native
//
// Runs every step of a phone build that needs neither Xcode nor the Android SDK.
import { mkdir, rm } from 'node:fs/promises';

import { runSmokeTests } from './hermes/runSmokeTests';
import { checkBundle } from './native/checkBundle';
import { checkAutolinking, checkCodegen } from './native/checkLibraries';
import { OUTPUT_DIRECTORY, PLATFORM_NAMES } from './native/commands';

/** `check` resolves with a summary. A failure does not stop the other checks. */
async function runCheck(title: string, check: () => Promise<string>): Promise<void> {
  try {
    console.log(`PASS ${title}: ${await check()} (${Math.round(process.uptime())} s)`);
  } catch (error) {
    console.error(`FAIL ${title}:`, error);
    process.exitCode = 1;
  }
}

/** Runs one platform at a time, so that the second reuses the transforms of the first. */
async function runBundleChecks(): Promise<void> {
  for (const name of PLATFORM_NAMES) {
    await runCheck(`${name} release bundle`, () => checkBundle(name));
  }
}

async function main(): Promise<void> {
  await rm(OUTPUT_DIRECTORY, { recursive: true, force: true });
  await mkdir(OUTPUT_DIRECTORY, { recursive: true });
  await Promise.all([
    runBundleChecks(),
    runCheck('autolinking', checkAutolinking),
    runCheck('codegen', checkCodegen),
    runCheck('Hermes smoke tests', runSmokeTests),
  ]);
}

void main();
