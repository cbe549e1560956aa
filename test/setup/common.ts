import '../../dev/node/installXmlHttpRequest';

import { format } from 'node:util';

import { installCleanupHooks } from '../support/cleanup';

installCleanupHooks();

// A killed app never clears its timers, such as HTTP timeouts, and they would keep Jest running.
const timers: NodeJS.Timeout[] = [];
globalThis.setTimeout = new Proxy(setTimeout, {
  apply(startTimer, _thisValue, parameters: Parameters<typeof setTimeout>) {
    const timer = startTimer(...parameters);
    timers.push(timer);
    return timer;
  },
});
afterAll(() => timers.forEach(timer => timer.close()));

// The factory defers loading fast-check until a test imports it.
jest.mock('fast-check', () => {
  const fastCheck = jest.requireActual<typeof import('fast-check')>('fast-check');
  fastCheck.configureGlobal({ seed: Number(process.env.FAST_CHECK_SEED ?? 1) });
  return fastCheck;
});

// A test that expects console output replaces the method with `jest.spyOn`.
const consoleMessages: string[] = [];

beforeEach(() => {
  for (const method of ['error', 'warn'] as const) {
    console[method] = (...values: unknown[]) => {
      consoleMessages.push(`console.${method}: ${format(...values)}`);
    };
  }
});

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(`unexpected ${[...new Set(messages)].join('\n\n')}`);
});
