import KeyRound from 'lucide-react-native/icons/key-round';
import { useTranslation } from 'react-i18next';

import type { ImportResult } from '../../backup';
import { Banner, Button, Section } from '../../components';
import { CountPanel } from './CountPanel';

interface ImportResultPanelProps {
  result: ImportResult;
  onClose: () => void;
}

export function ImportResultPanel({ result, onClose }: ImportResultPanelProps) {
  const { hasChanges, addedCounts, namesWithoutKey, folderNamesToRebuild } = result;
  const { t } = useTranslation(['backup', 'common']);
  const outcome = hasChanges ? 'imported' : 'unchanged';
  return (
    <>
      <Banner
        tone="success"
        title={t(`result.${outcome}.title`)}
        description={t(`result.${outcome}.description`)}
      />
      {Object.values(addedCounts).some(count => count > 0) && (
        <Section title={t('result.added')}>
          <CountPanel counts={addedCounts} />
        </Section>
      )}
      {namesWithoutKey.length > 0 && (
        <Banner
          tone="warning"
          icon={KeyRound}
          title={t('result.keyMissing.title')}
          description={t('result.keyMissing.description', {
            names: namesWithoutKey.join(t('listSeparator')),
          })}
        />
      )}
      {folderNamesToRebuild.length > 0 && (
        <Banner
          tone="warning"
          title={t('result.needsRebuild.title')}
          description={t('result.needsRebuild.description', {
            names: folderNamesToRebuild.join(t('listSeparator')),
          })}
        />
      )}
      <Button label={t('common:done')} onPress={onClose} />
    </>
  );
}
