import type { ViewProps } from 'react-native';
import Animated, { FadeIn, ReduceMotion, useReducedMotion } from 'react-native-reanimated';

import { useTheme } from '../../theme';

export function FadeInView(props: ViewProps) {
  const { motion } = useTheme();
  const duration = useReducedMotion() ? motion.durationShort : motion.durationMedium;
  return (
    <Animated.View
      entering={FadeIn.duration(duration).reduceMotion(ReduceMotion.Never)}
      {...props}
    />
  );
}
