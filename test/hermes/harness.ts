// Jest needs Node, so the smoke tests use this harness on the Hermes VM.

interface SmokeTest {
  title: string;
  run: () => unknown;
}

const tests: SmokeTest[] = [];

export function test(title: string, run: () => unknown): void {
  tests.push({ title, run });
}

/** Returns JSON with sorted keys that also distinguishes collections, `NaN` and `Infinity`. */
function serializeValue(value: unknown): string {
  return JSON.stringify(value, (_key, member: unknown) => {
    if (typeof member === 'number' && !Number.isFinite(member)) return `[${member}]`;
    if (typeof member !== 'object' || member === null) return member;
    if (Symbol.iterator in member) return Array.from(member as Iterable<unknown>);
    return Object.fromEntries(Object.entries(member).sort(([a], [b]) => a.localeCompare(b)));
  });
}

/** Compares by value. A typed array or `Set` equals an array with the same elements. */
export function assertEqual(actual: unknown, expected: unknown): void {
  const actualJson = serializeValue(actual);
  const expectedJson = serializeValue(expected);
  if (actualJson !== expectedJson) {
    throw new Error(`actual is ${actualJson}, expected ${expectedJson}`);
  }
}

/** Returns the error that `run` throws or rejects with, and fails the test if there is none. */
export async function captureError(run: () => unknown): Promise<unknown> {
  try {
    await run();
  } catch (error) {
    return error;
  }
  throw new Error('run() succeeded, expected an error');
}

/** Called by `scripts/hermes/runSmokeTests.ts` after the test file has loaded. */
export async function runTests() {
  let failedCount = 0;
  for (const { title, run } of tests) {
    try {
      await run();
      console.log(`  PASS ${title}`);
    } catch (error) {
      failedCount += 1;
      console.log(`  FAIL ${title}\n    ${String(error)}`);
      // These two usually mean a missing API. Reading `stack` of a PDF.js error would throw.
      if (error instanceof TypeError || error instanceof ReferenceError) console.log(error.stack);
    }
  }
  return { passedCount: tests.length - failedCount, failedCount };
}
