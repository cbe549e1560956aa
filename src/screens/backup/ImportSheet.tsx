import { useTranslation } from 'react-i18next';

import { BottomSheet, Button, ErrorBanner } from '../../components';
import { ImportResultPanel } from './ImportResultPanel';
import { ImportSummaryPanel } from './ImportSummaryPanel';
import { PassphraseForm } from './PassphraseForm';
import { ProgressPanel } from './ProgressPanel';
import type { ImportState } from './useBackupImport';

interface ImportSheetProps {
  state: ImportState | null;
  onChooseFile: () => void;
  onClose: () => void;
}

export function ImportSheet(props: ImportSheetProps) {
  const { t } = useTranslation('backup');
  return (
    <BottomSheet
      visible={props.state !== null}
      onClose={props.onClose}
      swipeable={false}
      title={t('import.title')}
    >
      <ImportStep {...props} />
    </BottomSheet>
  );
}

function ImportStep({ state, onChooseFile, onClose }: ImportSheetProps) {
  const { t } = useTranslation('backup');
  if (!state) return null;
  switch (state.status) {
    case 'running':
      return <ProgressPanel progress={state.progress} onCancel={onClose} />;
    case 'locked':
      return <PassphraseForm error={state.error} onSubmit={state.submitPassphrase} />;
    case 'confirming':
      return <ImportSummaryPanel summary={state.summary} onConfirm={state.confirmImport} />;
    case 'finished':
      return <ImportResultPanel result={state.result} onClose={onClose} />;
    case 'failed':
      return (
        <>
          <ErrorBanner error={state.error} />
          <Button label={t('import.chooseFile')} onPress={onChooseFile} />
        </>
      );
  }
}
