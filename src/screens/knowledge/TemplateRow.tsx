import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Text, TextEditorSheet, TextPreviewRow } from '../../components';
import { CONTEXT_PLACEHOLDER, DEFAULT_TEMPLATE, knowledgeSettingsSchema } from '../../knowledge';

interface TemplateRowProps {
  template: string;
  onChange: (template: string) => void;
}

export function TemplateRow({ template, onChange }: TemplateRowProps) {
  const { t } = useTranslation('knowledge');
  const [isEditorVisible, setIsEditorVisible] = useState(false);
  const [textBefore, textAfter] = template.replace(/\s+/g, ' ').split(CONTEXT_PLACEHOLDER);

  function validateTemplate(text: string) {
    const { success } = knowledgeSettingsSchema.shape.template.safeParse(resolveTemplate(text));
    return success
      ? undefined
      : t('settings.templateInvalid', { placeholder: CONTEXT_PLACEHOLDER });
  }

  return (
    <>
      <TextPreviewRow
        label={t('settings.template')}
        value={
          <>
            {textBefore}
            <Text variant="codeInline" color="accent">
              {CONTEXT_PLACEHOLDER}
            </Text>
            {textAfter}
          </>
        }
        onPress={() => setIsEditorVisible(true)}
      />
      <TextEditorSheet
        visible={isEditorVisible}
        title={t('settings.template')}
        value={template}
        placeholder={DEFAULT_TEMPLATE}
        hint={t('settings.templateHint', { placeholder: CONTEXT_PLACEHOLDER })}
        validate={validateTemplate}
        onSubmit={text => onChange(resolveTemplate(text))}
        onClose={() => setIsEditorVisible(false)}
      />
    </>
  );
}

function resolveTemplate(text: string): string {
  return text.trim() || DEFAULT_TEMPLATE;
}
