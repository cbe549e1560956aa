import { useTranslation } from 'react-i18next';

import type { CardImportResult, ImportedCard, RejectedCard } from '../../../characters';
import { useTranslateError } from '../../../i18n';

export interface ImportDescription {
  tone: 'success' | 'warning' | 'error';
  title: string;
  description: string;
}

/** Returns a function that words the result of one file, for the snackbar and for the report. */
export function useDescribeImport(): (result: CardImportResult) => ImportDescription {
  const { t } = useTranslation('characters');
  const translateError = useTranslateError();

  function describeImportedCard({
    name,
    warnings,
    lorebookEntryCount,
  }: ImportedCard): ImportDescription {
    const sentences: string[] = warnings.map(warning => t(`import.warnings.${warning}`));
    if (lorebookEntryCount > 0) sentences.push(t('import.lorebook', { count: lorebookEntryCount }));
    return {
      tone: warnings.length > 0 ? 'warning' : 'success',
      title: t('import.imported', { name }),
      description: sentences.join(' '),
    };
  }

  function describeRejectedCard({ fileName, error }: RejectedCard): ImportDescription {
    const { title, description } = translateError(error);
    return {
      tone: 'error',
      title,
      description:
        error.code === 'card_not_recognized'
          ? t('import.noCardData', { fileName })
          : `${fileName} · ${description}`,
    };
  }

  return result =>
    result.status === 'imported' ? describeImportedCard(result) : describeRejectedCard(result);
}
