import { useState } from 'react';

import { exportBackup, type BackupProgress, type ExportForm } from '../../backup';
import { hasErrorCode, toErrorInfo, type ErrorInfo } from '../../core';
import { useServices } from '../../state/hooks';
import { useCancellation } from './useCancellation';

interface ExportState {
  progress?: BackupProgress | 'cancelling';
  error?: ErrorInfo;
}

export function useBackupExport() {
  const services = useServices();
  const { createSignal, cancelTask } = useCancellation();
  const [state, setState] = useState<ExportState>({});

  /** Resolves with whether the user has shared the backup. */
  async function startExport(form: ExportForm): Promise<boolean> {
    const signal = createSignal();
    setState({ progress: { step: 'collecting' } });
    try {
      const outcome = await exportBackup(services, form, {
        signal,
        onProgress: progress => setState({ progress: signal.aborted ? 'cancelling' : progress }),
      });
      setState({});
      if (outcome === 'shared') services.haptics.playFeedback('success');
      return outcome === 'shared';
    } catch (error) {
      const isCancelled = hasErrorCode(error, 'cancelled');
      if (!isCancelled) services.haptics.playFeedback('error');
      setState(isCancelled ? {} : { error: toErrorInfo(error) });
      return false;
    }
  }

  function cancelExport() {
    setState({ progress: 'cancelling' });
    cancelTask();
  }

  return { ...state, startExport, cancelExport, clearError: () => setState({}) };
}
