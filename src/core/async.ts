import { AppError } from './appError';

export function createCancellationError(): AppError {
  return new AppError('cancelled', 'signal was aborted');
}

export function throwIfCancelled(signal: AbortSignal | undefined): void {
  if (signal?.aborted) throw createCancellationError();
}

/** Like `new Promise(executor)`, but rejects with `cancelled` as soon as `signal` aborts. */
export function createCancellablePromise<Result>(
  signal: AbortSignal,
  executor: (resolve: (result: Result) => void, reject: (error: unknown) => void) => void
): Promise<Result> {
  return new Promise((resolve, reject) => {
    throwIfCancelled(signal);
    signal.addEventListener('abort', () => reject(createCancellationError()));
    executor(resolve, reject);
  });
}

/** Resolves after `durationMs`, or rejects with `cancelled` as soon as `signal` aborts. */
export function sleep(durationMs: number, signal?: AbortSignal): Promise<void> {
  return new Promise((resolve, reject) => {
    throwIfCancelled(signal);
    const handleAbort = () => {
      clearTimeout(timer);
      reject(createCancellationError());
    };
    const timer = setTimeout(() => {
      signal?.removeEventListener('abort', handleAbort);
      resolve();
    }, durationMs);
    signal?.addEventListener('abort', handleAbort);
  });
}

/** Lets pending input and rendering run between two steps of long work. */
export function yieldToEventLoop(signal?: AbortSignal): Promise<void> {
  return sleep(0, signal);
}
