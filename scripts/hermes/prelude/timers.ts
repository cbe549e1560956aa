// The VM's own `setTimeout` ignores its delay, so a timer polls the task queue until it is due.
const activeTimerIds = new Set<number>();
let lastTimerId = 0;

function startTimer(callback: () => void, delayMs: number, isRepeating: boolean): number {
  const timerId = ++lastTimerId;
  let dueTime = Date.now() + delayMs;
  activeTimerIds.add(timerId);
  setImmediate(function pollTimer() {
    if (!activeTimerIds.has(timerId)) return;
    setImmediate(pollTimer);
    if (Date.now() < dueTime) return;
    dueTime = Date.now() + delayMs;
    if (!isRepeating) activeTimerIds.delete(timerId);
    callback();
  });
  return timerId;
}

function clearTimer(timerId: number): void {
  activeTimerIds.delete(timerId);
}

Object.assign(globalThis, {
  setTimeout: (callback: () => void, delayMs = 0) => startTimer(callback, delayMs, false),
  setInterval: (callback: () => void, delayMs = 0) => startTimer(callback, delayMs, true),
  clearTimeout: clearTimer,
  clearInterval: clearTimer,
});

export {};
