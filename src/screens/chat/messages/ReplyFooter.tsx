import Copy from 'lucide-react-native/icons/copy';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Pencil from 'lucide-react-native/icons/pencil';
import Play from 'lucide-react-native/icons/play';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  answerLastMessage,
  continueReply,
  joinSections,
  regenerateReply,
  type MessageGroup,
} from '../../../chat';
import { IconButton } from '../../../components';
import type { Message } from '../../../core';
import { useMessageList } from '../list/messageListContext';
import { useChatActivity, useStartTurn } from '../turnHooks';
import { useCopyText } from '../useCopyText';
import { BranchSwitcher } from './BranchSwitcher';
import { useDisplayText, useLoadedMessages } from './messageHooks';
import { MessageOverlays, type MessageOverlay } from './MessageOverlays';
import { ReplyNotice } from './ReplyNotice';
import { UsageLine } from './UsageLine';

interface ReplyFooterProps {
  group: MessageGroup;
  /** The reply's last assistant message. */
  message: Message;
  isLast: boolean;
  isStopped: boolean;
}

export function ReplyFooter({ group, message, isLast, isStopped }: ReplyFooterProps) {
  const { t } = useTranslation(['chat', 'common']);
  const messageIds = group.map(({ id }) => id);
  const assistantMessages = useLoadedMessages(messageIds).filter(({ role }) => role !== 'tool');
  const text = useDisplayText({
    id: message.id,
    content: joinSections(assistantMessages.map(({ content }) => content)),
  });
  const copyText = useCopyText();
  const { openModelPicker } = useMessageList();
  const startTurn = useStartTurn(message.chatId);
  const isBusy = useChatActivity(message.chatId) !== 'idle';
  const [overlay, setOverlay] = useState<MessageOverlay | null>(null);
  const [firstEntry] = group;
  const isGreeting = firstEntry.parentId === null && !message.imageRequest;
  const canContinue = isLast && (isStopped || (message.error !== null && message.content !== ''));

  function regenerateWithModel(modelId?: string) {
    startTurn(turn => regenerateReply(turn, firstEntry.id, modelId));
  }

  function resumeReply() {
    startTurn(turn =>
      message.toolCalls.length > 0 ? answerLastMessage(turn) : continueReply(turn, message.id)
    );
  }

  const buttonProps = { size: 18, color: 'textTertiary' } as const;
  return (
    <>
      <ReplyNotice
        message={message}
        onContinue={isLast ? resumeReply : undefined}
        onSwitchModel={message.imageRequest ? () => setOverlay('modelPicker') : openModelPicker}
      />
      <View>
        <View style={styles.actions}>
          {text !== '' && (
            <IconButton
              {...buttonProps}
              icon={Copy}
              label={t('common:copy')}
              onPress={() => copyText(text)}
            />
          )}
          {!isGreeting && (
            <IconButton
              {...buttonProps}
              icon={RefreshCw}
              label={t('actions.regenerate')}
              disabled={isBusy}
              onPress={regenerateWithModel}
            />
          )}
          {canContinue && (
            <IconButton
              {...buttonProps}
              icon={Play}
              label={t('actions.continue')}
              disabled={isBusy}
              onPress={resumeReply}
            />
          )}
          {message.content !== '' && (
            <IconButton
              {...buttonProps}
              icon={Pencil}
              label={t('common:edit')}
              disabled={isBusy}
              onPress={() => setOverlay('editor')}
            />
          )}
          <IconButton
            {...buttonProps}
            icon={Ellipsis}
            label={t('actions.more')}
            onPress={() => setOverlay('menu')}
          />
          {group.map(entry => (
            <BranchSwitcher key={entry.id} entry={entry} />
          ))}
        </View>
        <View style={styles.usage}>
          <UsageLine messages={assistantMessages} />
        </View>
      </View>
      <MessageOverlays
        message={message}
        text={text}
        messageIds={messageIds}
        overlay={overlay}
        onChangeOverlay={setOverlay}
        onRegenerate={isGreeting ? undefined : regenerateWithModel}
      />
    </>
  );
}

const styles = StyleSheet.create({
  // The switcher keeps its position between a reply with a usage line and one without.
  usage: { minHeight: 16 },
  // The negative margins align the icons, and not their touch targets, with the text.
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginLeft: -13,
    marginTop: -12,
    marginBottom: -8,
  },
});
