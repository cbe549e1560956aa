import Trash2 from 'lucide-react-native/icons/trash-2';
import { useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { eraseAllData } from '../../backup';
import {
  Banner,
  Button,
  ConfirmDialog,
  Dialog,
  ErrorBanner,
  ListGroup,
  ListItem,
} from '../../components';
import { toErrorInfo, type ErrorInfo } from '../../core';
import { useFormatters } from '../../i18n';
import { RelaunchContext, useServices, useSettings } from '../../state/hooks';

export function EraseDataRow() {
  const { t } = useTranslation(['backup', 'common']);
  const { formatDate } = useFormatters();
  const services = useServices();
  const { lastBackupAt } = useSettings();
  const relaunch = useContext(RelaunchContext);
  const [status, setStatus] = useState<'idle' | 'confirming' | 'erasing'>('idle');
  const [eraseError, setEraseError] = useState<ErrorInfo | null>(null);

  async function eraseData() {
    setStatus('erasing');
    try {
      await eraseAllData(services);
      relaunch();
    } catch (error) {
      setStatus('idle');
      setEraseError(toErrorInfo(error));
    }
  }

  function closeConfirmation() {
    if (status === 'confirming') setStatus('idle');
  }

  return (
    <ListGroup>
      <ListItem
        icon={Trash2}
        tone="error"
        title={t('erase.label')}
        onPress={() => setStatus('confirming')}
      />
      <ConfirmDialog
        visible={status !== 'idle'}
        title={t('erase.title')}
        message={t('erase.message')}
        confirmLabel={t('erase.confirm')}
        destructive
        loading={status === 'erasing'}
        onConfirm={eraseData}
        onClose={closeConfirmation}
      >
        {lastBackupAt === null ? (
          <Banner tone="warning" title={t('erase.noBackup')} />
        ) : (
          <Banner title={t('erase.lastBackup', { date: formatDate(lastBackupAt) })} />
        )}
      </ConfirmDialog>
      {eraseError && (
        <Dialog
          visible
          title={t('erase.failed')}
          onClose={relaunch}
          footer={<Button label={t('common:close')} variant="outlined" onPress={relaunch} />}
        >
          <ErrorBanner error={eraseError} />
        </Dialog>
      )}
    </ListGroup>
  );
}
