import { View } from 'react-native';

import { SkeletonBlock } from '../../../components';
import { createStyles } from '../../../theme';

const lineWidths = ['35%', '100%', '92%', '60%'] as const;

/** A placeholder in the shape of a user message and its reply. */
export function MessageSkeleton() {
  const styles = useStyles();
  return (
    <View style={styles.container}>
      <SkeletonBlock style={styles.bubble} />
      {lineWidths.map(width => (
        <SkeletonBlock key={width} style={[styles.line, { width }]} />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  container: { gap: spacing.space12 },
  bubble: {
    width: '60%',
    height: 44,
    alignSelf: 'flex-end',
    marginVertical: spacing.space12,
    borderRadius: radius.sheet,
  },
  line: { height: 14 },
}));
