import Braces from 'lucide-react-native/icons/braces';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { exportCard, type CardFileFormat } from '../../characters';
import { ConfirmDialog, ListGroup, ListItem, Spinner, useSnackbar } from '../../components';
import type { Character } from '../../core';
import {
  useDeleteCharacterMutation,
  useDuplicateCharacterMutation,
} from '../../state/charactersApi';
import { useServices } from '../../state/hooks';
import { useUserName } from './useUserName';

type ActionName = 'duplicate' | 'delete' | CardFileFormat;

interface CharacterActionsProps {
  character: Pick<Character, 'id' | 'name'>;
  /** Runs before a duplicate or an export, which is skipped when this resolves with `null`. */
  saveChanges?: () => Promise<Character | null>;
  onDeleted?: () => void;
  /** An action has succeeded or failed. */
  onFinished?: () => void;
}

/** Duplicate, export and delete, as blocks of a sheet or of the editor. */
export function CharacterActions({
  character,
  saveChanges,
  onDeleted,
  onFinished,
}: CharacterActionsProps) {
  const { t } = useTranslation(['characters', 'common']);
  const services = useServices();
  const userName = useUserName();
  const { showSnackbar, showError } = useSnackbar();
  const [duplicateCharacter] = useDuplicateCharacterMutation();
  const [deleteCharacter] = useDeleteCharacterMutation();
  const [runningAction, setRunningAction] = useState<ActionName | null>(null);
  const [isDeleteVisible, setIsDeleteVisible] = useState(false);
  const characterId = character.id;

  async function addCopy(originalName: string) {
    const name = t('actions.copyName', { name: originalName });
    await duplicateCharacter({ characterId, name }).unwrap();
    showSnackbar({ title: t('actions.duplicated', { name }), tone: 'success' });
  }

  async function shareCard(format: CardFileFormat) {
    const result = await exportCard(services, characterId, format);
    if (result === 'shared') services.haptics.playFeedback('success');
  }

  async function performAction(action: ActionName) {
    if (action === 'delete') {
      await deleteCharacter({ characterId, userName }).unwrap();
      return onDeleted?.();
    }
    const savedCharacter = saveChanges ? await saveChanges() : character;
    if (!savedCharacter) return;
    await (action === 'duplicate' ? addCopy(savedCharacter.name) : shareCard(action));
  }

  async function handleAction(action: ActionName) {
    setRunningAction(action);
    await performAction(action).catch(showError);
    setRunningAction(null);
    setIsDeleteVisible(false);
    onFinished?.();
  }

  function getRowProps(action: ActionName) {
    return {
      disabled: runningAction !== null,
      trailing: runningAction === action && <Spinner />,
      onPress: () => handleAction(action),
    };
  }

  return (
    <>
      <ListGroup>
        <ListItem icon={Copy} title={t('actions.duplicate')} {...getRowProps('duplicate')} />
        <ListItem icon={Share} title={t('actions.export.png')} {...getRowProps('png')} />
        <ListItem icon={Braces} title={t('actions.export.json')} {...getRowProps('json')} />
      </ListGroup>
      <ListGroup>
        <ListItem
          icon={Trash2}
          title={t('actions.delete')}
          tone="error"
          disabled={runningAction !== null}
          onPress={() => setIsDeleteVisible(true)}
        />
      </ListGroup>
      <ConfirmDialog
        visible={isDeleteVisible}
        onClose={() => setIsDeleteVisible(false)}
        title={t('actions.deleteTitle', { name: character.name })}
        message={t('actions.deleteMessage')}
        confirmLabel={t('common:delete')}
        destructive
        loading={runningAction === 'delete'}
        onConfirm={() => handleAction('delete')}
      />
    </>
  );
}
