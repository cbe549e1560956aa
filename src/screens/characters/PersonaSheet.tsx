import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ErrorBanner, FormTextField, ListGroup, type OverlayProps } from '../../components';
import { toErrorInfo, type ErrorInfo } from '../../core';
import { useServices, useSettings } from '../../state/hooks';
import { FormSheet } from './FormSheet';

/** Edits the name and description by which characters know the user. */
export function PersonaSheet({ visible, onClose }: OverlayProps) {
  const { t } = useTranslation(['characters', 'common']);
  const { settings } = useServices();
  const { userName, userDescription } = useSettings();
  const { control, formState, handleSubmit, reset, setFocus } = useForm({
    values: { userName, userDescription },
  });
  const [saveError, setSaveError] = useState<ErrorInfo | null>(null);

  function closeSheet() {
    reset();
    setSaveError(null);
    onClose();
  }

  const savePersona = handleSubmit(async values => {
    try {
      await settings.updateSettings({
        userName: values.userName.trim(),
        userDescription: values.userDescription.trim(),
      });
      closeSheet();
    } catch (error) {
      setSaveError(toErrorInfo(error));
    }
  });

  return (
    <FormSheet
      visible={visible}
      onClose={closeSheet}
      title={t('persona.title')}
      subtitle={t('persona.subtitle')}
      hasChanges={formState.isDirty}
      submitButton={{
        label: t('common:save'),
        loading: formState.isSubmitting,
        onPress: savePersona,
      }}
    >
      <ListGroup>
        <FormTextField
          control={control}
          name="userName"
          label={t('persona.name')}
          placeholder={t('defaultUserName')}
          autoCapitalize="words"
          onNext={() => setFocus('userDescription')}
        />
        <FormTextField
          control={control}
          name="userDescription"
          label={t('persona.description')}
          placeholder={t('persona.descriptionPlaceholder')}
          multiline
        />
      </ListGroup>
      {saveError && <ErrorBanner error={saveError} />}
    </FormSheet>
  );
}
