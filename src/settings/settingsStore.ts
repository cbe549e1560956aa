import { createEmitter, isJsonObject, tryParseJson, type Unsubscribe } from '../core';
import type { SettingsStorage } from '../platform';
import { appSettingsSchema, type AppSettings } from './appSettings';

const STORAGE_KEY = 'settings';

export interface SettingsStore {
  getSettings: () => AppSettings;
  /** Applies `changes` once they are stored. */
  updateSettings: (changes: Partial<AppSettings>) => Promise<void>;
  subscribe: (listener: (settings: AppSettings) => void) => Unsubscribe;
}

export async function loadSettingsStore(storage: SettingsStorage): Promise<SettingsStore> {
  const storedValue = tryParseJson((await storage.getItem(STORAGE_KEY)) ?? '{}');
  let settings = appSettingsSchema.parse(isJsonObject(storedValue) ? storedValue : {});
  let lastUpdate: Promise<unknown> = Promise.resolve();
  const { emit, subscribe } = createEmitter<AppSettings>();

  async function applyChanges(changes: Partial<AppSettings>) {
    const nextSettings = { ...settings, ...changes };
    await storage.setItem(STORAGE_KEY, JSON.stringify(nextSettings));
    settings = nextSettings;
    emit(settings);
  }

  return {
    getSettings: () => settings,
    subscribe,
    updateSettings(changes) {
      // Updates run in order, so that a second one cannot overwrite the first with stale values.
      const update = Promise.allSettled([lastUpdate]).then(() => applyChanges(changes));
      lastUpdate = update;
      return update;
    },
  };
}
