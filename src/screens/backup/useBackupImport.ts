import { useState } from 'react';

import {
  importBackup,
  type BackupProgress,
  type BackupSummary,
  type ImportResult,
} from '../../backup';
import { createCancellablePromise, hasErrorCode, toErrorInfo, type ErrorInfo } from '../../core';
import type { PickedFile } from '../../platform';
import { useServices } from '../../state/hooks';
import { useCancellation } from './useCancellation';

export type ImportState =
  | { status: 'running'; progress: BackupProgress | 'cancelling' }
  | { status: 'locked'; error: ErrorInfo | null; submitPassphrase: (passphrase: string) => void }
  | { status: 'confirming'; summary: BackupSummary; confirmImport: () => void }
  | { status: 'finished'; result: ImportResult }
  | { status: 'failed'; error: ErrorInfo };

export function useBackupImport() {
  const services = useServices();
  const { createSignal, cancelTask } = useCancellation();
  const [state, setState] = useState<ImportState | null>(null);

  function importFile(file: PickedFile): Promise<ImportResult> {
    const signal = createSignal();

    function waitForInput<Input>(createState: (resolve: (input: Input) => void) => ImportState) {
      return createCancellablePromise<Input>(signal, resolve => {
        setState(createState(resolve));
      });
    }

    return importBackup(services, file, {
      signal,
      onProgress: progress =>
        setState({ status: 'running', progress: signal.aborted ? 'cancelling' : progress }),
      requestPassphrase: error =>
        waitForInput<string>(submitPassphrase => ({
          status: 'locked',
          error: error && toErrorInfo(error),
          submitPassphrase,
        })),
      confirmImport: summary =>
        waitForInput<void>(confirmImport => ({ status: 'confirming', summary, confirmImport })),
    });
  }

  async function startImport() {
    try {
      const [file] = await services.documentPicker.pickFiles({ allowsMultiple: false });
      if (!file) return;
      setState({ status: 'finished', result: await importFile(file) });
      services.haptics.playFeedback('success');
    } catch (error) {
      if (hasErrorCode(error, 'cancelled')) return setState(null);
      setState({ status: 'failed', error: toErrorInfo(error) });
      services.haptics.playFeedback('error');
    }
  }

  /** An unfinished import keeps its state until it has rolled back and deleted its files. */
  function closeImport() {
    if (state?.status === 'finished' || state?.status === 'failed') return setState(null);
    if (state?.status === 'running') setState({ status: 'running', progress: 'cancelling' });
    cancelTask();
  }

  return { state, startImport, closeImport };
}
