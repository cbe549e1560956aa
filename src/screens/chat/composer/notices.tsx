import ImageOff from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import { Banner } from '../../../components';
import type { PhotoSource } from './AttachButton';

export function PermissionNotice({
  permission,
  onDismiss,
}: {
  permission: PhotoSource | 'saving';
  onDismiss: () => void;
}) {
  const { t } = useTranslation('chat');
  return (
    <Banner
      tone="neutral"
      icon={ImageOff}
      title={t(`notices.${permission}.title`)}
      description={t(`notices.${permission}.description`)}
      actions={[{ label: t('notices.openSettings'), onPress: () => Linking.openSettings() }]}
      onDismiss={onDismiss}
    />
  );
}

export function ModelMissingNotice({ onChooseModel }: { onChooseModel: () => void }) {
  const { t } = useTranslation(['chat', 'errors']);
  return (
    <Banner
      tone="warning"
      title={t('errors:model_missing.title')}
      description={t('errors:model_missing.description')}
      actions={[{ label: t('chooseModel'), variant: 'filled', onPress: onChooseModel }]}
    />
  );
}

export function NoVisionNotice({
  modelName,
  onChooseModel,
}: {
  modelName: string;
  onChooseModel: () => void;
}) {
  const { t } = useTranslation('chat');
  return (
    <Banner
      tone="warning"
      icon={ImageOff}
      title={t('notices.noVision.title', { model: modelName })}
      description={t('notices.noVision.description')}
      actions={[{ label: t('switchModel'), variant: 'filled', onPress: onChooseModel }]}
    />
  );
}
