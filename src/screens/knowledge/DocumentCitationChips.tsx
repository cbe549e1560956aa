import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../components';
import { CitationMarker } from '../../components/markdown';
import { joinCaption } from '../../text';
import { createStyles } from '../../theme';
import type { CitationListProps } from './PassageList';

export function DocumentCitationChips({ citations, onOpenSource }: CitationListProps) {
  const { t } = useTranslation('knowledge');
  const styles = useStyles();
  if (citations.length === 0) return null;
  return (
    <View style={styles.chips}>
      {citations.map(({ documentName, pageNumber }, index) => {
        const name = joinCaption([
          documentName,
          pageNumber !== null && t('shortPage', { pageNumber }),
        ]);
        return (
          <Chip
            key={index}
            label={name}
            accessibilityLabel={t('source.label', { number: index + 1, name })}
            leading={<CitationMarker citationNumber={index + 1} />}
            onPress={() => onOpenSource(index)}
          />
        );
      })}
    </View>
  );
}

const useStyles = createStyles(() => ({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
}));
