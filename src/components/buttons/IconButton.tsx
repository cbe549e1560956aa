import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';

import { createStyles, type ColorName } from '../../theme';
import { Icon, type IconComponent } from '../primitives/Icon';

const iconColors = { plain: 'textSecondary', tonal: 'accent', filled: 'onAccent' } as const;

interface IconButtonProps {
  icon: IconComponent;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  /** `tonal` is a rounded square and `filled` an accent circle. */
  variant?: keyof typeof iconColors;
  size?: number;
  color?: ColorName;
  iconFilled?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'plain',
  size = variant === 'plain' ? 22 : 18,
  color = iconColors[variant],
  iconFilled,
  disabled,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  const isPlain = variant === 'plain';
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.target, style]}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.surface,
            styles[variant],
            pressed && (isPlain ? styles.neutralFill : styles.pressed),
            disabled && (isPlain ? styles.disabled : styles.neutralFill),
          ]}
        >
          <Icon
            icon={icon}
            size={size}
            color={disabled ? 'textTertiary' : color}
            filled={iconFilled}
          />
        </View>
      )}
    </Pressable>
  );
}

const useStyles = createStyles(({ colors, opacity, radius, sizes }) => ({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  surface: { width: 36, height: 36, alignItems: 'center', justifyContent: 'center' },
  plain: { borderRadius: radius.full },
  tonal: { borderRadius: radius.control, backgroundColor: colors.accentContainer },
  filled: { borderRadius: radius.full, backgroundColor: colors.accent },
  neutralFill: { backgroundColor: colors.surfaceVariant },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
}));
