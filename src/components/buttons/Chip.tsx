import type { ReactNode } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles } from '../../theme';
import { useHaptics } from '../primitives/haptics';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';

interface ChipProps {
  label: string;
  onPress: () => void;
  /** Makes the chip a toggle. */
  selected?: boolean;
  /** Defaults to `checkbox` for a toggle and to `button` otherwise. */
  role?: 'button' | 'checkbox' | 'radio';
  icon?: IconComponent;
  leading?: ReactNode;
  trailingIcon?: IconComponent;
  /** Hides `label`, which remains the accessible name. */
  iconOnly?: boolean;
  /** 40 high instead of 32. */
  large?: boolean;
  disabled?: boolean;
  /** Looks disabled but accepts a press, so that the caller can explain why. */
  dimmed?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Chip({
  label,
  onPress,
  selected,
  role = selected === undefined ? 'button' : 'checkbox',
  icon,
  leading,
  trailingIcon,
  iconOnly,
  large,
  disabled,
  dimmed = disabled,
  accessibilityLabel = label,
  style,
}: ChipProps) {
  const styles = useStyles();
  const haptics = useHaptics();
  const enabledColor = selected ? 'accent' : 'textSecondary';
  const color = dimmed ? 'textTertiary' : enabledColor;
  const isToggle = role !== 'button';

  function handlePress() {
    if (isToggle) haptics.playFeedback('selection');
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={isToggle ? selected : undefined}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, pressed && styles.pressed, style]}
    >
      <View
        style={[
          styles.surface,
          large && styles.large,
          selected && styles.selected,
          dimmed && styles.dimmed,
        ]}
      >
        {leading}
        {icon && <Icon icon={icon} size={16} color={color} />}
        {!iconOnly && (
          <Text
            variant="footnote"
            font="medium"
            color={color}
            numberOfLines={1}
            style={styles.label}
          >
            {label}
          </Text>
        )}
        {trailingIcon && <Icon icon={trailingIcon} size={14} color={color} />}
      </View>
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, opacity, radius, sizes, spacing }) => ({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: 2,
  },
  pressed: { opacity: opacity.pressed },
  surface: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 5,
    paddingHorizontal: spacing.space8,
    paddingVertical: spacing.space4,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.border,
  },
  large: { minHeight: 40 },
  selected: { backgroundColor: colors.accentContainer, borderColor: colors.accentContainer },
  dimmed: { backgroundColor: colors.surfaceVariant, borderColor: colors.surfaceVariant },
  label: { flexShrink: 1 },
}));
