import BookOpen from 'lucide-react-native/icons/book-open';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { filterEntries, formatKeys, getEntryTitle, type IndexedEntry } from '../../../characters';
import {
  EmptyState,
  getRowPosition,
  ListGroup,
  ListItem,
  SearchField,
  SectionHeader,
  SheetFlatList,
  Switch,
  useListContentStyle,
} from '../../../components';
import type { Lorebook } from '../../../core';
import { createStyles } from '../../../theme';

interface EntryHandlers {
  onOpenEntry: (indexedEntry: IndexedEntry) => void;
  onChangeEntry: (indexedEntry: IndexedEntry) => void;
}

interface EntryListProps extends EntryHandlers {
  lorebook: Lorebook;
  /** Precedes the entries, except during a search. */
  header: ReactNode;
}

export function EntryList({ lorebook, header, ...handlers }: EntryListProps) {
  const { t } = useTranslation('characters');
  const styles = useStyles();
  const contentStyle = useListContentStyle();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const matches = useMemo(() => filterEntries(lorebook, deferredQuery), [lorebook, deferredQuery]);

  if (lorebook.entries.length === 0) {
    return (
      <EmptyState
        icon={BookOpen}
        title={t('lorebook.emptyTitle')}
        description={t('lorebook.emptyDescription')}
      />
    );
  }

  return (
    <>
      <SearchField
        placeholder={t('lorebook.search')}
        value={query}
        onChangeText={setQuery}
        style={styles.search}
      />
      <SheetFlatList
        data={matches}
        keyExtractor={({ entryIndex }) => String(entryIndex)}
        renderItem={({ item, index }) => (
          <ListGroup {...getRowPosition(index, matches.length)}>
            <EntryRow {...item} {...handlers} />
          </ListGroup>
        )}
        ListHeaderComponent={
          deferredQuery === '' ? (
            <>
              {header}
              <SectionHeader title={t('lorebook.entryCount', { count: matches.length })} />
            </>
          ) : null
        }
        ListEmptyComponent={<EmptyState compact icon={SearchX} title={t('lorebook.noMatch')} />}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        contentContainerStyle={contentStyle}
      />
    </>
  );
}

function EntryRow({ entry, entryIndex, onOpenEntry, onChangeEntry }: IndexedEntry & EntryHandlers) {
  const { t } = useTranslation('characters');
  const title = getEntryTitle(entry) || entry.keys[0] || t('lorebook.untitled');
  return (
    <ListItem
      title={title}
      subtitle={entry.constant ? t('entry.isConstant') : formatKeys(entry.keys)}
      onPress={() => onOpenEntry({ entry, entryIndex })}
      control={
        <Switch
          accessibilityLabel={t('lorebook.enable', { title })}
          value={entry.enabled}
          onValueChange={enabled => onChangeEntry({ entry: { ...entry, enabled }, entryIndex })}
        />
      }
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  search: { marginHorizontal: spacing.screenMargin, marginBottom: spacing.space8 },
}));
