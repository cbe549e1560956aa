import { View } from 'react-native';

import { Text } from '../../components';
import { createStyles } from '../../theme';

interface PassageCardProps {
  text: string;
  /** A substring of `text`. */
  highlightedText?: string | null;
}

export function PassageCard({ text, highlightedText }: PassageCardProps) {
  const styles = useStyles();
  const highlightStart = highlightedText ? text.indexOf(highlightedText) : text.length;
  return (
    <View style={styles.card}>
      <Text variant="bodyLarge" color="textSecondary" selectable>
        {text.slice(0, highlightStart)}
        {!!highlightedText && (
          <>
            <Text variant="bodyLarge" style={styles.highlight}>
              {highlightedText}
            </Text>
            {text.slice(highlightStart + highlightedText.length)}
          </>
        )}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  card: {
    padding: spacing.rowPadding,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  highlight: { backgroundColor: colors.accentContainer },
}));
