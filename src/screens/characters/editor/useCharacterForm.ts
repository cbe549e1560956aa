import { useState } from 'react';
import { useForm, type Control, type ResolverResult } from 'react-hook-form';

import { emptyCharacterFields, type CharacterDraft } from '../../../characters';
import { useSnackbar } from '../../../components';
import type { Character } from '../../../core';
import { useSaveCharacterMutation } from '../../../state/charactersApi';

/** Without the lorebook, because react-hook-form deep-compares all values on every keystroke. */
export type CharacterFormValues = Omit<CharacterDraft, 'characterBook'>;

export interface CharacterFormProps {
  control: Control<CharacterFormValues>;
}

export function useCharacterForm(initialCharacter: Character | null) {
  const { showError } = useSnackbar();
  const [saveCharacter, { isLoading: isSaving }] = useSaveCharacterMutation();
  const [savedCharacter, setSavedCharacter] = useState(initialCharacter);
  const savedLorebook = savedCharacter?.characterBook ?? null;
  const [lorebook, setLorebook] = useState(savedLorebook);
  const { control, formState, getValues, reset, setFocus, trigger } = useForm({
    defaultValues: toFormValues(initialCharacter),
    resolver: requireName,
    mode: 'onChange',
  });
  const hasChanges = formState.isDirty || lorebook !== savedLorebook;

  /** Resolves with `null` after showing why the character could not be saved. */
  async function saveChanges(): Promise<Character | null> {
    if (savedCharacter && !hasChanges) return savedCharacter;
    if (!(await trigger('name', { shouldFocus: true }))) return null;

    const values = getValues();
    const draft = {
      ...values,
      name: values.name.trim(),
      nickname: values.nickname.trim(),
      characterBook: lorebook,
    };
    try {
      const character = await saveCharacter({
        characterId: savedCharacter?.id ?? null,
        draft,
      }).unwrap();
      setSavedCharacter(character);
      setLorebook(character.characterBook);
      reset(toFormValues(character));
      return character;
    } catch (error) {
      showError(error);
      return null;
    }
  }

  return {
    control,
    setFocus,
    isNameMissing: formState.errors.name !== undefined,
    lorebook,
    setLorebook,
    savedCharacter,
    hasChanges,
    isSaving,
    saveChanges,
  };
}

function requireName(values: CharacterFormValues): ResolverResult<CharacterFormValues> {
  if (values.name.trim() === '') return { values: {}, errors: { name: { type: 'required' } } };
  return { values, errors: {} };
}

function toFormValues(character: Character | null): CharacterFormValues {
  const { characterBook, ...values } = character ?? { ...emptyCharacterFields, avatarPath: null };
  return values;
}
