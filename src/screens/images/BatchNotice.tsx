import CircleStop from 'lucide-react-native/icons/circle-stop';
import { useTranslation } from 'react-i18next';

import { Banner, ErrorBanner } from '../../components';
import type { ErrorInfo } from '../../core';
import type { ActiveBatch } from '../../images';
import { useAppDispatch, useServices } from '../../state/hooks';
import { setActiveBatch, setImagePrompt } from '../../state/imagesSlice';
import { useEditProviderAction } from '../chat/messages/useEditProviderAction';
import { useDescribeBatchError } from './imageTexts';

interface BatchNoticeProps {
  batch: ActiveBatch;
  error: ErrorInfo;
  savedCount: number;
}

/** Says why a batch is incomplete, and offers the next step. */
export function BatchNotice({ batch: { id, request }, error, savedCount }: BatchNoticeProps) {
  const { t } = useTranslation(['images', 'common', 'errors']);
  const dispatch = useAppDispatch();
  const { imageGenerator } = useServices();
  const describeBatchError = useDescribeBatchError();
  const nextStep = useEditProviderAction(error, request.modelId) ?? {
    label: t('batch.editPrompt'),
    onPress: () => dispatch(setImagePrompt(request.prompt)),
  };
  const retryBatch = () => imageGenerator.startBatch(request, id);
  const bannerProps = {
    description: describeBatchError(error, request, savedCount),
    onDismiss: () => dispatch(setActiveBatch(null)),
  };

  if (error.code !== 'cancelled') {
    return <ErrorBanner {...bannerProps} error={error} onRetry={retryBatch} actions={[nextStep]} />;
  }
  return (
    <Banner
      {...bannerProps}
      icon={CircleStop}
      title={t('errors:cancelled.title')}
      actions={[{ label: t('common:retry'), onPress: retryBatch }, nextStep]}
    />
  );
}
