import { BackHandler, Dimensions, Linking } from 'react-native';

import { getDeviceState, subscribeToDeviceState, updateDeviceState } from './deviceState';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Supplies the parts of React Native's own API that react-native-web leaves out. */
export function installReactNativeApis(): void {
  // Acts as a user who grants the permission in the system settings.
  Linking.openSettings = () => Promise.resolve(updateDeviceState({ isPermissionDenied: false }));
  installBackButton();
  installFontScale();
}

/** The Escape key is Android's Back button. */
function installBackButton(): void {
  const listeners = new Set<BackListener>();
  BackHandler.addEventListener = (_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  addEventListener('keyup', ({ key, timeStamp }) => {
    if (key !== 'Escape') return;
    for (const listener of [...listeners].reverse()) {
      if (listener({ type: 'hardwareBackPress', timeStamp })) break;
    }
  });
}

/** react-native-web reports a font scale of 1, and measures again only on a resize event. */
function installFontScale(): void {
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = getDeviceState().fontScale;
  });
  subscribeToDeviceState(() => visualViewport?.dispatchEvent(new Event('resize')));
}
