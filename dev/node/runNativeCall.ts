import { setImmediate } from 'node:timers/promises';

/**
 * Runs `operation` as a native module would: in a later turn of the event loop. Once `killSignal`
 * aborts, no operation starts and no call settles, so the caller stops as a killed process does.
 */
export async function runNativeCall<Result>(
  killSignal: AbortSignal,
  operation: () => Result | Promise<Result>
): Promise<Result> {
  await setImmediate();
  await suspendIfAborted(killSignal);
  try {
    return await operation();
  } finally {
    await suspendIfAborted(killSignal);
  }
}

function suspendIfAborted(signal: AbortSignal): Promise<void> {
  return new Promise(resolve => {
    if (!signal.aborted) resolve();
  });
}
