import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  AppBar,
  Button,
  DeleteRow,
  DiscardDialog,
  FormScrollView,
  QueryStatus,
  Screen,
  useDiscardGuard,
  useSnackbar,
} from '../../components';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import {
  createModelSettingsForm,
  getSupportedCapabilities,
  modelSettingsSchema,
} from '../../providers';
import {
  useDeleteModelMutation,
  useGetModelQuery,
  useUpdateModelMutation,
} from '../../state/providersApi';
import { joinCaption } from '../../text';
import { FavoriteButton } from './FavoriteButton';
import type { ProviderModel } from './modelList';
import { ModelSettingsFields } from './ModelSettingsFields';

export function ModelSettingsScreen({ route }: ScreenProps<'ModelSettings'>) {
  const { t } = useTranslation('models');
  const query = useGetModelQuery(route.params.modelId);
  if (query.data) return <ModelEditor {...query.data} />;
  return (
    <Screen>
      <AppBar title={t('settings.title')} />
      <QueryStatus query={query} />
    </Screen>
  );
}

function ModelEditor({ model, provider }: ProviderModel) {
  const { t } = useTranslation(['models', 'common']);
  const navigation = useAppNavigation();
  const { showError, showSnackbar } = useSnackbar();
  const [updateModel] = useUpdateModelMutation();
  const [deleteModel] = useDeleteModelMutation();
  const form = useForm({
    defaultValues: createModelSettingsForm(model),
    resolver: zodResolver(modelSettingsSchema),
  });
  const { isDirty, isSubmitting } = form.formState;
  const discardGuard = useDiscardGuard(isDirty);

  function closeEditor() {
    discardGuard.allowExit();
    navigation.goBack();
  }

  const saveSettings = form.handleSubmit(
    changes => updateModel({ modelId: model.id, changes }).unwrap().then(closeEditor, showError),
    () => showSnackbar({ tone: 'error', title: t('settings.invalid') })
  );

  return (
    <Screen>
      <AppBar title={t('settings.title')} subtitle={joinCaption([provider.name, model.remoteId])}>
        <FavoriteButton model={model} />
        <Button
          label={t('common:save')}
          variant="text"
          disabled={isSubmitting}
          onPress={saveSettings}
        />
      </AppBar>
      <FormScrollView>
        <ModelSettingsFields
          form={form}
          supportedCapabilities={getSupportedCapabilities(provider)}
        />
        <DeleteRow
          label={t('settings.delete')}
          title={t('settings.deleteTitle', { name: model.displayName })}
          message={t('settings.deleteMessage')}
          onDelete={() => deleteModel(model.id).unwrap().then(closeEditor)}
        />
      </FormScrollView>
      <DiscardDialog {...discardGuard.dialogProps} />
    </Screen>
  );
}
