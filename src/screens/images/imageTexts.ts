import { useTranslation } from 'react-i18next';

import type { ErrorInfo, GeneratedImage, ImageBatchRequest } from '../../core';
import { useFormatters, useTranslateError } from '../../i18n';
import { joinCaption } from '../../text';

/** Returns a function that gives an image's model, dimensions and time. */
export function useDescribeImage() {
  const { t } = useTranslation('images');
  const { formatRecentTime } = useFormatters();
  return ({ modelName, width, height, createdAt }: GeneratedImage) =>
    joinCaption([modelName, t('dimensions', { width, height }), formatRecentTime(createdAt)]);
}

/** Returns a function that gives the cause of a batch's failure, and how many images it saved. */
export function useDescribeBatchError() {
  const { t } = useTranslation('images');
  const translateError = useTranslateError();
  return (error: ErrorInfo, request: ImageBatchRequest, savedCount: number) => {
    const { description } = translateError(error);
    if (savedCount === 0) return description;
    return t('batch.partial', { savedCount, requestedCount: request.count, description });
  };
}
