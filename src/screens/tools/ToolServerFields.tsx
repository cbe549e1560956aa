import { useController, useFormState, useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField, ListGroup, SwitchRow } from '../../components';
import { emptyToolServerForm, lacksAuthScheme, type ToolServerForm } from '../../tools';
import { useTranslateFieldError } from '../providers/useTranslateFieldError';

export function ToolServerFields({ form }: { form: UseFormReturn<ToolServerForm> }) {
  const { t } = useTranslation('tools');
  const translateFieldError = useTranslateFieldError();
  const { control, setFocus } = form;
  const { errors } = useFormState({ control });
  const [authHeaderName, authValue] = useWatch({ control, name: ['authHeaderName', 'authValue'] });
  const { field: enabledField } = useController({ control, name: 'enabled' });

  return (
    <ListGroup>
      <FormTextField
        control={control}
        name="name"
        label={t('editor.name')}
        placeholder={t('editor.namePlaceholder')}
        error={translateFieldError(errors.name)}
        onNext={() => setFocus('url')}
      />
      <FormTextField
        control={control}
        name="url"
        label={t('editor.url')}
        placeholder={t('editor.urlPlaceholder')}
        error={translateFieldError(errors.url)}
        mono
        inputMode="url"
        onNext={() => setFocus('authValue')}
      />
      <FormTextField
        control={control}
        name="authValue"
        label={t('editor.authValue')}
        placeholder={t('editor.authValuePlaceholder')}
        hint={lacksAuthScheme(authHeaderName, authValue) ? t('editor.bearerHint') : undefined}
        error={translateFieldError(errors.authValue)}
        secret="key"
        enterKeyHint="done"
      />
      {(authValue !== '' || errors.authHeaderName) && (
        <FormTextField
          control={control}
          name="authHeaderName"
          label={t('editor.authHeaderName')}
          placeholder={emptyToolServerForm.authHeaderName}
          error={translateFieldError(errors.authHeaderName)}
          mono
          enterKeyHint="done"
        />
      )}
      <SwitchRow
        title={t('editor.enabled')}
        subtitle={enabledField.value ? undefined : t('editor.disabledHint')}
        value={enabledField.value}
        onValueChange={enabledField.onChange}
      />
    </ListGroup>
  );
}
