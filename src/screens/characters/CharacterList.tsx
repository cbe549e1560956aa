import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, type FlatListProps } from 'react-native';

import { filterCharacters } from '../../characters';
import {
  EmptyState,
  getRowPosition,
  SearchField,
  SheetFlatList,
  useListContentStyle,
} from '../../components';
import type { CharacterSummary } from '../../core';
import { createStyles } from '../../theme';
import { CharacterRow, type CharacterRowHandlers } from './CharacterRow';

/** In screen heights. The default of 21 would keep about 170 avatars decoded. */
const WINDOW_SIZE = 5;
/** One screen of rows. */
const INITIAL_ROW_COUNT = 7;

interface CharacterListProps extends CharacterRowHandlers {
  characters: readonly CharacterSummary[];
  isInSheet?: boolean;
}

/** A search field above a virtualised list. */
export function CharacterList({ characters, isInSheet, ...rowHandlers }: CharacterListProps) {
  const { t } = useTranslation('characters');
  const styles = useStyles();
  const contentStyle = useListContentStyle();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(
    () => filterCharacters(characters, deferredQuery),
    [characters, deferredQuery]
  );

  const listProps: FlatListProps<CharacterSummary> = {
    data: matches,
    keyExtractor: character => character.id,
    renderItem: ({ item, index }) => (
      <CharacterRow character={item} {...getRowPosition(index, matches.length)} {...rowHandlers} />
    ),
    ListEmptyComponent: (
      <EmptyState
        icon={SearchX}
        title={t('list.noMatchTitle')}
        description={t('list.noMatchDescription')}
      />
    ),
    initialNumToRender: INITIAL_ROW_COUNT,
    windowSize: WINDOW_SIZE,
    keyboardShouldPersistTaps: 'handled',
    keyboardDismissMode: 'on-drag',
    contentContainerStyle: contentStyle,
  };

  return (
    <>
      <SearchField
        placeholder={t('list.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      {isInSheet ? <SheetFlatList {...listProps} /> : <FlatList {...listProps} />}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  search: {
    marginHorizontal: spacing.screenMargin,
    marginTop: spacing.space4,
    marginBottom: spacing.space8,
  },
}));
