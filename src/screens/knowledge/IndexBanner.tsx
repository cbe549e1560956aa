import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';

import { Banner, useSnackbar, type ButtonProps } from '../../components';
import {
  isEmbedModelMissing,
  rebuildIndex,
  resumeRebuild,
  type KnowledgeOverview,
} from '../../knowledge';
import { useServices } from '../../state/hooks';
import { useSaveSettings } from './useSaveSettings';

interface IndexBannerProps {
  overview: KnowledgeOverview;
  onChooseModel: () => void;
}

/** Explains why the documents cannot be searched, and offers the remedy. Otherwise it is absent. */
export function IndexBanner({ overview, onChooseModel }: IndexBannerProps) {
  const { knowledgeBase, status, rebuildReason, chunkCount } = overview;
  const { t } = useTranslation('knowledge');
  const services = useServices();
  const { showError } = useSnackbar();
  const saveSettings = useSaveSettings(knowledgeBase.folderId);
  const isModelMissing = isEmbedModelMissing(knowledgeBase);
  const modelActions: ButtonProps[] = [
    { label: t('noModel.choose'), variant: 'filled', onPress: onChooseModel },
    { label: t('noModel.useKeywords'), onPress: () => saveSettings({ searchMode: 'keyword' }) },
  ];

  if (rebuildReason) {
    const isResumable = rebuildReason === 'rebuild_interrupted';
    const startRebuild = isResumable ? resumeRebuild : rebuildIndex;
    const rebuildAction: ButtonProps = {
      label: t(isResumable ? 'rebuild.resume' : 'rebuild.action'),
      icon: RefreshCw,
      variant: 'filled',
      onPress: () => startRebuild(services, knowledgeBase.folderId).catch(showError),
    };
    return (
      <Banner
        tone="warning"
        title={t('rebuild.needed')}
        description={t('rebuild.description', {
          reason: t(`rebuild.reasons.${rebuildReason}`),
          count: status.documentCount,
        })}
        actions={isModelMissing ? modelActions : [rebuildAction]}
        actionDetail={
          isModelMissing || isResumable ? undefined : t('passageCount', { count: chunkCount })
        }
      />
    );
  }
  if (isModelMissing) {
    return (
      <Banner
        tone="warning"
        title={t('noModel.title')}
        description={t('noModel.description')}
        actions={modelActions}
      />
    );
  }
  if (status.availability !== 'rebuilding') return null;
  return (
    <Banner
      tone="accent"
      icon={RefreshCw}
      title={t('rebuild.running')}
      description={t('rebuild.runningDescription')}
    />
  );
}
