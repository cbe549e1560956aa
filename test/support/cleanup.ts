const cleanups: (() => unknown)[] = [];

/**
 * Runs `cleanup` after the current test, or after the test file when called from `beforeAll`.
 * Cleanups run in the reverse order of their registration.
 */
export function registerCleanup(cleanup: () => unknown): void {
  cleanups.push(cleanup);
}

export function installCleanupHooks(): void {
  let fileCleanupCount = 0;
  beforeEach(() => {
    fileCleanupCount = cleanups.length;
  });
  afterEach(() => runCleanups(fileCleanupCount));
  afterAll(() => runCleanups(0));
}

async function runCleanups(startIndex: number): Promise<void> {
  for (const cleanup of cleanups.splice(startIndex).reverse()) await cleanup();
}
