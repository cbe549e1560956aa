import { useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { splitExampleDialogue } from '../../../characters';
import { ListItem, TextEditorSheet } from '../../../components';
import { estimateTokens } from '../../../text';
import type { CharacterFormProps } from './useCharacterForm';

/** Macros look like i18next variables, so the hints receive them as values. */
const hintValues = { charMacro: '{{char}}', userMacro: '{{user}}', originalMacro: '{{original}}' };

interface PromptRowProps extends CharacterFormProps {
  name: 'mesExample' | 'systemPrompt' | 'postHistoryInstructions';
}

/** A row that gives the size of a long text and opens it in a full-height editor. */
export function PromptRow({ control, name }: PromptRowProps) {
  const { t } = useTranslation(['characters', 'common']);
  const { field } = useController({ control, name });
  const [isEditorVisible, setIsEditorVisible] = useState(false);
  const label = t(`fields.${name}.label`);

  function formatSize(text: string): string {
    if (text.trim() === '') return t('common:notSet');
    return name === 'mesExample'
      ? t('editor.exchangeCount', { count: splitExampleDialogue(text).length })
      : t('common:tokenEstimate', { count: estimateTokens(text) });
  }

  return (
    <>
      <ListItem
        title={label}
        value={formatSize(field.value)}
        numberOfLines={2}
        chevron
        onPress={() => setIsEditorVisible(true)}
      />
      <TextEditorSheet
        visible={isEditorVisible}
        onClose={() => setIsEditorVisible(false)}
        title={label}
        hint={t(`fields.${name}.hint`, hintValues)}
        value={field.value}
        onSubmit={field.onChange}
      />
    </>
  );
}
