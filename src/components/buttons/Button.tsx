import { Children, type ReactNode } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';

import {
  createStyles,
  tones,
  useIsLargeText,
  useIsNarrowWindow,
  useTheme,
  type ColorName,
  type Theme,
  type Tone,
} from '../../theme';
import { Spinner } from '../feedback/progress';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';

type ButtonVariant = 'filled' | 'tonal' | 'outlined' | 'text' | 'destructive';

/** A button that another component draws. */
export interface Action {
  label: string;
  icon?: IconComponent;
  onPress: () => void;
}

export interface ButtonProps extends Action {
  variant?: ButtonVariant;
  /** Defaults to `neutral` for an outlined button and to `accent` for the others. */
  tone?: Tone;
  compact?: boolean;
  disabled?: boolean;
  /** Shows a spinner in place of the icon and ignores presses. */
  loading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  icon,
  onPress,
  variant = 'filled',
  tone = variant === 'outlined' ? 'neutral' : 'accent',
  compact,
  disabled,
  loading,
  accessibilityLabel = label,
  style,
}: ButtonProps) {
  const theme = useTheme();
  const styles = useStyles();
  const { labelColor, ...surfaceColors } = disabled
    ? getDisabledColors(theme, variant)
    : getEnabledColors(theme, variant, tone);
  const iconSize = compact ? 16 : 18;

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      style={({ pressed }) => [
        styles.target,
        compact && styles.compactTarget,
        pressed && styles.pressed,
        style,
      ]}
    >
      <View style={[styles.surface, compact ? styles.compact : styles.regular, surfaceColors]}>
        {loading ? (
          <Spinner size={iconSize} color={labelColor} />
        ) : (
          icon && <Icon icon={icon} size={iconSize} color={labelColor} />
        )}
        <Text
          variant={compact ? 'bodySmall' : 'body'}
          font="semiBold"
          color={labelColor}
          align="center"
          style={styles.label}
        >
          {label}
        </Text>
      </View>
    </Pressable>
  );
}

/**
 * Lays buttons out side by side at equal widths, or stacked when the text is large. In a narrow
 * window the labels set the widths, and the buttons stack only if they do not fit.
 */
export function ButtonPair({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const itemStyle = useIsNarrowWindow() ? styles.labelWidthItem : styles.equalWidthItem;
  if (useIsLargeText()) return <View style={styles.stack}>{children}</View>;
  return (
    <View style={styles.pair}>
      {Children.map(children, child => child && <View style={itemStyle}>{child}</View>)}
    </View>
  );
}

interface ButtonColors {
  labelColor: ColorName;
  backgroundColor?: string;
  borderColor?: string;
}

const OUTLINE_ALPHA_HEX = '66';

function getEnabledColors({ colors }: Theme, variant: ButtonVariant, tone: Tone): ButtonColors {
  const { foreground, container } = tones[tone];
  switch (variant) {
    case 'filled':
      return { labelColor: 'onAccent', backgroundColor: colors[foreground] };
    case 'destructive':
      return { labelColor: 'onAccent', backgroundColor: colors.error };
    case 'tonal':
      return { labelColor: foreground, backgroundColor: colors[container] };
    case 'text':
      return { labelColor: foreground };
    case 'outlined':
      return tone === 'neutral'
        ? { labelColor: 'textPrimary', borderColor: colors.borderStrong }
        : { labelColor: foreground, borderColor: colors[foreground] + OUTLINE_ALPHA_HEX };
  }
}

function getDisabledColors({ colors }: Theme, variant: ButtonVariant): ButtonColors {
  return {
    labelColor: 'textTertiary',
    backgroundColor: variant === 'text' ? undefined : colors.surfaceVariant,
  };
}

const useStyles = createStyles(({ opacity, radius, sizes, spacing }) => ({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  // Keeps wrapped rows apart when large text makes the surface taller than the touch target.
  compactTarget: { paddingVertical: spacing.space4 },
  pressed: { opacity: opacity.pressed },
  surface: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.space12,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  regular: { minHeight: sizes.button, gap: spacing.space8, paddingVertical: spacing.space8 },
  compact: { minHeight: 36, gap: 6, paddingVertical: spacing.space4 },
  label: { flexShrink: 1 },
  stack: { gap: spacing.space8 },
  pair: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.space8 },
  equalWidthItem: { flex: 1 },
  labelWidthItem: { flexGrow: 1, flexShrink: 1 },
}));
