import { useCallback, useEffect, useRef, useState } from 'react';

import type { LazyModule } from '../../markdown';

/** Loads `lazyModule`, and returns `undefined` until it has loaded. */
export function useLazyModule<Module>(lazyModule: LazyModule<Module>): Module | undefined {
  const [loadedModule, setLoadedModule] = useState(lazyModule.getLoaded);
  useEffect(() => {
    if (!loadedModule) void lazyModule.load().then(setLoadedModule);
  }, [lazyModule, loadedModule]);
  return loadedModule;
}

/** Returns a function with a constant identity that calls the latest `handler`, if there is one. */
export function useStableHandler<Value>(handler: ((value: Value) => void) | undefined) {
  const handlerRef = useRef(handler);
  useEffect(() => {
    handlerRef.current = handler;
  });
  const stableHandler = useCallback((value: Value) => handlerRef.current?.(value), []);
  return handler && stableHandler;
}
