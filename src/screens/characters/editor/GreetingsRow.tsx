import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Plus from 'lucide-react-native/icons/plus';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  BottomSheet,
  Button,
  EmptyState,
  IconButton,
  ListGroup,
  ListItem,
  Text,
  TextEditorSheet,
} from '../../../components';
import { MacroText } from './MacroText';
import type { CharacterFormProps } from './useCharacterForm';

/** A row that counts the alternate greetings and opens a sheet for editing them. */
export function GreetingsRow({ control }: CharacterFormProps) {
  const { t } = useTranslation(['characters', 'common']);
  const { value: greetings, onChange } = useController({ control, name: 'altGreetings' }).field;
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  // `greetings.length` is the index of a new greeting.
  const [editedIndex, setEditedIndex] = useState(0);
  const [isEditorVisible, setIsEditorVisible] = useState(false);

  function openEditor(index: number) {
    setEditedIndex(index);
    setIsEditorVisible(true);
  }

  function removeGreeting(index: number) {
    onChange(greetings.toSpliced(index, 1));
  }

  function submitGreeting(text: string) {
    if (text.trim() === '') removeGreeting(editedIndex);
    else onChange(greetings.toSpliced(editedIndex, 1, text));
  }

  return (
    <>
      <ListItem
        title={t('greetings.title')}
        value={greetings.length > 0 ? String(greetings.length) : t('common:none')}
        chevron
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('greetings.title')}
        subtitle={t('greetings.subtitle')}
        footer={
          <Button
            label={t('greetings.add')}
            icon={Plus}
            variant="tonal"
            onPress={() => openEditor(greetings.length)}
          />
        }
      >
        <ListGroup>
          {greetings.length === 0 && (
            <EmptyState compact icon={MessagesSquare} title={t('greetings.empty')} />
          )}
          {greetings.map((greeting, index) => (
            <GreetingItem
              key={index}
              greeting={greeting}
              position={index + 1}
              onPress={() => openEditor(index)}
              onRemove={() => removeGreeting(index)}
            />
          ))}
        </ListGroup>
      </BottomSheet>
      <TextEditorSheet
        visible={isEditorVisible}
        onClose={() => setIsEditorVisible(false)}
        title={t('greetings.item', { position: editedIndex + 1 })}
        value={greetings[editedIndex] ?? ''}
        placeholder={t('fields.firstMes.placeholder')}
        onSubmit={submitGreeting}
      />
    </>
  );
}

interface GreetingItemProps {
  greeting: string;
  position: number;
  onPress: () => void;
  onRemove: () => void;
}

function GreetingItem({ greeting, position, onPress, onRemove }: GreetingItemProps) {
  const { t } = useTranslation('characters');
  return (
    <ListItem
      title={
        <Text variant="caption" color="textTertiary">
          {t('greetings.item', { position })}
        </Text>
      }
      onPress={onPress}
      control={
        <IconButton
          icon={Trash2}
          size={18}
          color="textTertiary"
          label={t('greetings.remove', { position })}
          onPress={onRemove}
        />
      }
    >
      <MacroText text={greeting} lineCount={3} />
    </ListItem>
  );
}
