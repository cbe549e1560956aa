import ArrowDown from 'lucide-react-native/icons/arrow-down';
import { memo, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View, type NativeScrollEvent } from 'react-native';

import type { MessageGroup } from '../../../chat';
import { Button, IconButton, QueryStatus } from '../../../components';
import { createStyles } from '../../../theme';
import { useTurnEvents } from '../turnHooks';
import { MessageListContext, type MessageListActions } from './messageListContext';
import { MessageRow } from './MessageRow';
import { MessageSkeleton } from './MessageSkeleton';
import { useBranchPage } from './useBranchPage';
import { useScrollAnchor } from './useScrollAnchor';

/** The list follows a streaming reply only within this distance of its end. */
const FOLLOW_DISTANCE = 80;
const SHOW_NEWER_ROW_ID = 'show-newer';
/** Index 0 is the row that grows, so the row above it is the one to keep still. */
const readerPosition = { minIndexForVisible: 1 };

interface MessageListProps {
  chatId: string;
  characterId: string | null;
  oldestSentMessageId: string | null;
  initialMessageId?: string;
  onOpenModelPicker: () => void;
}

export const MessageList = memo(function MessageList(props: MessageListProps) {
  const { chatId, characterId, oldestSentMessageId, initialMessageId, onOpenModelPicker } = props;
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const listRef = useRef<FlatList<MessageGroup>>(null);
  const [isAwayFromEnd, setIsAwayFromEnd] = useState(false);
  const [initialHeight, setInitialHeight] = useState(0);
  const { query, showMessage, showLatest, loadOlder } = useBranchPage(chatId, initialMessageId);
  const page = query.data;

  const rows = useMemo(() => {
    const messageRows = page?.groups.map(group => group.map(({ id }) => id)) ?? [];
    return page?.hasNewer ? [[SHOW_NEWER_ROW_ID], ...messageRows] : messageRows;
  }, [page]);
  const { anchorEdge, getEdgePosition, clearAnchor, setRowHeight, setScrollOffset } =
    useScrollAnchor(listRef, rows);

  useEffect(() => {
    if (initialMessageId && initialHeight) anchorEdge(initialMessageId, 'top', initialHeight);
  }, [anchorEdge, initialHeight, initialMessageId]);

  const actions = useMemo<MessageListActions>(
    () => ({
      chatId,
      characterId,
      openModelPicker: onOpenModelPicker,
      anchorRowTop: messageId => anchorEdge(messageId, 'top', getEdgePosition(messageId, 'top')),
      switchBranch: (messageId, siblingId) => {
        anchorEdge(siblingId, 'bottom', getEdgePosition(messageId, 'bottom'));
        void showMessage(siblingId);
      },
    }),
    [anchorEdge, characterId, chatId, getEdgePosition, onOpenModelPicker, showMessage]
  );

  function jumpToLatest() {
    clearAnchor();
    showLatest();
    // An animation would stop short whenever the list corrects its position for a mounted row.
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }
  useTurnEvents(chatId, event => {
    if (event.type === 'turn_started') jumpToLatest();
  });

  function showNewer() {
    const newestId = page?.groups[0]?.at(-1)?.id;
    if (!newestId) return;
    actions.anchorRowTop(newestId);
    void showMessage(newestId);
  }

  function handleScroll({ contentOffset }: NativeScrollEvent) {
    setScrollOffset(contentOffset.y);
    setIsAwayFromEnd(contentOffset.y > FOLLOW_DISTANCE);
  }

  if (!page)
    return (
      <View style={styles.container}>
        <QueryStatus query={query} skeleton={<MessageSkeleton />} />
      </View>
    );

  const showNewerRow = (
    <View onLayout={event => setRowHeight(SHOW_NEWER_ROW_ID, event.nativeEvent.layout.height)}>
      <Button label={t('list.showNewer')} variant="text" onPress={showNewer} />
    </View>
  );
  return (
    <View style={styles.container}>
      <MessageListContext value={actions}>
        <FlatList
          ref={listRef}
          inverted
          data={page.groups}
          keyExtractor={([{ id }]) => id}
          renderItem={({ item: group, index }) => (
            <MessageRow
              group={group}
              isLast={index === 0 && !page.hasNewer}
              startsContext={group[0].id === oldestSentMessageId}
              onHeightChange={setRowHeight}
            />
          )}
          ListHeaderComponent={page.hasNewer ? showNewerRow : null}
          windowSize={9}
          onEndReached={loadOlder}
          onLayout={event => setInitialHeight(initialHeight || event.nativeEvent.layout.height)}
          onScroll={event => handleScroll(event.nativeEvent)}
          onScrollBeginDrag={clearAnchor}
          scrollEventThrottle={16}
          maintainVisibleContentPosition={isAwayFromEnd ? readerPosition : undefined}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      </MessageListContext>
      {(isAwayFromEnd || page.hasNewer) && (
        <View style={styles.jumpButton}>
          <IconButton
            icon={ArrowDown}
            label={t('list.jumpToLatest')}
            size={18}
            onPress={jumpToLatest}
          />
        </View>
      )}
    </View>
  );
});

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  container: { flex: 1 },
  // The list is inverted, so this puts a short chat at the top of the screen.
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingBottom: spacing.space8 },
  jumpButton: {
    position: 'absolute',
    right: spacing.space24,
    bottom: spacing.space8,
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
}));
