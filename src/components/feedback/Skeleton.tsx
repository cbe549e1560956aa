import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createStyles } from '../../theme';
import { ListGroup } from '../lists/ListGroup';

const APPEARANCE_DELAY_MS = 200;
const PULSE_DURATION_MS = 900;
const ROW_COUNT = 3;

/** A pulsing placeholder. Reanimated keeps it static when the user prefers reduced motion. */
export function SkeletonBlock({ style }: { style: StyleProp<ViewStyle> }) {
  const styles = useStyles();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  return <Animated.View style={[styles.block, style, pulseStyle]} />;
}

/** Shows `children`, or placeholder list rows, after 200 ms, so that a fast read shows no flash. */
export function Skeleton({ children = <SkeletonRows /> }: { children?: ReactNode }) {
  const { t } = useTranslation();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isVisible) return null;

  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      {children}
    </View>
  );
}

function SkeletonRows() {
  const styles = useStyles();
  return (
    <ListGroup>
      {Array.from({ length: ROW_COUNT }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock style={styles.tile} />
          <View style={styles.lines}>
            <SkeletonBlock style={styles.title} />
            <SkeletonBlock style={styles.subtitle} />
          </View>
        </View>
      ))}
    </ListGroup>
  );
}

const useStyles = createStyles(({ colors, radius, sizes, spacing }) => ({
  block: { borderRadius: radius.small, backgroundColor: colors.surfaceVariant },
  row: {
    height: sizes.twoLineRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.space12,
    paddingHorizontal: spacing.rowPadding,
  },
  tile: { width: 36, height: 36, borderRadius: radius.control },
  lines: { flex: 1, gap: spacing.space8 },
  title: { width: '45%', height: 12 },
  subtitle: { width: '75%', height: 10 },
}));
