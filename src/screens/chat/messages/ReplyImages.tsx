import { useTranslation } from 'react-i18next';

import { isUnfinished } from '../../../chat';
import { Text } from '../../../components';
import type { ImageBatchRequest, Message } from '../../../core';
import { countMissingImages, imageSizes } from '../../../images';
import { ImageGrid } from '../../images/ImageGrid';
import { OriginApprovalBanner } from '../../images/OriginApprovalBanner';

export function ReplyImages({
  message,
  request,
}: {
  message: Message;
  request: ImageBatchRequest;
}) {
  const { t } = useTranslation('chat');
  const { id, images, state } = message;
  if (state === 'done' && images.length === 0) {
    return <Text color="textTertiary">{t('reply.imagesDeleted')}</Text>;
  }
  return (
    <>
      <ImageGrid
        paths={images}
        pendingCount={isUnfinished(message) ? countMissingImages(request, images.length) : 0}
        size={imageSizes[request.shape]}
      />
      <OriginApprovalBanner batchId={id} />
    </>
  );
}
