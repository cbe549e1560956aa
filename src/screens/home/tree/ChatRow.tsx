import Pin from 'lucide-react-native/icons/pin';
import MessageSquare from 'lucide-react-native/icons/message-square';
import { useTranslation } from 'react-i18next';

import type { ChatSummary } from '../../../chat';
import { Icon, ListItem, Spinner, Text } from '../../../components';
import { useFormatters } from '../../../i18n';
import { toPlainText } from '../../../markdown';
import { useAppNavigation } from '../../../navigation/routes';
import { useAppSelector } from '../../../state/hooks';
import { selectChatActivity } from '../../../state/turnsSlice';
import { ChatAvatar } from '../ChatAvatar';
import { useMessageText } from '../homeHooks';
import { useOpenOverlay } from '../overlayContext';
import { Indent } from './Indent';

/** An unfiled chat has an avatar and a preview. Inside a folder, a chat is one line. */
export function ChatRow({ chat, depth }: { chat: ChatSummary; depth: number }) {
  const { t } = useTranslation('home');
  const { formatRecentTime } = useFormatters();
  const navigation = useAppNavigation();
  const openOverlay = useOpenOverlay();
  const activity = useAppSelector(state => selectChatActivity(state, chat.id));
  const title = chat.title || t('newChat');

  const status = activity !== 'idle' && (
    <Text variant="footnote" font="medium" color={activity === 'replying' ? 'accent' : 'warning'}>
      {t(`row.${activity}`)}
    </Text>
  );
  const sharedProps = {
    titleAccessory: (
      <>
        {chat.isPinned && (
          <Icon icon={Pin} size={12} color="accent" filled label={t('row.pinned')} />
        )}
        {activity === 'replying' && <Spinner size={12} />}
      </>
    ),
    caption: formatRecentTime(chat.activeAt),
    onPress: () => navigation.navigate('Chat', { chatId: chat.id }),
    onLongPress: () => openOverlay({ type: 'chat_actions', chatId: chat.id }),
  };

  if (chat.folderId === null) {
    return (
      <ListItem
        leading={<ChatAvatar chat={chat} />}
        title={title}
        subtitle={status || <ChatPreview chat={chat} />}
        {...sharedProps}
      />
    );
  }
  return (
    <ListItem
      leading={
        <Indent depth={depth}>
          <Icon icon={MessageSquare} size={16} color="textTertiary" />
        </Indent>
      }
      title={<Text>{title}</Text>}
      subtitle={status}
      {...sharedProps}
    />
  );
}

function ChatPreview({ chat }: { chat: ChatSummary }) {
  const { t } = useTranslation('home');
  const lastText = useMessageText(chat.characterId, chat.activeLeafId ?? '', chat.lastText);
  if (chat.draftText.trim()) return t('row.draft', { text: toPlainText(chat.draftText) });
  if (chat.lastState === 'error') {
    return (
      <Text variant="footnote" color="error">
        {t('row.failed')}
      </Text>
    );
  }
  const plainText = toPlainText(lastText);
  if (plainText) return plainText;
  if (chat.lastImageCount > 0) return t('row.imageCount', { count: chat.lastImageCount });
  return t(chat.lastState === 'cancelled' ? 'row.stopped' : 'row.noText');
}
