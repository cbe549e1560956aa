import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components';
import { useAppNavigation } from '../../navigation/routes';
import { ImportSheet } from './ImportSheet';
import { useBackupImport } from './useBackupImport';

interface RestoreButtonProps {
  /** While `isRestoring`, the screen must stay mounted, or the user would not see the result. */
  onRestoringChange: (isRestoring: boolean) => void;
}

/** Imports a backup on first run, and opens the tabs once the user has closed the result. */
export function RestoreButton({ onRestoringChange }: RestoreButtonProps) {
  const { t } = useTranslation('backup');
  const navigation = useAppNavigation();
  const { state, startImport, closeImport } = useBackupImport();
  const isRestoring = state !== null;
  useEffect(() => onRestoringChange(isRestoring), [isRestoring, onRestoringChange]);

  function closeSheet() {
    if (state?.status === 'finished') navigation.reset({ routes: [{ name: 'Tabs' }] });
    else closeImport();
  }

  return (
    <>
      <Button label={t('import.restore')} variant="text" onPress={startImport} />
      <ImportSheet state={state} onChooseFile={startImport} onClose={closeSheet} />
    </>
  );
}
