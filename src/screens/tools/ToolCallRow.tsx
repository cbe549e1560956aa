import Ban from 'lucide-react-native/icons/ban';
import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleStop from 'lucide-react-native/icons/circle-stop';
import ClockAlert from 'lucide-react-native/icons/clock-alert';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';

import { ActivityRow, Icon, Text } from '../../components';
import type { ToolRun, ToolRunStatus } from '../../core';
import { useFormatters } from '../../i18n';
import { useToolProgress } from '../../state/toolsApi';
import { ToolRunDetails } from './ToolRunDetails';

const statusIcons: Partial<Record<ToolRunStatus, ComponentProps<typeof Icon>>> = {
  finished: { icon: Check, color: 'success' },
  denied: { icon: Ban, color: 'textTertiary' },
  failed: { icon: CircleAlert, color: 'error' },
  timed_out: { icon: ClockAlert, color: 'error' },
  cancelled: { icon: CircleStop, color: 'textTertiary' },
  interrupted: { icon: TriangleAlert, color: 'warning' },
};

interface ToolCallRowProps {
  run: ToolRun;
  /** The `images` of the tool message. */
  imagePaths: readonly string[];
}

/** One tool call as a row of an `ActivityCard`. It expands to the arguments and the result. */
export function ToolCallRow({ run, imagePaths }: ToolCallRowProps) {
  const { t } = useTranslation('tools');
  const { formatDuration } = useFormatters();
  const progress = useToolProgress(run.id);
  const statusIcon = statusIcons[run.status];
  const statusLabel = t(`run.status.${run.status}`);
  const isFinished = run.status === 'finished';

  function getDetail(): string {
    if (isFinished) return formatDuration(run.durationMs ?? 0);
    if (!progress?.total) return statusLabel;
    return `${Math.min(100, Math.round((100 * progress.progress) / progress.total))}%`;
  }

  return (
    <ActivityRow
      icon={Wrench}
      loading={run.status === 'running'}
      title={
        <>
          <Text variant="code">{run.toolName}</Text>
          {run.target && (
            <Text variant="footnote" color="textTertiary">{` · ${run.target.serverName}`}</Text>
          )}
        </>
      }
      trailing={
        statusIcon && (
          <Icon {...statusIcon} size={14} label={isFinished ? statusLabel : undefined} />
        )
      }
      detail={getDetail()}
    >
      <ToolRunDetails run={run} imagePaths={imagePaths} progressMessage={progress?.message} />
    </ActivityRow>
  );
}
