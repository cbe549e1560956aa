import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { toErrorInfo } from '../../core';
import { useTranslateError } from '../../i18n';
import { Button, type ButtonProps } from '../buttons/Button';
import { Dialog } from '../overlays/Dialog';
import { Text } from '../primitives/Text';
import { Banner, type BannerProps } from './Banner';

interface ErrorBannerProps extends Partial<BannerProps> {
  /** A thrown value or a stored `ErrorInfo`. `title` and `description` replace its translation. */
  error: unknown;
  onRetry?: () => void;
}

export function ErrorBanner({
  error,
  onRetry,
  title,
  description,
  actions = [],
  ...bannerProps
}: ErrorBannerProps) {
  const { t } = useTranslation();
  const translateError = useTranslateError();
  const [isDetailVisible, setIsDetailVisible] = useState(false);
  const errorText = translateError(error);
  const { detail } = toErrorInfo(error);
  const closeDetail = () => setIsDetailVisible(false);

  const allActions: ButtonProps[] = [...actions];
  if (onRetry) {
    allActions.unshift({ label: t('retry'), icon: RefreshCw, variant: 'filled', onPress: onRetry });
  }
  if (detail) allActions.push({ label: t('details'), onPress: () => setIsDetailVisible(true) });

  return (
    <>
      <Banner
        tone="error"
        title={title ?? errorText.title}
        description={description ?? errorText.description}
        actions={allActions}
        {...bannerProps}
      />
      <Dialog
        visible={isDetailVisible}
        title={t('details')}
        onClose={closeDetail}
        footer={<Button label={t('close')} variant="outlined" onPress={closeDetail} />}
      >
        <Text variant="code" color="textSecondary" selectable>
          {detail}
        </Text>
      </Dialog>
    </>
  );
}
