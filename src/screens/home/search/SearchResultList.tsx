import { useIsFocused } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState, QueryStatus, ScreenScrollView } from '../../../components';
import { useSearchChatsQuery } from '../../../state/searchApi';
import { GroupedList } from '../GroupedList';
import { MessageResultRow, TitleResultRow } from './resultRows';
import { SearchFilterChips, type SearchFilter } from './SearchFilterChips';

const PAGE_SIZE = 30;
/** Keeps the first messages on screen when many titles match. */
const TITLE_COUNT_ABOVE_MESSAGES = 4;

export function SearchResultList({ query }: { query: string }) {
  const { t } = useTranslation('home');
  const [selectedFilter, setSelectedFilter] = useState<SearchFilter>('all');
  const [extendedRequest, setExtendedRequest] = useState({ query, limit: PAGE_SIZE });
  const request = extendedRequest.query === query ? extendedRequest : { query, limit: PAGE_SIZE };
  const search = useSearchChatsQuery(request, { skip: !useIsFocused() });
  // The next keystroke interrupts the rendering of these results.
  const results = useDeferredValue(search.data);
  if (!results || search.error) return <QueryStatus query={search} />;

  const { titles, messages } = results;
  if (titles.items.length === 0 && messages.items.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          compact
          icon={SearchX}
          title={t('search.noResults')}
          description={t('search.noResultsHint')}
        />
      </ScreenScrollView>
    );
  }

  const isFilterEmpty = selectedFilter !== 'all' && results[selectedFilter].items.length === 0;
  const filter = isFilterEmpty ? 'all' : selectedFilter;
  const shownMessages = filter === 'titles' ? [] : messages.items;
  const matchingChats = filter === 'messages' ? [] : titles.items;
  const hasMessages = shownMessages.length > 0;
  const shownChats = hasMessages
    ? matchingChats.slice(0, TITLE_COUNT_ABOVE_MESSAGES)
    : matchingChats;
  const seeAllAction = { label: t('search.seeAll'), onPress: () => setSelectedFilter('titles') };
  const { hasMore } = hasMessages ? messages : titles;
  const nextRequest = { query: results.query, limit: results.limit + PAGE_SIZE };

  return (
    <>
      <SearchFilterChips results={results} filter={filter} onChange={setSelectedFilter} />
      <GroupedList
        // Other results start at the top.
        key={`${filter}:${results.query}`}
        groups={[
          {
            key: 'titles',
            title: t('search.titles'),
            action: shownChats.length < matchingChats.length ? seeAllAction : undefined,
            data: shownChats.map(chat => ({
              key: chat.id,
              element: <TitleResultRow chat={chat} query={results.query} />,
            })),
          },
          {
            key: 'messages',
            title: t('search.messages'),
            data: shownMessages.map(match => ({
              key: match.id,
              element: <MessageResultRow match={match} query={results.query} />,
            })),
          },
        ]}
        renderRow={row => row.element}
        onEndReached={hasMore ? () => setExtendedRequest(nextRequest) : undefined}
      />
    </>
  );
}
