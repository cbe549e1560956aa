import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListGroup, ListItem, Text } from '../../components';
import type { DocumentCitation } from '../../core';
import { createStyles } from '../../theme';
import { ScoreBadge } from './ScoreBadge';

export interface CitationListProps {
  citations: readonly DocumentCitation[];
  /** Receives an index into `citations`. */
  onOpenSource: (index: number) => void;
}

/** Retrieved passages with their document, page and score. */
export function PassageList({ citations, onOpenSource }: CitationListProps) {
  const { t } = useTranslation('knowledge');
  const styles = useStyles();
  return (
    <ListGroup>
      {citations.map(({ documentName, pageNumber, similarity, text }, index) => (
        <ListItem
          key={index}
          title={documentName}
          caption={pageNumber === null ? undefined : t('shortPage', { pageNumber })}
          onPress={() => onOpenSource(index)}
        >
          <Text variant="footnote" color="textSecondary" numberOfLines={3}>
            {text.replace(/\s+/g, ' ')}
          </Text>
          {similarity !== null && (
            <View style={styles.score}>
              <ScoreBadge similarity={similarity} />
            </View>
          )}
        </ListItem>
      ))}
    </ListGroup>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  score: { flexDirection: 'row', marginTop: spacing.space4 },
}));
