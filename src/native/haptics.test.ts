import { nativeModules } from '../../test/native/mocks';
import { haptics } from './haptics';

test('plays a light impact that respects the system setting', () => {
  haptics.playFeedback('impact');

  expect(nativeModules.RNHapticFeedback.trigger).toHaveBeenCalledWith('impactLight', {
    enableVibrateFallback: false,
    ignoreAndroidSystemSettings: false,
  });
});
