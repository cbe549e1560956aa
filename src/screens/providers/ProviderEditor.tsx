import { useState } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import {
  AppBar,
  Button,
  DeleteRow,
  DiscardDialog,
  Screen,
  useDiscardGuard,
} from '../../components';
import type { Provider } from '../../core';
import { useAppNavigation } from '../../navigation/routes';
import type { ProviderPreset } from '../../providers';
import { useDeleteProviderMutation, useListProvidersQuery } from '../../state/providersApi';
import { AddModelDialog } from './AddModelDialog';
import { AddressConfirmation } from './AddressConfirmation';
import { ProviderFields } from './ProviderFields';
import { ProviderModelList } from './ProviderModelList';
import { ProviderTestPanel } from './ProviderTestPanel';
import { useProviderForm, type SavedProviderForm } from './useProviderForm';
import { useProviderTests } from './useProviderTests';

interface ProviderEditorProps {
  preset: ProviderPreset;
  /** `null` when the editor was opened from the provider picker. */
  savedForm: SavedProviderForm | null;
}

/** Testing and adding a model save the form first, because models belong to a stored provider. */
export function ProviderEditor({ preset, savedForm }: ProviderEditorProps) {
  const { t } = useTranslation(['providers', 'common']);
  const navigation = useAppNavigation();
  const { form, providerId, addressQuestion, submitForm } = useProviderForm(preset, savedForm);
  const { defaultValues, dirtyFields, isDirty } = form.formState;
  const discardGuard = useDiscardGuard(isDirty);
  const tests = useProviderTests();
  const [deleteProvider] = useDeleteProviderMutation();
  const [isAddingModel, setIsAddingModel] = useState(false);

  const provider = useListProvidersQuery().data?.find(({ id }) => id === providerId);
  const isConnectionEdited =
    isDirty && !!(dirtyFields.baseUrl || dirtyFields.apiKey || dirtyFields.headers);
  const testedProvider = isConnectionEdited ? undefined : provider;
  const errorCode = testedProvider?.lastError?.code;
  const needsNewKey = errorCode === 'key_rejected' || errorCode === 'key_missing';

  /** A new provider's editor also closes the picker below it. */
  function closeEditor() {
    navigation.pop(savedForm ? 1 : 2);
  }

  function closeAfterSaving() {
    const isFirstRun = navigation.getState().routes[0]?.name === 'FirstRun';
    if (isFirstRun) navigation.reset({ routes: [{ name: 'Tabs' }] });
    else closeEditor();
  }

  /** A provider without models cannot chat, so an untested one is tested before the editor closes. */
  async function finishSaving({ id, status }: Provider) {
    if (status !== 'untested' || provider?.modelCount) {
      discardGuard.allowExit();
      return closeAfterSaving();
    }
    Keyboard.dismiss();
    const hasPassed = await tests.startTests([id]);
    if (hasPassed && navigation.isFocused()) closeAfterSaving();
  }

  async function deleteAndClose(id: string) {
    tests.stopTests();
    await deleteProvider(id).unwrap();
    discardGuard.allowExit();
    closeEditor();
  }

  function saveForm() {
    submitForm(savedProvider => void finishSaving(savedProvider));
  }

  function testConnection() {
    Keyboard.dismiss();
    submitForm(({ id }) => void tests.startTests([id]));
  }

  return (
    <Screen>
      <AppBar
        title={defaultValues?.name || t(`presets.${preset.id}.title`)}
        subtitle={t(`groups.${preset.group}.subtitle`)}
      >
        <Button label={t('common:save')} variant="text" onPress={saveForm} />
      </AppBar>
      <ProviderModelList
        provider={provider}
        preset={preset}
        onAddModel={() => submitForm(() => setIsAddingModel(true))}
        header={
          <FormProvider {...form}>
            <ProviderFields preset={preset} needsNewKey={needsNewKey} />
            <ProviderTestPanel
              provider={testedProvider}
              tests={tests}
              needsNewKey={needsNewKey}
              onTest={testConnection}
            />
          </FormProvider>
        }
        footer={
          provider && (
            <DeleteRow
              label={t('delete.action')}
              title={t('delete.title', { name: provider.name })}
              message={t('delete.message')}
              onDelete={() => deleteAndClose(provider.id)}
            />
          )
        }
      />
      {providerId && (
        <AddModelDialog
          providerId={providerId}
          visible={isAddingModel}
          onClose={() => setIsAddingModel(false)}
        />
      )}
      <AddressConfirmation question={addressQuestion} />
      <DiscardDialog {...discardGuard.dialogProps} />
    </Screen>
  );
}
