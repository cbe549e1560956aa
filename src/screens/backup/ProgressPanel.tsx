import { useTranslation } from 'react-i18next';

import type { BackupProgress } from '../../backup';
import { Banner, Button, ProgressBar } from '../../components';

interface ProgressPanelProps {
  progress: BackupProgress | 'cancelling';
  onCancel: () => void;
}

export function ProgressPanel({ progress, onCancel }: ProgressPanelProps) {
  const { t } = useTranslation(['backup', 'common']);
  const isCancelling = progress === 'cancelling';
  const title = t(`progress.${isCancelling ? progress : progress.step}`);
  return (
    <>
      <Banner tone="accent" loading title={title} description={t('progress.keepOpen')}>
        <ProgressBar label={title} progress={isCancelling ? undefined : progress.fraction} />
      </Banner>
      <Button
        label={t('common:cancel')}
        variant="outlined"
        disabled={isCancelling}
        onPress={onCancel}
      />
    </>
  );
}
