import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Footnote, FormTextField, ListGroup } from '../../components';
import { getChatUrl, type ProviderForm, type ProviderPreset } from '../../providers';
import { HeadersRow } from './HeadersRow';
import { useTranslateFieldError } from './useTranslateFieldError';

interface ProviderFieldsProps {
  preset: ProviderPreset;
  needsNewKey: boolean;
}

export function ProviderFields({ preset, needsNewKey }: ProviderFieldsProps) {
  const { t } = useTranslation('providers');
  const translateFieldError = useTranslateFieldError();
  const { control, setFocus } = useFormContext<ProviderForm>();
  const { errors } = useFormState({ control });
  const chatUrl = getChatUrl(preset, useWatch({ control, name: 'baseUrl' }));
  const emptyUrlHint = preset.group === 'local_runner' ? t('editor.runnerUrlHint') : undefined;

  return (
    <>
      <ListGroup>
        <FormTextField
          control={control}
          name="name"
          label={t('editor.name')}
          placeholder={t('editor.namePlaceholder')}
          error={translateFieldError(errors.name)}
          onNext={() => setFocus('baseUrl')}
        />
        <FormTextField
          control={control}
          name="baseUrl"
          label={t('editor.baseUrl')}
          placeholder={preset.baseUrl}
          hint={chatUrl ? t('editor.chatUrl', { url: chatUrl }) : emptyUrlHint}
          error={translateFieldError(errors.baseUrl)}
          mono
          inputMode="url"
          onNext={() => setFocus('apiKey')}
        />
        <FormTextField
          control={control}
          name="apiKey"
          label={t('editor.apiKey')}
          placeholder={t(
            preset.group === 'hosted'
              ? 'editor.requiredKeyPlaceholder'
              : 'editor.optionalKeyPlaceholder'
          )}
          error={translateFieldError(errors.apiKey)}
          invalid={needsNewKey}
          secret="key"
          enterKeyHint="done"
        />
        <HeadersRow />
      </ListGroup>
      {!needsNewKey && <Footnote icon={LockKeyhole}>{t('editor.keystoreNote')}</Footnote>}
    </>
  );
}
