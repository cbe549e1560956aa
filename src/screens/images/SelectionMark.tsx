import Check from 'lucide-react-native/icons/check';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from '../../components';
import { useServices } from '../../state/hooks';
import { createStyles } from '../../theme';

interface SelectionMarkProps {
  label: string;
  isSelected: boolean;
  onToggle: () => void;
}

/** The checkbox in the corner of a tile, and the outline of a selected tile. */
export function SelectionMark({ label, isSelected, onToggle }: SelectionMarkProps) {
  const styles = useStyles();
  const { haptics } = useServices();

  function handlePress() {
    haptics.playFeedback('selection');
    onToggle();
  }

  return (
    <>
      {isSelected && <View style={[StyleSheet.absoluteFill, styles.outline]} />}
      <Pressable
        role="checkbox"
        aria-label={label}
        aria-checked={isSelected}
        onPress={handlePress}
        style={({ pressed }) => [styles.target, pressed && styles.pressed]}
      >
        <View style={[styles.circle, isSelected && styles.selectedCircle]}>
          {isSelected && <Icon icon={Check} size={16} color="onAccent" />}
        </View>
      </Pressable>
    </>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center' } as const;

const useStyles = createStyles(({ colors, isDark, opacity, radius, sizes }) => ({
  outline: {
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.accent,
    pointerEvents: 'none',
  },
  target: {
    ...centered,
    position: 'absolute',
    top: 0,
    right: 0,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
  },
  circle: {
    ...centered,
    width: 24,
    height: 24,
    borderRadius: radius.full,
    borderWidth: 1.5,
    borderColor: isDark ? colors.textPrimary : colors.surface,
    backgroundColor: colors.scrim,
  },
  selectedCircle: { borderColor: colors.accent, backgroundColor: colors.accent },
  pressed: { opacity: opacity.pressed },
}));
