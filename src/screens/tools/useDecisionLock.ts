import { useEffect, useState } from 'react';

const LOCK_DURATION_MS = 400;

/**
 * After a decision, the next approval card moves under the finger. Locking the cards briefly keeps
 * the second half of a double tap from approving a call that the user has not seen.
 */
export function useDecisionLock() {
  const [isLocked, setIsLocked] = useState(false);
  useEffect(() => {
    if (!isLocked) return;
    const timer = setTimeout(() => setIsLocked(false), LOCK_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isLocked]);
  return { isLocked, lockDecisions: () => setIsLocked(true) };
}

/** The approval cards of one round share one lock. */
export type DecisionLock = ReturnType<typeof useDecisionLock>;
