import SquarePen from 'lucide-react-native/icons/square-pen';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import {
  FloatingActionButton,
  getRowPosition,
  ListGroup,
  ListItem,
  RootAppBar,
  Screen,
  useListContentStyle,
} from '../../components';
import { useAppNavigation } from '../../navigation/routes';
import { useCreateChatMutation } from '../../state/chatApi';
import { useListChatsQuery } from '../../state/homeApi';
import { ModelPickerSheet } from '../models/ModelPickerSheet';

export function ChatsScreen() {
  const { t } = useTranslation(['chat', 'navigation']);
  const navigation = useAppNavigation();
  const { data: chats = [] } = useListChatsQuery();
  const [createChat] = useCreateChatMutation();
  const [isPickerVisible, setIsPickerVisible] = useState(false);

  async function startChat(modelId: string) {
    const chatId = await createChat({ modelId }).unwrap();
    navigation.navigate('Chat', { chatId });
  }

  return (
    <Screen>
      <RootAppBar title={t('navigation:Chats')} />
      <FlatList
        data={chats}
        contentContainerStyle={useListContentStyle()}
        renderItem={({ item: chat, index }) => (
          <ListGroup {...getRowPosition(index, chats.length)}>
            <ListItem
              title={chat.title}
              onPress={() => navigation.navigate('Chat', { chatId: chat.id })}
            />
          </ListGroup>
        )}
      />
      <FloatingActionButton
        label={t('newChat')}
        icon={SquarePen}
        onPress={() => setIsPickerVisible(true)}
      />
      <ModelPickerSheet
        visible={isPickerVisible}
        capability="chat"
        selectedModelId={null}
        onSelect={model => startChat(model.id)}
        onClose={() => setIsPickerVisible(false)}
      />
    </Screen>
  );
}
