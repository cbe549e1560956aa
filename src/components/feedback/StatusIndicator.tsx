import { View } from 'react-native';

import type { ConnectionStatus } from '../../core';
import { createStyles } from '../../theme';
import { Text } from '../primitives/Text';
import { Spinner } from './progress';

interface StatusIndicatorProps {
  status: ConnectionStatus | 'pending';
  label: string;
}

export function StatusIndicator({ status, label }: StatusIndicatorProps) {
  const styles = useStyles();
  return (
    <View style={styles.indicator}>
      {status === 'pending' ? <Spinner size={12} /> : <View style={[styles.dot, styles[status]]} />}
      <Text
        variant="footnote"
        color={status === 'error' ? 'error' : 'textSecondary'}
        numberOfLines={2}
        style={styles.label}
      >
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  indicator: { flexShrink: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radius.full },
  ok: { backgroundColor: colors.success },
  error: { backgroundColor: colors.error },
  untested: { borderWidth: 1, borderColor: colors.outline },
  label: { flexShrink: 1 },
}));
