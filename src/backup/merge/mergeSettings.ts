import type { SettingsStore } from '../../settings';
import { portableSettingsSchema, type Manifest } from '../archive/format';

/**
 * Settings have no `updatedAt`, so only those that still have their default take the imported
 * value. Returns the number of changed settings.
 */
export async function mergeSettings(
  store: SettingsStore,
  importedSettings: Manifest['settings']
): Promise<number> {
  const defaults = portableSettingsSchema.parse({});
  const localSettings = store.getSettings();
  const changedNames = portableSettingsSchema
    .keyof()
    .options.filter(
      name => localSettings[name] === defaults[name] && importedSettings[name] !== defaults[name]
    );
  await store.updateSettings(
    Object.fromEntries(changedNames.map(name => [name, importedSettings[name]]))
  );
  return changedNames.length;
}
