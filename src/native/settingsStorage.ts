// The default store excludes itself from iCloud backups, which named stores do not promise.
import AsyncStorage from '@react-native-async-storage/async-storage';

import type { SettingsStorage } from '../platform';

export const settingsStorage: SettingsStorage = {
  getItem: key => AsyncStorage.getItem(key),
  setItem: (key, value) => AsyncStorage.setItem(key, value),
  clear: () => AsyncStorage.clear(),
};
