import Calendar from 'lucide-react-native/icons/calendar';
import Download from 'lucide-react-native/icons/download';
import Globe from 'lucide-react-native/icons/globe';
import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import type { BackupSummary } from '../../backup';
import { Button, Footnote, ListGroup, ListItem } from '../../components';
import { useFormatters } from '../../i18n';
import { joinCaption } from '../../text';
import { CountPanel } from './CountPanel';

interface ImportSummaryPanelProps {
  summary: BackupSummary;
  onConfirm: () => void;
}

export function ImportSummaryPanel({ summary, onConfirm }: ImportSummaryPanelProps) {
  const { t } = useTranslation('backup');
  const { formatDate, formatTime } = useFormatters();
  const { createdAt, includesKeys } = summary.manifest;
  return (
    <>
      <CountPanel counts={summary.counts} />
      <ListGroup>
        <ListItem
          icon={Calendar}
          title={t('import.createdAt')}
          value={joinCaption([formatDate(createdAt), formatTime(createdAt)])}
        />
        <ListItem
          icon={KeyRound}
          title={t('import.keys')}
          value={t(includesKeys ? 'import.keysIncluded' : 'import.keysExcluded')}
        />
        {summary.hosts.length > 0 && (
          <ListItem
            icon={Globe}
            title={t('import.hosts')}
            subtitle={summary.hosts.join(t('listSeparator'))}
            numberOfLines={0}
          />
        )}
      </ListGroup>
      <Footnote>{t('import.mergeRule')}</Footnote>
      <Button label={t('import.submit')} icon={Download} onPress={onConfirm} />
    </>
  );
}
