import { useTranslation } from 'react-i18next';

import { ErrorBanner, Text } from '../../components';
import type { ToolRun } from '../../core';
import { isOutcomeUnknown, MAX_RESULT_LENGTH } from '../../tools';
import { ToolResultView } from './ToolResultView';
import { ToolText } from './ToolText';

interface ToolRunDetailsProps {
  run: ToolRun;
  imagePaths: readonly string[];
  progressMessage: string | undefined;
}

export function ToolRunDetails({ run, imagePaths, progressMessage }: ToolRunDetailsProps) {
  const { t } = useTranslation('tools');

  function getNote(): string | undefined {
    if (run.status === 'running') return progressMessage;
    if (run.status === 'denied' || run.status === 'cancelled') return t('run.notSent');
    if (isOutcomeUnknown(run)) return t('run.outcomeUnknown');
    if (run.isTruncated) return t('run.truncated', { length: MAX_RESULT_LENGTH });
    return run.status === 'finished' && run.items.length === 0 ? t('run.emptyResult') : undefined;
  }

  const note = getNote();
  return (
    <>
      <Text variant="caption" color="textTertiary">
        {t('run.arguments')}
      </Text>
      <ToolText text={run.argumentsJson} isJson />
      {run.items.length > 0 && (
        <Text variant="caption" color="textTertiary">
          {t('run.result')}
        </Text>
      )}
      {run.items.map((item, index) => (
        <ToolResultView key={index} item={item} toolName={run.toolName} imagePaths={imagePaths} />
      ))}
      {run.error && run.status !== 'interrupted' && <ErrorBanner error={run.error} />}
      {!!note && (
        <Text variant="footnote" color="textSecondary">
          {note}
        </Text>
      )}
    </>
  );
}
