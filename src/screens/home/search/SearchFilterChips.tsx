import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '../../../components';
import { sumBy } from '../../../core';
import type { SearchResults } from '../../../state/searchApi';
import { createStyles } from '../../../theme';

const searchFilters = ['all', 'titles', 'messages'] as const;

export type SearchFilter = (typeof searchFilters)[number];

interface SearchFilterChipsProps {
  results: SearchResults;
  filter: SearchFilter;
  onChange: (filter: SearchFilter) => void;
}

export function SearchFilterChips({ results, filter, onChange }: SearchFilterChipsProps) {
  const { t } = useTranslation('home');
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={t('search.filter')} style={styles.chips}>
      {searchFilters.map(option => {
        const pages = option === 'all' ? [results.titles, results.messages] : [results[option]];
        const resultCount = sumBy(pages, page => page.items.length);
        const suffix = pages.some(page => page.hasMore) ? '+' : '';
        return (
          <Chip
            key={option}
            role="radio"
            label={`${t(`search.${option}`)} ${resultCount}${suffix}`}
            selected={option === filter}
            disabled={resultCount === 0}
            onPress={() => onChange(option)}
          />
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.space8,
    paddingTop: spacing.space4,
    paddingHorizontal: spacing.screenMargin,
  },
}));
