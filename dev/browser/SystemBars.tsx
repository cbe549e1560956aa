import BatteryFull from 'lucide-react-native/icons/battery-full';
import Plane from 'lucide-react-native/icons/plane';
import Wifi from 'lucide-react-native/icons/wifi';

import { phoneInsets } from '../phoneMetrics';

// A page cannot set `env(safe-area-inset-*)`, so this pads the element that measures those values.
const safeAreaRule = `[style*='safe-area-inset-top'] {
  padding-block: ${phoneInsets.top}px ${phoneInsets.bottom}px !important;
}`;

/** Draws a phone's status bar and home indicator over the app, and gives the app their insets. */
export function SystemBars({ isOffline }: { isOffline: boolean }) {
  const NetworkIcon = isOffline ? Plane : Wifi;
  return (
    <div aria-hidden>
      <style>{safeAreaRule}</style>
      <div className="status-bar">
        <time>9:41</time>
        <NetworkIcon size={18} strokeWidth={2.25} />
        <BatteryFull size={24} strokeWidth={1.75} />
      </div>
      <div className="home-indicator" />
    </div>
  );
}
