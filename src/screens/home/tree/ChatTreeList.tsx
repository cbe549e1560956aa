import { useIsFocused } from '@react-navigation/native';
import MessageSquare from 'lucide-react-native/icons/message-square';
import SquarePen from 'lucide-react-native/icons/square-pen';
import { memo, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  EmptyState,
  FloatingActionButton,
  QueryStatus,
  ScreenScrollView,
} from '../../../components';
import { UNFILED_LIST_ID, type PageCounts } from '../../../folders';
import { useGetChatTreeQuery } from '../../../state/homeApi';
import { GroupedList } from '../GroupedList';
import { useOpenOverlay } from '../overlayContext';
import { TreeRow } from './TreeRow';

export const ChatTreeList = memo(function ChatTreeList() {
  const { t } = useTranslation('home');
  const openOverlay = useOpenOverlay();
  const [pageCounts, setPageCounts] = useState<PageCounts>({});
  // Under another screen the list keeps its rows, and is not read again at every saved draft.
  const query = useGetChatTreeQuery(pageCounts, { skip: !useIsFocused() });
  const setPageCount = useCallback(
    (listId: string, pageCount?: number) =>
      setPageCounts(counts => ({ ...counts, [listId]: pageCount })),
    []
  );
  if (!query.data || query.error) return <QueryStatus query={query} />;

  const { unfiledRows, folderRows } = query.data;
  const newChatAction = {
    label: t('newChat'),
    icon: SquarePen,
    onPress: () => openOverlay({ type: 'new_chat', folderId: null }),
  };
  if (unfiledRows.length === 0 && folderRows.length === 0) {
    return (
      <ScreenScrollView>
        <EmptyState
          icon={MessageSquare}
          title={t('empty.title')}
          description={t('empty.description')}
          action={newChatAction}
        />
      </ScreenScrollView>
    );
  }

  const canCollapse = folderRows.length > 0 && pageCounts[UNFILED_LIST_ID] !== undefined;
  const collapseAction = canCollapse
    ? { label: t('showFewer'), onPress: () => setPageCount(UNFILED_LIST_ID) }
    : undefined;
  return (
    <>
      <GroupedList
        groups={[
          { key: 'unfiled', title: t('unfiled'), action: collapseAction, data: unfiledRows },
          { key: 'folders', title: t('folders'), data: folderRows },
        ]}
        renderRow={row => <TreeRow row={row} onPageCountChange={setPageCount} />}
      />
      <FloatingActionButton {...newChatAction} />
    </>
  );
});
