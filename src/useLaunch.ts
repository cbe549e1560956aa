import { useCallback, useEffect, useState } from 'react';

import { toErrorInfo, type ErrorInfo } from './core';
import type { Platform } from './platform';
import { createServices, type Services } from './services';
import { createStore, type AppStore } from './state/store';

export interface RunningApp {
  services: Services;
  store: AppStore;
  isFirstRun: boolean;
}

type LaunchState = { app?: RunningApp; error?: ErrorInfo };

// Android mounts the root again when it recreates the activity. The database is still open then.
const launches = new WeakMap<Platform, Promise<LaunchState>>();

/** Opens the app's data. `relaunch` opens it again, after a failure or after it has been closed. */
export function useLaunch(platform: Platform) {
  const [state, setState] = useState<LaunchState>({});

  const startLaunch = useCallback(() => {
    const pendingLaunch = launches.get(platform) ?? launchApp(platform);
    launches.set(platform, pendingLaunch);
    void pendingLaunch.then(setState);
  }, [platform]);
  useEffect(startLaunch, [startLaunch]);

  const relaunch = useCallback(() => {
    launches.delete(platform);
    setState({});
    startLaunch();
  }, [platform, startLaunch]);

  return { ...state, relaunch };
}

async function launchApp(platform: Platform): Promise<LaunchState> {
  try {
    const services = await createServices(platform);
    const hasData = await services.database.selectValue<number>(
      'SELECT EXISTS (SELECT 1 FROM providers) OR EXISTS (SELECT 1 FROM chats)'
    );
    return { app: { services, store: createStore(services), isFirstRun: !hasData } };
  } catch (error) {
    return { error: toErrorInfo(error) };
  }
}
