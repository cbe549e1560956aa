import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { getHost } from '../../http';
import { useAppSelector, useServices } from '../../state/hooks';
import { selectRequestedOrigin } from '../../state/imagesSlice';

/** Shown while the batch waits for permission to download from an origin. */
export function OriginApprovalBanner({ batchId }: { batchId: string }) {
  const origin = useAppSelector(state => selectRequestedOrigin(state, batchId));
  return origin ? <OriginQuestion origin={origin} /> : null;
}

function OriginQuestion({ origin }: { origin: string }) {
  const { t } = useTranslation('images');
  const { haptics, imageOriginApprovals } = useServices();
  const { decideOrigin } = imageOriginApprovals;

  useEffect(() => haptics.playFeedback('warning'), [haptics, origin]);

  return (
    <Banner
      tone="warning"
      icon={ShieldAlert}
      title={t('origin.title', { host: getHost(origin) })}
      description={t('origin.description')}
      actions={[
        { label: t('origin.deny'), onPress: () => decideOrigin(origin, 'deny') },
        {
          label: t('origin.allow'),
          variant: 'filled',
          onPress: () => decideOrigin(origin, 'allow'),
        },
      ]}
    />
  );
}
