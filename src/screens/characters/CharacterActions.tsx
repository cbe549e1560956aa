import Braces from 'lucide-react-native/icons/braces';
import Copy from 'lucide-react-native/icons/copy';
import Share from 'lucide-react-native/icons/share';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { exportCard, type CardFileFormat } from '../../characters';
import { DeleteRow, ListGroup, ListItem, Spinner, useSnackbar } from '../../components';
import type { Character } from '../../core';
import {
  useDeleteCharacterMutation,
  useDuplicateCharacterMutation,
} from '../../state/charactersApi';
import { useServices } from '../../state/hooks';
import { useUserName } from './useUserName';

type ActionName = 'duplicate' | CardFileFormat;

interface CharacterActionsProps {
  character: Pick<Character, 'id' | 'name'>;
  /** Runs before a duplicate or an export, which is skipped when this resolves with `null`. */
  saveChanges?: () => Promise<Character | null>;
  onDeleted: () => void;
  /** A duplicate or an export has succeeded or failed. */
  onFinished?: () => void;
}

/** Duplicate, export and delete, as blocks of a sheet or of the editor. */
export function CharacterActions({
  character,
  saveChanges,
  onDeleted,
  onFinished,
}: CharacterActionsProps) {
  const { t } = useTranslation('characters');
  const services = useServices();
  const userName = useUserName();
  const { showSnackbar, showError } = useSnackbar();
  const [duplicateCharacter] = useDuplicateCharacterMutation();
  const [deleteCharacter] = useDeleteCharacterMutation();
  const [runningAction, setRunningAction] = useState<ActionName | null>(null);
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
    const savedCharacter = saveChanges ? await saveChanges() : character;
    if (!savedCharacter) return;
    await (action === 'duplicate' ? addCopy(savedCharacter.name) : shareCard(action));
  }

  async function handleAction(action: ActionName) {
    setRunningAction(action);
    await performAction(action).catch(showError);
    setRunningAction(null);
    onFinished?.();
  }

  async function handleDelete() {
    await deleteCharacter({ characterId, userName }).unwrap();
    onDeleted();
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
      <DeleteRow
        label={t('actions.delete')}
        title={t('actions.deleteTitle', { name: character.name })}
        message={t('actions.deleteMessage')}
        onDelete={handleDelete}
      />
    </>
  );
}
