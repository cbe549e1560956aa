import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Shuffle from 'lucide-react-native/icons/shuffle';
import TextCursor from 'lucide-react-native/icons/text-cursor';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { deriveTitle, editMessage } from '../../../chat';
import {
  BottomSheet,
  ConfirmDialog,
  ListGroup,
  ListItem,
  TextEditorSheet,
  useSnackbar,
} from '../../../components';
import type { Message } from '../../../core';
import { toPlainText } from '../../../markdown';
import { useDeleteMessagesMutation } from '../../../state/chatApi';
import { ModelPickerSheet } from '../../models/ModelPickerSheet';
import { useChatActivity, useStartTurn } from '../turnHooks';
import { useCopyText } from '../useCopyText';
import { SelectTextSheet } from './SelectTextSheet';

export type MessageOverlay = 'menu' | 'selection' | 'editor' | 'modelPicker' | 'deletion';

interface MessageOverlaysProps {
  message: Message;
  /** What Copy and Select text use: the displayed text of all of `messageIds`. */
  text: string;
  /** What Delete removes: the message, or all the messages of its reply. */
  messageIds: string[];
  overlay: MessageOverlay | null;
  onChangeOverlay: (overlay: MessageOverlay | null) => void;
  onRegenerate?: (modelId: string) => void;
}

/** A message's menu, and the sheets and the dialog that the menu leads to. */
export function MessageOverlays({
  message,
  text,
  messageIds,
  overlay,
  onChangeOverlay,
  onRegenerate,
}: MessageOverlaysProps) {
  const { t } = useTranslation(['chat', 'common']);
  const { chatId } = message;
  const copyText = useCopyText();
  const startTurn = useStartTurn(chatId);
  const isBusy = useChatActivity(chatId) !== 'idle';
  const { showError } = useSnackbar();
  const [deleteMessages] = useDeleteMessagesMutation();
  const [unsavedText, setUnsavedText] = useState<string | null>(null);
  const isImageReply = message.role === 'assistant' && message.imageRequest !== null;
  const closeOverlay = () => onChangeOverlay(null);
  const getOverlayProps = (name: MessageOverlay) => ({
    visible: overlay === name,
    onClose: closeOverlay,
  });

  function copyMessage() {
    closeOverlay();
    copyText(text);
  }

  function submitEdit(editedText: string) {
    if (editedText === message.content) return;
    startTurn(
      (turn, onSaved) => editMessage(turn, message.id, editedText, onSaved),
      () => {
        setUnsavedText(editedText);
        onChangeOverlay('editor');
      }
    );
  }

  function closeEditor() {
    setUnsavedText(null);
    closeOverlay();
  }

  function confirmDeletion() {
    closeOverlay();
    deleteMessages({ chatId, messageIds }).unwrap().catch(showError);
  }

  return (
    <>
      <BottomSheet
        {...getOverlayProps('menu')}
        title={t('actions.title')}
        subtitle={overlay ? deriveTitle(toPlainText(text)) : undefined}
      >
        <ListGroup>
          <ListItem icon={Copy} title={t('common:copy')} disabled={!text} onPress={copyMessage} />
          <ListItem
            icon={TextCursor}
            title={t('actions.selectText')}
            disabled={!text}
            onPress={() => onChangeOverlay('selection')}
          />
          <ListItem
            icon={Pencil}
            title={t('common:edit')}
            disabled={isBusy || isImageReply}
            onPress={() => onChangeOverlay('editor')}
          />
          {onRegenerate && (
            <ListItem
              icon={Shuffle}
              title={t('actions.regenerateWith')}
              numberOfLines={2}
              chevron
              disabled={isBusy}
              onPress={() => onChangeOverlay('modelPicker')}
            />
          )}
        </ListGroup>
        <ListGroup>
          <ListItem
            icon={Trash}
            title={t('actions.delete')}
            tone="error"
            onPress={() => onChangeOverlay('deletion')}
          />
        </ListGroup>
      </BottomSheet>
      <SelectTextSheet {...getOverlayProps('selection')} text={text} />
      <TextEditorSheet
        visible={overlay === 'editor'}
        onClose={closeEditor}
        title={t('actions.editTitle')}
        subtitle={t('actions.editSubtitle')}
        value={unsavedText ?? message.content}
        validate={editedText =>
          editedText.trim() || message.images.length > 0 ? undefined : t('actions.editEmpty')
        }
        onSubmit={submitEdit}
      />
      <ModelPickerSheet
        {...getOverlayProps('modelPicker')}
        title={t('actions.regenerateWith')}
        capability={message.imageRequest ? 'image' : 'chat'}
        selectedModelId={message.modelId}
        onSelect={model => onRegenerate?.(model.id)}
      />
      <ConfirmDialog
        {...getOverlayProps('deletion')}
        title={t('actions.deleteTitle')}
        message={t('actions.deleteMessage')}
        confirmLabel={t('common:delete')}
        destructive
        onConfirm={confirmDeletion}
      />
    </>
  );
}
