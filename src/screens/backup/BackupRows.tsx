import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListItem } from '../../components';
import { useFormatters } from '../../i18n';
import { useSettings } from '../../state/hooks';
import { ExportSheet } from './ExportSheet';
import { ImportSheet } from './ImportSheet';
import { useBackupImport } from './useBackupImport';

/** "Export backup" and "Import backup", as rows of a `ListGroup`. */
export function BackupRows() {
  const { t } = useTranslation('backup');
  const { formatDate } = useFormatters();
  const { lastBackupAt } = useSettings();
  const [isExportVisible, setIsExportVisible] = useState(false);
  const { state, startImport, closeImport } = useBackupImport();

  return (
    <>
      <ListItem
        icon={Upload}
        title={t('export.title')}
        value={
          lastBackupAt === null
            ? t('export.never')
            : t('export.last', { date: formatDate(lastBackupAt) })
        }
        chevron
        onPress={() => setIsExportVisible(true)}
      />
      <ListItem icon={Download} title={t('import.title')} chevron onPress={startImport} />
      <ExportSheet visible={isExportVisible} onClose={() => setIsExportVisible(false)} />
      <ImportSheet state={state} onChooseFile={startImport} onClose={closeImport} />
    </>
  );
}
