import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';

import { getOverridesForModel, type ChatDetails } from '../../chat';
import { AppBar, QueryStatus, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { useGetChatQuery } from '../../state/chatApi';
import { ModelPickerSheet } from '../models/ModelPickerSheet';
import { ChatHeader } from './ChatHeader';
import { Composer } from './composer/Composer';
import { EmptyChat } from './EmptyChat';
import { MessageList } from './list/MessageList';
import { MessageSkeleton } from './list/MessageSkeleton';
import { useChangeChat } from './useChangeChat';
import { useTurnFeedback } from './useTurnFeedback';

export function ChatScreen({ route }: ScreenProps<'Chat'>) {
  const { chatId, messageId } = route.params;
  const { t } = useTranslation('navigation');
  const query = useGetChatQuery(chatId);
  return (
    <Screen>
      {query.currentData ? (
        <ChatView key={chatId} {...query.currentData} initialMessageId={messageId} />
      ) : (
        <>
          <AppBar title={t('Chats')} />
          <QueryStatus query={query} skeleton={<MessageSkeleton />} />
        </>
      )}
    </Screen>
  );
}

function ChatView({ initialMessageId, ...details }: ChatDetails & { initialMessageId?: string }) {
  const { chat } = details;
  const changeChat = useChangeChat(chat.id);
  const [isModelPickerVisible, setIsModelPickerVisible] = useState(false);
  const openModelPicker = useCallback(() => setIsModelPickerVisible(true), []);
  useTurnFeedback(chat.id);

  return (
    <>
      <ChatHeader {...details} onOpenModelPicker={openModelPicker} />
      {/* Needs no offset: its parent fills the window, so its frame already reflects the insets. */}
      <KeyboardAvoidingView behavior="padding" style={styles.body}>
        {chat.activeLeafId === null ? (
          <EmptyChat {...details} />
        ) : (
          <MessageList
            chatId={chat.id}
            characterId={chat.characterId}
            oldestSentMessageId={chat.oldestSentMessageId}
            initialMessageId={initialMessageId}
            onOpenModelPicker={openModelPicker}
          />
        )}
        <Composer {...details} onOpenModelPicker={openModelPicker} />
      </KeyboardAvoidingView>
      <ModelPickerSheet
        visible={isModelPickerVisible}
        capability="chat"
        selectedModelId={chat.modelId}
        onSelect={model =>
          changeChat({ modelId: model.id, overrides: getOverridesForModel(chat, model) })
        }
        onClose={() => setIsModelPickerVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ body: { flex: 1 } });
