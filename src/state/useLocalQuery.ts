import { useCallback, useEffect, useState } from 'react';

/**
 * Loads data that contains secrets into component state, so that it never passes through the store.
 * The result suits `QueryView`. `loadData` must be memoized.
 */
export function useLocalQuery<Data>(loadData: () => Promise<Data>) {
  const [result, setResult] = useState<{ data?: Data; error?: unknown }>({});
  const refetch = useCallback(() => {
    loadData().then(
      data => setResult({ data }),
      (error: unknown) => setResult({ error })
    );
  }, [loadData]);
  useEffect(refetch, [refetch]);
  return { ...result, refetch };
}
