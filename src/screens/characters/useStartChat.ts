import { useCallback, useRef, useState, type ComponentProps } from 'react';

import { useSnackbar } from '../../components';
import { useAppNavigation } from '../../navigation/routes';
import { useCreateChatMutation } from '../../state/chatApi';
import { useSettings } from '../../state/hooks';
import { useListModelsQuery } from '../../state/providersApi';
import type { ModelPickerSheet } from '../models/ModelPickerSheet';

/** Opens a new chat with the default model. Without one, `ModelPickerSheet` asks for a model first. */
export function useStartChat() {
  const navigation = useAppNavigation();
  const { showError } = useSnackbar();
  const [createChat] = useCreateChatMutation();
  const { defaultModelId } = useSettings();
  const defaultModel = useListModelsQuery().data?.find(model => model.id === defaultModelId);
  const [pendingCharacterId, setPendingCharacterId] = useState<string | null>(null);
  const isCreating = useRef(false);

  const openNewChat = useCallback(
    async (characterId: string | null, modelId: string) => {
      if (isCreating.current) return;
      isCreating.current = true;
      const { data: chatId, error } = await createChat({ modelId, folderId: null, characterId });
      isCreating.current = false;
      if (chatId) navigation.navigate('Chat', { chatId });
      else showError(error);
    },
    [createChat, navigation, showError]
  );

  const startChat = useCallback(
    async (characterId: string) => {
      if (defaultModel) await openNewChat(characterId, defaultModel.id);
      else setPendingCharacterId(characterId);
    },
    [defaultModel, openNewChat]
  );

  const modelPickerProps: ComponentProps<typeof ModelPickerSheet> = {
    visible: pendingCharacterId !== null,
    capability: 'chat',
    selectedModelId: null,
    onSelect: model => openNewChat(pendingCharacterId, model.id),
    onClose: () => setPendingCharacterId(null),
  };
  return { startChat, modelPickerProps };
}
