import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { answerLastMessage, type BranchEntry } from '../../../chat';
import { Button, Text } from '../../../components';
import type { Message } from '../../../core';
import { useServices } from '../../../state/hooks';
import { createStyles } from '../../../theme';
import { PhotoThumbnail } from '../PhotoThumbnail';
import { useChatActivity, useStartTurn } from '../turnHooks';
import { BranchSwitcher } from './BranchSwitcher';
import { useDisplayText, useMessage } from './messageHooks';
import { MessageOverlays, type MessageOverlay } from './MessageOverlays';
import { MessagePlaceholder } from './MessagePlaceholder';

export function UserMessage({ entry, isLast }: { entry: BranchEntry; isLast: boolean }) {
  const styles = useStyles();
  const message = useMessage(entry.id);
  if (!message) return <MessagePlaceholder />;
  return (
    <View style={styles.container}>
      <Bubble message={message} />
      <BranchSwitcher entry={entry} />
      {isLast && <GetReplyButton chatId={message.chatId} />}
    </View>
  );
}

function Bubble({ message }: { message: Message }) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { haptics } = useServices();
  const text = useDisplayText(message);
  const [overlay, setOverlay] = useState<MessageOverlay | null>(null);

  function openMenu() {
    haptics.playFeedback('impact');
    setOverlay('menu');
  }

  return (
    <>
      <View style={styles.content}>
        {message.images.length > 0 && (
          <View style={styles.photos}>
            {message.images.map(path => (
              <PhotoThumbnail
                key={path}
                path={path}
                paths={message.images}
                onLongPress={openMenu}
              />
            ))}
          </View>
        )}
        {text !== '' && (
          <Pressable
            role="button"
            accessibilityHint={t('actions.openHint')}
            onPress={openMenu}
            onLongPress={openMenu}
            style={({ pressed }) => [styles.bubble, pressed && styles.pressed]}
          >
            <Text variant="bodyLarge">{text}</Text>
          </Pressable>
        )}
      </View>
      <MessageOverlays
        message={message}
        text={text}
        messageIds={[message.id]}
        overlay={overlay}
        onChangeOverlay={setOverlay}
      />
    </>
  );
}

/** A branch ends with a user message after its reply was deleted. */
function GetReplyButton({ chatId }: { chatId: string }) {
  const { t } = useTranslation('chat');
  const startTurn = useStartTurn(chatId);
  if (useChatActivity(chatId) !== 'idle') return null;
  return (
    <Button
      label={t('actions.getReply')}
      variant="text"
      compact
      onPress={() => startTurn(answerLastMessage)}
    />
  );
}

const useStyles = createStyles(({ colors, opacity, radius, spacing }) => ({
  container: { alignItems: 'flex-end' },
  content: { maxWidth: '82%', alignItems: 'flex-end', gap: spacing.space4 },
  pressed: { opacity: opacity.pressed },
  photos: {
    maxWidth: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: spacing.space4,
  },
  bubble: {
    maxWidth: '100%',
    paddingVertical: 10,
    paddingHorizontal: spacing.rowPadding,
    borderRadius: radius.sheet,
    borderBottomRightRadius: radius.small,
    backgroundColor: colors.surfaceVariant,
  },
}));
