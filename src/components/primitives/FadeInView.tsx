import { useEffect } from 'react';
import type { ViewProps } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useTheme } from '../../theme';

export function FadeInView({ style, ...viewProps }: ViewProps) {
  const { motion } = useTheme();
  const duration = useReducedMotion() ? motion.durationShort : motion.durationMedium;
  const opacity = useSharedValue(0);
  const fadeStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withTiming(1, { duration, reduceMotion: ReduceMotion.Never }));
  }, [opacity, duration]);
  return <Animated.View style={[style, fadeStyle]} {...viewProps} />;
}
