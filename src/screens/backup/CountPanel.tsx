import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { ContentCounts } from '../../backup';
import { ListGroup, Text } from '../../components';
import { useFormatters } from '../../i18n';
import { createStyles, useIsLargeText } from '../../theme';

const contentTypes = ['chats', 'documents', 'characters', 'images'] as const;

export function CountPanel({ counts }: { counts: ContentCounts }) {
  const { t } = useTranslation('backup');
  const { formatNumber } = useFormatters();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  return (
    <ListGroup>
      <View style={styles.cells}>
        {contentTypes.map(type => (
          <View key={type} accessible style={[styles.cell, isLargeText && styles.wideCell]}>
            <Text variant="headline" tabular>
              {formatNumber(counts[type])}
            </Text>
            <Text variant="caption" color="textTertiary">
              {t(`contents.${type}`, { count: counts[type] })}
            </Text>
          </View>
        ))}
      </View>
    </ListGroup>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  cells: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.space4 },
  cell: { flexGrow: 1, alignItems: 'center', paddingVertical: spacing.space8 },
  wideCell: { width: '50%' },
}));
