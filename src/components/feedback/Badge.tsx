import { View } from 'react-native';

import { createStyles, tones, useTheme, type Tone } from '../../theme';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconComponent;
  numberOfLines?: number;
}

export function Badge({ label, tone = 'neutral', icon, numberOfLines = 1 }: BadgeProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  const { foreground, container } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[container] }]}>
      {icon && <Icon icon={icon} size={12} color={foreground} />}
      <Text
        variant="caption"
        font="semiBold"
        color={foreground}
        numberOfLines={numberOfLines}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  badge: {
    minHeight: 22,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.space4,
    paddingHorizontal: spacing.space8,
    borderRadius: radius.sheet,
  },
  label: { flexShrink: 1 },
}));
