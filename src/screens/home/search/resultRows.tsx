import Folder from 'lucide-react-native/icons/folder';
import Inbox from 'lucide-react-native/icons/inbox';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { CountedChatSummary } from '../../../chat';
import { Icon, ListItem, Text } from '../../../components';
import { useFormatters } from '../../../i18n';
import { toPlainText } from '../../../markdown';
import { useAppNavigation } from '../../../navigation/routes';
import { createSnippet, splitAtMatches, type MessageMatch } from '../../../search';
import { joinCaption } from '../../../text';
import { createStyles, useIsLargeText, type TextVariant } from '../../../theme';
import { ChatAvatar } from '../ChatAvatar';
import { useChatCharacter, useFolderPath, useMessageText } from '../homeHooks';
import { useOpenOverlay } from '../overlayContext';

interface TitleResultRowProps {
  chat: CountedChatSummary;
  query: string;
}

export const TitleResultRow = memo(function TitleResultRow({ chat, query }: TitleResultRowProps) {
  const { t } = useTranslation('home');
  const { formatRecentTime } = useFormatters();
  const navigation = useAppNavigation();
  const openOverlay = useOpenOverlay();
  const folderPath = useFolderPath(chat.folderId);
  return (
    <ListItem
      leading={<ChatAvatar chat={chat} />}
      title={<Highlights text={chat.title} query={query} variant="body" />}
      caption={formatRecentTime(chat.activeAt)}
      subtitle={joinCaption([folderPath, t('messageCount', { count: chat.messageCount })])}
      onPress={() => navigation.navigate('Chat', { chatId: chat.id })}
      onLongPress={() => openOverlay({ type: 'chat_actions', chatId: chat.id })}
    />
  );
});

interface MessageResultRowProps {
  match: MessageMatch;
  query: string;
}

export const MessageResultRow = memo(function MessageResultRow({
  match,
  query,
}: MessageResultRowProps) {
  const { t } = useTranslation('home');
  const { formatRecentTime } = useFormatters();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const navigation = useAppNavigation();
  const folderPath = useFolderPath(match.folderId);
  const character = useChatCharacter(match.characterId);
  const content = useMessageText(match.characterId, match.id, match.content);
  const snippet = useMemo(
    () => createSnippet(content, query, excerpt => toPlainText(excerpt, excerpt.length)),
    [content, query]
  );
  const author = match.role === 'user' ? t('authors.user') : (character?.name ?? match.modelName);

  return (
    <ListItem
      title={match.title || t('newChat')}
      caption={formatRecentTime(match.createdAt)}
      onPress={() => navigation.navigate('Chat', { chatId: match.chatId, messageId: match.id })}
    >
      <Text variant="bodySmall" color="textSecondary" numberOfLines={isLargeText ? 4 : 2}>
        <Highlights text={snippet} query={query} variant="bodySmall" />
      </Text>
      <View style={styles.origin}>
        <Icon icon={match.folderId ? Folder : Inbox} size={12} color="textTertiary" />
        <Text variant="caption" color="textTertiary" numberOfLines={1} style={styles.originText}>
          {joinCaption([folderPath, author])}
        </Text>
      </View>
    </ListItem>
  );
});

interface HighlightsProps {
  text: string;
  query: string;
  /** The variant of the enclosing `Text`. */
  variant: TextVariant;
}

function Highlights({ text, query, variant }: HighlightsProps) {
  const styles = useStyles();
  const parts = useMemo(() => splitAtMatches(text, query), [text, query]);
  return parts.map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text key={index} variant={variant} font="semiBold" color="accent" style={styles.match}>
        {part}
      </Text>
    )
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  origin: { flexDirection: 'row', alignItems: 'center', gap: spacing.space4, paddingVertical: 2 },
  originText: { flexShrink: 1 },
  match: { backgroundColor: colors.accentContainer },
}));
