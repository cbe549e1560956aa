import { sleep, toErrorInfo, type ErrorCode, type ErrorInfo } from '../../core';
import type { NetworkStatus } from '../../platform';

const MAX_RETRY_COUNT = 7;
const MAX_DELAY_SECONDS = 60;

const transientErrorCodes: readonly ErrorCode[] = [
  'rate_limited',
  'rate_limited_with_delay',
  'provider_overloaded',
  'connection_lost',
  'host_unreachable',
  'private_host_unreachable',
];

interface RetryOptions {
  networkStatus: Pick<NetworkStatus, 'isOffline'>;
  signal: AbortSignal;
  /** Called before each wait. */
  onRetry: (cause: ErrorInfo) => void;
}

/**
 * Repeats `request` after a transient failure, with the provider's delay or a doubling one.
 * Retries while the phone is offline do not count, so that the work resumes when the outage ends.
 */
export async function retryWithBackoff<Result>(
  request: () => Promise<Result>,
  { networkStatus, signal, onRetry }: RetryOptions
): Promise<Result> {
  let onlineRetryCount = 0;
  for (let retryCount = 0; ; retryCount++) {
    try {
      return await request();
    } catch (error) {
      const cause = toErrorInfo(error);
      if (!transientErrorCodes.includes(cause.code)) throw error;
      if (!(await networkStatus.isOffline())) onlineRetryCount++;
      if (onlineRetryCount > MAX_RETRY_COUNT) throw error;
      onRetry(cause);
      const delaySeconds =
        cause.values?.retryAfterSeconds ?? Math.min(2 ** retryCount, MAX_DELAY_SECONDS);
      await sleep(Number(delaySeconds) * 1000, signal);
    }
  }
}
