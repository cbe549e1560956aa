export interface Throttle {
  /** Runs the action now if `intervalMs` has passed since its last run, and otherwise when it has. */
  schedule: () => void;
  /** Runs a scheduled action now. */
  flush: () => void;
  cancel: () => void;
}

/** `schedule` checks the clock itself, because Android suspends timers in the background. */
export function createThrottle(intervalMs: number, action: () => void): Throttle {
  let lastRunAt = -Infinity;
  let timer: ReturnType<typeof setTimeout> | null = null;

  function cancel() {
    if (timer !== null) clearTimeout(timer);
    timer = null;
  }

  function runAction() {
    cancel();
    lastRunAt = Date.now();
    action();
  }

  return {
    cancel,
    schedule() {
      const remainingMs = lastRunAt + intervalMs - Date.now();
      if (remainingMs <= 0) runAction();
      else timer ??= setTimeout(runAction, remainingMs);
    },
    flush() {
      if (timer !== null) runAction();
    },
  };
}
