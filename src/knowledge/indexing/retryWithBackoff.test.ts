import { AppError } from '../../core';
import { retryWithBackoff } from './retryWithBackoff';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

/** Returns the second at which each attempt started, when the first `failureCount` throw `error`. */
async function listAttemptSeconds(error: AppError, failureCount: number, offlineAttemptCount = 0) {
  const attemptSeconds: number[] = [];
  async function sendRequest() {
    if (attemptSeconds.push(Date.now() / 1000) <= failureCount) throw error;
  }
  const result = retryWithBackoff(sendRequest, {
    networkStatus: { isOffline: async () => attemptSeconds.length <= offlineAttemptCount },
    signal: new AbortController().signal,
    onRetry: () => {},
  });
  await Promise.allSettled([result, jest.runAllTimersAsync()]);
  return attemptSeconds;
}

test('doubles the delay up to a minute, then gives up', async () => {
  expect(await listAttemptSeconds(new AppError('rate_limited', ''), 99)).toEqual([
    0, 1, 3, 7, 15, 31, 63, 123,
  ]);
});

test('waits as long as the provider asks', async () => {
  const error = new AppError('rate_limited_with_delay', '', { retryAfterSeconds: 20 });

  expect(await listAttemptSeconds(error, 1)).toEqual([0, 20]);
});

test('does not give up while the phone is offline', async () => {
  expect(await listAttemptSeconds(new AppError('connection_lost', ''), 20, 20)).toHaveLength(21);
});

test('has all its retries left after a long outage', async () => {
  expect(await listAttemptSeconds(new AppError('connection_lost', ''), 99, 20)).toHaveLength(28);
});

test('does not repeat a request whose key was rejected', async () => {
  expect(await listAttemptSeconds(new AppError('key_rejected', ''), 1)).toEqual([0]);
});
