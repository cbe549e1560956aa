import { AppError, createCancellationError, throwIfCancelled } from '../../core';

const TIMEOUT_SECONDS = 60;

/**
 * Rejects and aborts `operation` as soon as one of `signals` aborts or the timeout passes. Progress
 * does not extend the timeout.
 */
export function runWithTimeout<Result>(
  signals: readonly AbortSignal[],
  operation: (signal: AbortSignal) => Promise<Result>
): Promise<Result> {
  return new Promise((resolve, reject) => {
    signals.forEach(throwIfCancelled);
    const controller = new AbortController();
    const abortOperation = (error: AppError) => {
      reject(error);
      controller.abort();
    };
    const handleAbort = () => abortOperation(createCancellationError());
    const timer = setTimeout(() => {
      const detail = `the request timed out after ${TIMEOUT_SECONDS} s`;
      abortOperation(new AppError('tool_server_timeout', detail, { seconds: TIMEOUT_SECONDS }));
    }, TIMEOUT_SECONDS * 1000);

    for (const signal of signals) signal.addEventListener('abort', handleAbort);
    operation(controller.signal)
      .finally(() => {
        clearTimeout(timer);
        for (const signal of signals) signal.removeEventListener('abort', handleAbort);
      })
      .then(resolve, reject);
  });
}
