import { useIsFocused } from '@react-navigation/native';
import Boxes from 'lucide-react-native/icons/boxes';
import Folder from 'lucide-react-native/icons/folder';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { NewChat } from '../../../chat';
import {
  BottomSheet,
  Button,
  IconTile,
  ListGroup,
  ListItem,
  MonogramTile,
  Section,
  useSnackbar,
  type OverlayProps,
} from '../../../components';
import { useAppNavigation } from '../../../navigation/routes';
import { useCreateChatMutation } from '../../../state/chatApi';
import { CharacterStrip } from '../../characters/CharacterStrip';
import { CapabilityIcons } from '../../models/CapabilityIcons';
import { ModelPickerSheet } from '../../models/ModelPickerSheet';
import { ModelPrices } from '../../usage/ModelPrices';
import { FolderPickerSheet } from '../folders/FolderPickerSheet';
import { useFolderPath } from '../homeHooks';
import { useModelChoice } from './useModelChoice';

interface NewChatSheetProps extends OverlayProps {
  initialFolderId: string | null;
}

export function NewChatSheet({ visible, initialFolderId, onClose }: NewChatSheetProps) {
  const { t } = useTranslation('home');
  const navigation = useAppNavigation();
  // The model picker can open Providers. The sheet then waits until the user returns.
  const isFocused = useIsFocused();
  const { showError } = useSnackbar();
  const [createChat, { isLoading: isCreating }] = useCreateChatMutation();
  const [choices, setChoices] = useState<Partial<NewChat>>({});
  const [openPicker, setOpenPicker] = useState<'model' | 'folder' | null>(null);
  const { folderId = initialFolderId, characterId = null } = choices;
  const { model, caption, isLoading } = useModelChoice(choices.modelId, { skip: !visible });
  const folderPath = useFolderPath(folderId);
  const addChoice = (choice: Partial<NewChat>) => setChoices({ ...choices, ...choice });
  const closePicker = () => setOpenPicker(null);

  function closeSheet() {
    setChoices({});
    onClose();
  }

  async function startChat() {
    if (!model) return;
    const { data: chatId, error } = await createChat({ modelId: model.id, folderId, characterId });
    if (!chatId) return showError(error);
    closeSheet();
    navigation.navigate('Chat', { chatId });
  }

  return (
    <>
      <BottomSheet
        visible={visible && isFocused && !isLoading}
        title={t('newChat')}
        onClose={closeSheet}
        footer={
          <Button
            label={t('start.confirm')}
            disabled={!model}
            loading={isCreating}
            onPress={startChat}
          />
        }
      >
        <Section title={t('start.model')}>
          <ListGroup>
            <ListItem
              leading={
                model ? <MonogramTile name={model.displayName} /> : <IconTile icon={Boxes} />
              }
              title={model?.displayName ?? t('start.chooseModel')}
              subtitle={caption}
              numberOfLines={2}
              trailing={model && <CapabilityIcons capabilities={model.caps} except="chat" />}
              chevron
              onPress={() => setOpenPicker('model')}
            >
              {model && <ModelPrices model={model} />}
            </ListItem>
          </ListGroup>
        </Section>
        <CharacterStrip characterId={characterId} onChange={id => addChoice({ characterId: id })} />
        <ListGroup>
          <ListItem
            icon={Folder}
            title={t('start.folder')}
            value={folderPath}
            chevron
            onPress={() => setOpenPicker('folder')}
          />
        </ListGroup>
      </BottomSheet>
      <ModelPickerSheet
        visible={openPicker === 'model'}
        capability="chat"
        selectedModelId={model?.id ?? null}
        onSelect={({ id }) => addChoice({ modelId: id })}
        onClose={closePicker}
      />
      <FolderPickerSheet
        visible={openPicker === 'folder'}
        title={t('start.chooseFolder')}
        rootLabel={t('unfiled')}
        selectedFolderId={folderId}
        onSelect={id => addChoice({ folderId: id })}
        onClose={closePicker}
      />
    </>
  );
}
