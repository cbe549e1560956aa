import { zodResolver } from '@hookform/resolvers/zod';
import Upload from 'lucide-react-native/icons/upload';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { exportFormSchema, type ExportForm } from '../../backup';
import {
  BottomSheet,
  Button,
  ErrorBanner,
  QueryView,
  useSnackbar,
  type OverlayProps,
} from '../../components';
import { useFormatters } from '../../i18n';
import { useGetExportSummaryQuery } from '../../state/backupApi';
import { CountPanel } from './CountPanel';
import { ExportFields } from './ExportFields';
import { ProgressPanel } from './ProgressPanel';
import { useBackupExport } from './useBackupExport';

const defaultValues: ExportForm = { includesKeys: false, passphrase: '', repeatedPassphrase: '' };

export function ExportSheet({ visible, onClose }: OverlayProps) {
  const { t } = useTranslation('backup');
  const { formatByteCount } = useFormatters();
  const { showSnackbar } = useSnackbar();
  const summaryQuery = useGetExportSummaryQuery(undefined, {
    skip: !visible,
    refetchOnMountOrArgChange: true,
  });
  const form = useForm({ defaultValues, resolver: zodResolver(exportFormSchema) });
  const { includesKeys, passphrase } = useWatch({ control: form.control });
  const { progress, error, startExport, cancelExport, clearError } = useBackupExport();
  const isEncrypted = includesKeys || !!passphrase;

  function closeSheet() {
    form.reset();
    clearError();
    onClose();
  }

  const submitForm = form.handleSubmit(async values => {
    if (!(await startExport(values))) return;
    closeSheet();
    showSnackbar({ title: t('export.finished'), tone: 'success' });
  });

  const footer = (
    <>
      {error && <ErrorBanner error={error} />}
      <Button
        label={t(isEncrypted ? 'export.submitEncrypted' : 'export.title')}
        icon={Upload}
        onPress={submitForm}
      />
    </>
  );

  return (
    <BottomSheet
      visible={visible}
      onClose={progress ? cancelExport : closeSheet}
      swipeable={false}
      title={t('export.title')}
      subtitle={
        summaryQuery.data &&
        t('export.size', { size: formatByteCount(summaryQuery.data.byteCount) })
      }
      footer={progress ? <ProgressPanel progress={progress} onCancel={cancelExport} /> : footer}
    >
      <QueryView query={summaryQuery} inline>
        {({ counts, secretCounts }) => (
          <>
            <CountPanel counts={counts} />
            {!progress && (
              <ExportFields form={form} secretCounts={secretCounts} onSubmit={submitForm} />
            )}
          </>
        )}
      </QueryView>
    </BottomSheet>
  );
}
