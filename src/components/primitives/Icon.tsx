import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { View } from 'react-native';

import { useTheme, type ColorName } from '../../theme';

/** The default export of `lucide-react-native/icons/<name>`. */
export type IconComponent = LucideIcon;

interface IconProps {
  icon: IconComponent;
  /** 22 in bars, 20 in rows, 18 in actions, 16 and below inline. */
  size?: number;
  color?: ColorName;
  filled?: boolean;
  /** The accessible name. Without one, the icon is decorative. */
  label?: string;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'textSecondary',
  filled,
  label,
}: IconProps) {
  const { colors } = useTheme();
  return (
    <View accessible={!!label} role={label ? 'img' : undefined} aria-label={label}>
      <Glyph
        size={size}
        color={colors[color]}
        fill={filled ? colors[color] : 'none'}
        strokeWidth={size > 16 ? 1.75 : 2}
      />
    </View>
  );
});
