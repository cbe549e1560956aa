import { useTranslation } from 'react-i18next';

import { TextPromptDialog, type OverlayProps } from '../../components';
import { useAppNavigation } from '../../navigation/routes';
import { useAddModelMutation } from '../../state/providersApi';

export function AddModelDialog({
  providerId,
  ...overlayProps
}: OverlayProps & { providerId: string }) {
  const { t } = useTranslation(['providers', 'common']);
  const navigation = useAppNavigation();
  const [addModel] = useAddModelMutation();

  // The capabilities of an added model are a guess, so its settings open for review.
  async function addAndOpenModel(remoteId: string) {
    const model = await addModel({ providerId, remoteId }).unwrap();
    navigation.navigate('ModelSettings', { modelId: model.id });
  }

  return (
    <TextPromptDialog
      title={t('models.add')}
      message={t('models.addMessage')}
      label={t('models.id')}
      confirmLabel={t('common:add')}
      mono
      onSubmit={addAndOpenModel}
      {...overlayProps}
    />
  );
}
