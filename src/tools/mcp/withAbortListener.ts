import { throwIfCancelled } from '../../core';

/** Calls `onAbort` if `signal` aborts while `operation` runs. */
export async function withAbortListener<Result>(
  signal: AbortSignal,
  onAbort: () => void,
  operation: () => Promise<Result>
): Promise<Result> {
  throwIfCancelled(signal);
  signal.addEventListener('abort', onAbort);
  try {
    return await operation();
  } finally {
    signal.removeEventListener('abort', onAbort);
  }
}
