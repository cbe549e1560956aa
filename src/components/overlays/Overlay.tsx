import { NavigationContext } from '@react-navigation/native';
import {
  createContext,
  useCallback,
  useContext,
  useEffect,
  useEffectEvent,
  useId,
  useLayoutEffect,
  useMemo,
  useState,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';

interface OverlayStack {
  topOverlayId: string | undefined;
  /** Returns a function that removes the overlay from the stack. */
  pushOverlay: (overlayId: string) => () => void;
}

const OverlayStackContext = createContext<OverlayStack | null>(null);

export const IsInOverlayContext = createContext(false);

/**
 * Hosts sheets and dialogs as views above `children`. They are not React Native `Modal`s, because
 * iOS refuses to present a modal, a picker or a share sheet while a sibling modal is closing.
 * Their content sees only the contexts above this provider, and its screen's `navigation`.
 */
export function OverlayProvider({ children }: { children: ReactNode }) {
  const [overlayIds, setOverlayIds] = useState<string[]>([]);
  const pushOverlay = useCallback((overlayId: string) => {
    setOverlayIds(ids => [...ids, overlayId]);
    return () => setOverlayIds(ids => ids.filter(id => id !== overlayId));
  }, []);
  const topOverlayId = overlayIds.at(-1);
  const stack = useMemo(() => ({ topOverlayId, pushOverlay }), [topOverlayId, pushOverlay]);

  return (
    <OverlayStackContext value={stack}>
      <Portal.Host>
        <View aria-hidden={topOverlayId !== undefined} collapsable={false} style={styles.layer}>
          {children}
        </View>
      </Portal.Host>
    </OverlayStackContext>
  );
}

export interface OverlayProps {
  visible: boolean;
  /** The user asked to close the overlay. It stays open until `visible` is false. */
  onClose: () => void;
}

/** Only the overlay that was opened last receives touches, Back and screen reader focus. */
export function Overlay({ visible, onClose, children }: OverlayProps & { children: ReactNode }) {
  const stack = useContext(OverlayStackContext);
  if (!stack) throw new Error('Overlay was rendered outside OverlayProvider');
  const { topOverlayId, pushOverlay } = stack;
  const navigation = useContext(NavigationContext);
  const overlayId = useId();
  const isOnTop = topOverlayId === overlayId;

  useLayoutEffect(() => {
    if (!visible) return;
    Keyboard.dismiss();
    return pushOverlay(overlayId);
  }, [visible, overlayId, pushOverlay]);

  const handleBackPress = useEffectEvent(() => {
    onClose();
    return true;
  });
  useEffect(() => {
    if (!isOnTop) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBackPress());
    return () => subscription.remove();
  }, [isOnTop]);

  return (
    <Portal>
      <NavigationContext value={navigation}>
        <IsInOverlayContext value>
          <View
            aria-hidden={!isOnTop}
            collapsable={false}
            onAccessibilityEscape={onClose}
            style={[styles.layer, !isOnTop && styles.inactive]}
          >
            {children}
          </View>
        </IsInOverlayContext>
      </NavigationContext>
    </Portal>
  );
}

const styles = StyleSheet.create({
  layer: { flex: 1 },
  inactive: { pointerEvents: 'none' },
});
