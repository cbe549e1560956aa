import Copy from 'lucide-react-native/icons/copy';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Share from 'lucide-react-native/icons/share';
import { useTranslation } from 'react-i18next';

import type { ChatSummary } from '../../../chat';
import { Banner, DeleteRow, ListGroup, ListItem, Spinner, useSnackbar } from '../../../components';
import { useDeleteChatMutation, useDuplicateChatMutation } from '../../../state/homeApi';
import { useChangeChat } from '../../chat/useChangeChat';
import { useFolderPath } from '../homeHooks';

export type ChatActionStep = 'rename' | 'move' | 'export';

interface ChatActionRowsProps {
  chat: ChatSummary;
  onStep: (step: ChatActionStep) => void;
  onClose: () => void;
  onDeleted?: () => void;
}

export function ChatActionRows({ chat, onStep, onClose, onDeleted }: ChatActionRowsProps) {
  const { t } = useTranslation('home');
  const { showSnackbar, showError } = useSnackbar();
  const folderPath = useFolderPath(chat.folderId);
  const changeChat = useChangeChat(chat.id);
  const [duplicateChat, { isLoading: isDuplicating }] = useDuplicateChatMutation();
  const [deleteChat, { isLoading: isDeleting }] = useDeleteChatMutation();
  const disabled = isDuplicating || isDeleting;
  const title = chat.title || t('newChat');

  function togglePin() {
    onClose();
    void changeChat({ isPinned: !chat.isPinned });
  }

  async function handleDuplicate() {
    const { error } = await duplicateChat({ id: chat.id, title: t('chat.copyTitle', { title }) });
    if (error) return showError(error);
    onClose();
    showSnackbar({ title: t('chat.duplicated'), tone: 'success' });
  }

  async function handleDelete() {
    await deleteChat(chat.id).unwrap();
    onClose();
    onDeleted?.();
  }

  return (
    <>
      <ListGroup>
        <ListItem
          icon={Pencil}
          title={t('rename')}
          disabled={disabled}
          onPress={() => onStep('rename')}
        />
        <ListItem
          icon={chat.isPinned ? PinOff : Pin}
          title={t(chat.isPinned ? 'chat.unpin' : 'chat.pin')}
          disabled={disabled}
          onPress={togglePin}
        />
        <ListItem
          icon={FolderInput}
          title={t('moveToFolder')}
          value={folderPath}
          chevron
          disabled={disabled}
          onPress={() => onStep('move')}
        />
        <ListItem
          icon={Copy}
          title={t('chat.duplicate')}
          accessory={isDuplicating && <Spinner />}
          disabled={disabled}
          onPress={handleDuplicate}
        />
        <ListItem
          icon={Share}
          title={t('export.action')}
          value={t('export.formats')}
          chevron
          disabled={disabled}
          onPress={() => onStep('export')}
        />
      </ListGroup>
      {isDeleting ? (
        <Banner loading title={t('chat.deleting')} />
      ) : (
        <DeleteRow
          label={t('chat.delete')}
          title={t('chat.deleteTitle', { title })}
          message={t('chat.deleteMessage')}
          onDelete={handleDelete}
        />
      )}
    </>
  );
}
