import { useEffect, useState } from 'react';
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

/** Placeholder list rows. They appear after 200 ms, so that a fast read shows no flash. */
export function Skeleton({ rowCount = 3 }: { rowCount?: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), APPEARANCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isVisible) return null;

  return (
    <View accessible role="progressbar" aria-label={t('loading')}>
      <ListGroup>
        {Array.from({ length: rowCount }, (_, index) => (
          <View key={index} style={styles.row}>
            <SkeletonBlock style={styles.tile} />
            <View style={styles.lines}>
              <SkeletonBlock style={styles.title} />
              <SkeletonBlock style={styles.subtitle} />
            </View>
          </View>
        ))}
      </ListGroup>
    </View>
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
