import { useCallback, useEffect, useRef } from 'react';

/** Provides the signal of one task at a time. Unmounting cancels the task. */
export function useCancellation() {
  const controllerRef = useRef<AbortController>(null);
  const cancelTask = useCallback(() => controllerRef.current?.abort(), []);
  useEffect(() => cancelTask, [cancelTask]);

  function createSignal(): AbortSignal {
    controllerRef.current = new AbortController();
    return controllerRef.current.signal;
  }

  return { createSignal, cancelTask };
}
