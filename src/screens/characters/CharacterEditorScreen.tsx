import MessageSquare from 'lucide-react-native/icons/message-square';
import { useTranslation } from 'react-i18next';

import {
  AppBar,
  Button,
  DiscardDialog,
  FormScrollView,
  FormTextField,
  ListGroup,
  QueryStatus,
  Screen,
  ScreenFooter,
  Section,
  useDiscardGuard,
} from '../../components';
import type { Character } from '../../core';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { useGetCharacterQuery } from '../../state/charactersApi';
import { ModelPickerSheet } from '../models/ModelPickerSheet';
import { CharacterActions } from './CharacterActions';
import { ConversationSection } from './editor/ConversationSection';
import { EditorHeader } from './editor/EditorHeader';
import { GreetingsRow } from './editor/GreetingsRow';
import { MacroTextField } from './editor/MacroTextField';
import { PersonaRow } from './editor/PersonaRow';
import { PromptRow } from './editor/PromptRow';
import { useCharacterForm } from './editor/useCharacterForm';
import { LorebookRow } from './lorebook/LorebookRow';
import { useStartChat } from './useStartChat';

export function CharacterEditorScreen({ route }: ScreenProps<'CharacterEditor'>) {
  const { characterId } = route.params;
  return characterId ? (
    <StoredCharacterEditor characterId={characterId} />
  ) : (
    <CharacterEditor initialCharacter={null} />
  );
}

function StoredCharacterEditor({ characterId }: { characterId: string }) {
  const { t } = useTranslation('characters');
  const characterQuery = useGetCharacterQuery(characterId);
  if (characterQuery.currentData)
    return <CharacterEditor key={characterId} initialCharacter={characterQuery.currentData} />;

  return (
    <Screen>
      <AppBar title={t('editor.title')} />
      <QueryStatus query={characterQuery} />
    </Screen>
  );
}

function CharacterEditor({ initialCharacter }: { initialCharacter: Character | null }) {
  const { t } = useTranslation(['characters', 'common']);
  const navigation = useAppNavigation();
  const { startChat, modelPickerProps } = useStartChat();
  const form = useCharacterForm(initialCharacter);
  const { control, savedCharacter, saveChanges, isSaving } = form;
  const discardGuard = useDiscardGuard(form.hasChanges);

  function closeEditor() {
    discardGuard.allowExit();
    navigation.goBack();
  }

  async function saveAndClose() {
    if (await saveChanges()) closeEditor();
  }

  async function saveAndStartChat() {
    const character = await saveChanges();
    if (character) await startChat(character.id);
  }

  return (
    <Screen>
      <AppBar title={savedCharacter ? t('editor.title') : t('newCharacter')}>
        <Button
          label={t('common:save')}
          variant="text"
          disabled={isSaving}
          onPress={saveAndClose}
        />
      </AppBar>
      <FormScrollView>
        <EditorHeader control={control} />
        <ListGroup>
          <FormTextField
            control={control}
            name="name"
            label={t('fields.name.label')}
            placeholder={t('fields.name.placeholder')}
            error={form.isNameMissing ? t('editor.nameRequired') : undefined}
            autoCapitalize="words"
            onNext={() => form.setFocus('description')}
          />
          <MacroTextField control={control} name="description" />
          <MacroTextField control={control} name="personality" />
          <MacroTextField control={control} name="scenario" />
        </ListGroup>
        <ConversationSection control={control}>
          <MacroTextField control={control} name="firstMes" />
          <GreetingsRow control={control} />
          <PromptRow control={control} name="mesExample" />
          <PromptRow control={control} name="systemPrompt" />
          <PromptRow control={control} name="postHistoryInstructions" />
          <LorebookRow lorebook={form.lorebook} onChange={form.setLorebook} />
        </ConversationSection>
        <Section title={t('editor.more')}>
          <ListGroup>
            <MacroTextField control={control} name="creatorNotes" />
            <FormTextField
              control={control}
              name="nickname"
              label={t('fields.nickname.label')}
              placeholder={t('fields.nickname.placeholder')}
              autoCapitalize="words"
              enterKeyHint="done"
            />
            <PersonaRow />
          </ListGroup>
        </Section>
        {savedCharacter && (
          <CharacterActions
            character={savedCharacter}
            saveChanges={saveChanges}
            onDeleted={closeEditor}
          />
        )}
      </FormScrollView>
      <ScreenFooter>
        <Button
          label={t('startChat')}
          icon={MessageSquare}
          loading={isSaving}
          onPress={saveAndStartChat}
        />
      </ScreenFooter>
      <ModelPickerSheet {...modelPickerProps} />
      <DiscardDialog {...discardGuard.dialogProps} />
    </Screen>
  );
}
