import { View } from 'react-native';

import { Text } from '../../components';
import { createStyles } from '../../theme';

export function PromptHeading({ prompt, caption }: { prompt?: string; caption?: string }) {
  const styles = useStyles();
  return (
    <View style={styles.heading}>
      <Text font="medium" numberOfLines={2}>
        {prompt}
      </Text>
      {!!caption && (
        <Text variant="caption" color="textTertiary">
          {caption}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  heading: { gap: 2, paddingBottom: spacing.space4 },
}));
