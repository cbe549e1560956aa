import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Search from 'lucide-react-native/icons/search';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip } from '../../../components';
import { CitationMarker } from '../../../components/markdown';
import type { Message } from '../../../core';
import { listWebSources } from './webSources';

interface WebSourceChipsProps {
  message: Message;
  onOpenLink: (url: string) => void;
}

/** The pages that a reply cites, followed by the searches that the provider suggests. */
export function WebSourceChips({ message, onOpenLink }: WebSourceChipsProps) {
  const { t } = useTranslation('chat');
  const sources = listWebSources(message.citations);
  if (sources.length === 0 && message.searchSuggestions.length === 0) return null;
  return (
    <View style={styles.chips}>
      {sources.map(({ citationNumber, siteName, url }) => (
        <Chip
          key={citationNumber}
          label={siteName}
          accessibilityLabel={t('reply.source', { number: citationNumber, name: siteName })}
          leading={<CitationMarker citationNumber={citationNumber} />}
          trailingIcon={ArrowUpRight}
          onPress={() => onOpenLink(url)}
        />
      ))}
      {message.searchSuggestions.map(({ query, url }, index) => (
        <Chip
          key={`suggestion-${index}`}
          label={query}
          accessibilityLabel={t('reply.searchSuggestion', { query })}
          icon={Search}
          onPress={() => onOpenLink(url)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
