import { useEffect, useState } from 'react';

const LOCK_DURATION_MS = 400;

/** Keeps the second half of a double tap from a control that the first half put under the finger. */
export function usePressLock() {
  const [isLocked, setIsLocked] = useState(false);
  useEffect(() => {
    if (!isLocked) return;
    const timer = setTimeout(() => setIsLocked(false), LOCK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isLocked]);
  return { isLocked, lockPresses: () => setIsLocked(true) };
}

export type PressLock = ReturnType<typeof usePressLock>;
