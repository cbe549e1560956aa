import { Fragment } from 'react';
import { View } from 'react-native';

import { isUnfinished, type BranchEntry, type MessageGroup } from '../../../chat';
import { MAX_TOOL_ROUNDS } from '../../../core';
import { createStyles } from '../../../theme';
import { ToolRoundLimitNotice } from '../../tools/ToolRoundLimitNotice';
import { useMessageList } from '../list/messageListContext';
import { useChatActivity } from '../turnHooks';
import { useMessage } from './messageHooks';
import { MessagePlaceholder } from './MessagePlaceholder';
import { ReplyBody } from './ReplyBody';
import { ReplyFooter } from './ReplyFooter';
import { ReplyHeader } from './ReplyHeader';
import { ToolRound } from './ToolRound';

/** One request of a reply: the model's message and the results of the tools that it called. */
interface ReplyStep {
  messageId: string;
  toolMessageIds: string[];
}

export function AssistantReply({ group, isLast }: { group: MessageGroup; isLast: boolean }) {
  const styles = useStyles();
  const { chatId } = useMessageList();
  const steps = splitIntoSteps(group);
  const lastMessage = useMessage(steps.at(-1)?.messageId ?? group[0].id);
  const isBusy = useChatActivity(chatId) !== 'idle';
  if (!lastMessage) return <MessagePlaceholder />;

  const endsWithToolRound = lastMessage.toolCalls.length > 0;
  // A finished reply is still the last row for a moment after the next turn has started.
  const isRunning = isBusy && isLast && (isUnfinished(lastMessage) || endsWithToolRound);
  const isStopped = !isRunning && (lastMessage.state === 'cancelled' || endsWithToolRound);
  return (
    <View style={styles.reply}>
      <ReplyHeader message={lastMessage} isStopped={isStopped} />
      <View style={styles.blocks}>
        {steps.map(({ messageId, toolMessageIds }, index) => (
          <Fragment key={messageId}>
            {index === MAX_TOOL_ROUNDS && <ToolRoundLimitNotice />}
            <ReplyBody messageId={messageId} isFirstStep={index === 0} />
            {toolMessageIds.length > 0 && (
              <ToolRound messageIds={toolMessageIds} round={index + 1} />
            )}
          </Fragment>
        ))}
        {!isRunning && (
          <ReplyFooter group={group} message={lastMessage} isLast={isLast} isStopped={isStopped} />
        )}
      </View>
    </View>
  );
}

function splitIntoSteps(entries: readonly BranchEntry[]): ReplyStep[] {
  const steps: ReplyStep[] = [];
  for (const { id, role } of entries) {
    if (role === 'tool') steps.at(-1)?.toolMessageIds.push(id);
    else steps.push({ messageId: id, toolMessageIds: [] });
  }
  return steps;
}

const useStyles = createStyles(({ spacing }) => ({
  reply: { gap: spacing.space8, paddingTop: spacing.space4 },
  blocks: { gap: spacing.space12 },
}));
