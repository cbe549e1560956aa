import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { importCard, type CardImportResult } from '../../../characters';
import { useSnackbar } from '../../../components';
import type { PickedFile } from '../../../platform';
import { useServices } from '../../../state/hooks';
import type { ImportProgress } from './ImportProgressBar';
import type { ImportReportSheetProps } from './ImportReportSheet';
import { useDescribeImport } from './useDescribeImport';

/** Rejected files come first, then cards with a warning, so that a long report does not hide them. */
function sortBySeverity(results: readonly CardImportResult[]): CardImportResult[] {
  const importedCards = results.filter(result => result.status === 'imported');
  return [
    ...results.filter(result => result.status === 'rejected'),
    ...importedCards.filter(card => card.warnings.length > 0),
    ...importedCards.filter(card => card.warnings.length === 0),
  ];
}

/** Picks and imports card files. One file is reported in a snackbar, and several in a sheet. */
export function useCardImport(onOpenCharacter: (characterId: string) => void) {
  const { t } = useTranslation('characters');
  const services = useServices();
  const describeImport = useDescribeImport();
  const { showSnackbar, showError } = useSnackbar();
  const [progress, setProgress] = useState<ImportProgress | null>(null);
  const [reportedResults, setReportedResults] = useState<CardImportResult[]>([]);

  async function importFiles(files: readonly PickedFile[]): Promise<CardImportResult[]> {
    const results: CardImportResult[] = [];
    for (const file of files) {
      setProgress({ finishedCount: results.length, fileCount: files.length });
      results.push(await importCard(services, file));
    }
    services.notifyDataChanged(['Character']);
    setProgress(null);
    return results;
  }

  function showResult(result: CardImportResult) {
    const action =
      result.status === 'imported'
        ? { label: t('import.open'), onPress: () => onOpenCharacter(result.characterId) }
        : { label: t('import.tryAnother'), onPress: importCards };
    showSnackbar({ ...describeImport(result), action });
  }

  function reportResults(results: CardImportResult[]) {
    const [firstResult] = results;
    if (!firstResult) return;
    const hasRejection = results.some(result => result.status === 'rejected');
    services.haptics.playFeedback(hasRejection ? 'error' : 'success');
    if (results.length === 1) showResult(firstResult);
    else setReportedResults(sortBySeverity(results));
  }

  async function importCards() {
    try {
      const files = await services.documentPicker.pickFiles({ allowsMultiple: true });
      reportResults(await importFiles(files));
    } catch (error) {
      showError(error);
    }
  }

  const reportProps: ImportReportSheetProps = {
    results: reportedResults,
    onOpenCharacter,
    onClose: () => setReportedResults([]),
  };
  return { importCards, progress, reportProps };
}
