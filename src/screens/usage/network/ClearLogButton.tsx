import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ConfirmDialog, useSnackbar } from '../../../components';
import { useClearRequestLogMutation } from '../../../state/usageApi';

export function ClearLogButton() {
  const { t } = useTranslation('usage', { keyPrefix: 'network.clear' });
  const { showError } = useSnackbar();
  const [clearRequestLog] = useClearRequestLogMutation();
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function clearLog() {
    setIsDialogVisible(false);
    clearRequestLog().unwrap().catch(showError);
  }

  return (
    <>
      <Button label={t('label')} variant="text" onPress={() => setIsDialogVisible(true)} />
      <ConfirmDialog
        visible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
        title={t('title')}
        message={t('message')}
        confirmLabel={t('confirm')}
        destructive
        onConfirm={clearLog}
      />
    </>
  );
}
