import { Fragment } from 'react';
import { View } from 'react-native';

import { isUnfinished, type MessageGroup } from '../../../chat';
import { MAX_TOOL_ROUNDS } from '../../../core';
import { useAppSelector } from '../../../state/hooks';
import { selectAwaitingMessageIds, selectChatActivity } from '../../../state/turnsSlice';
import { createStyles } from '../../../theme';
import { ToolRoundLimitNotice } from '../../tools/ToolRoundLimitNotice';
import { useMessageList } from '../list/messageListContext';
import { AwaitingCalls } from './AwaitingCalls';
import { useLoadedMessages, useMessage } from './messageHooks';
import { MessagePlaceholder } from './MessagePlaceholder';
import { ReplyActivity } from './ReplyActivity';
import { ReplyBody } from './ReplyBody';
import { ReplyFooter } from './ReplyFooter';
import { ReplyHeader } from './ReplyHeader';
import { splitAfterTexts } from './replySections';

export function AssistantReply({ group, isLast }: { group: MessageGroup; isLast: boolean }) {
  const styles = useStyles();
  const { chatId } = useMessageList();
  const requestIds = group.filter(({ role }) => role !== 'tool').map(({ id }) => id);
  const lastMessage = useMessage(requestIds.at(-1) ?? group[0].id);
  const messages = useLoadedMessages(requestIds);
  const awaitingIds = useAppSelector(state => selectAwaitingMessageIds(state, chatId));
  const isBusy = useAppSelector(state => isLast && selectChatActivity(state, chatId) !== 'idle');
  if (!lastMessage) return <MessagePlaceholder />;

  const endsWithToolRound = lastMessage.toolCalls.length > 0;
  // A finished reply is still the last row for a moment after the next turn has started.
  const isRunning = isBusy && (isUnfinished(lastMessage) || endsWithToolRound);
  const isStopped = !isRunning && (lastMessage.state === 'cancelled' || endsWithToolRound);
  const shownEntries = group.filter(({ id }) => !awaitingIds.includes(id));
  return (
    <View style={styles.reply}>
      <ReplyHeader message={lastMessage} isStopped={isStopped} />
      <View style={styles.blocks}>
        {splitAfterTexts(shownEntries, messages).map(({ entries, bodyId }) => (
          <Fragment key={entries[0].id}>
            <ReplyActivity entries={entries} />
            {bodyId === requestIds[MAX_TOOL_ROUNDS] && <ToolRoundLimitNotice />}
            {bodyId !== null && <ReplyBody key={bodyId} messageId={bodyId} />}
          </Fragment>
        ))}
        {isRunning && endsWithToolRound && (
          <AwaitingCalls messageIds={awaitingIds} round={requestIds.length} />
        )}
        {!isRunning && (
          <ReplyFooter group={group} message={lastMessage} isLast={isLast} isStopped={isStopped} />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  reply: { gap: spacing.space8, paddingTop: spacing.space4 },
  blocks: { gap: spacing.space12 },
}));
