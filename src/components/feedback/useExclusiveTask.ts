import { useRef } from 'react';

import { useSnackbar } from './Snackbar';

/**
 * Returns a function that runs a task and shows its failure. It ignores calls while a task is
 * pending, so that a double tap cannot store the same item twice.
 */
export function useExclusiveTask() {
  const { showError } = useSnackbar();
  const isPending = useRef(false);

  return function runExclusiveTask(task: () => Promise<unknown>): void {
    if (isPending.current) return;
    isPending.current = true;
    task()
      .catch(showError)
      .finally(() => (isPending.current = false));
  };
}
