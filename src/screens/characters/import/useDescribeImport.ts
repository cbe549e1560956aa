import { useTranslation } from 'react-i18next';

import type { CardImportResult, ImportedCard, RejectedCard } from '../../../characters';
import { useTranslateError } from '../../../i18n';
import { joinCaption } from '../../../text';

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
    spec,
    warnings,
    lorebookEntryCount,
  }: ImportedCard): ImportDescription {
    return {
      tone: warnings.length > 0 ? 'warning' : 'success',
      title: t('import.imported', { name }),
      description: joinCaption([
        t(`import.specs.${spec}`),
        lorebookEntryCount > 0 && t('import.lorebook', { count: lorebookEntryCount }),
        ...warnings.map(warning => t(`import.warnings.${warning}`)),
      ]),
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
          : joinCaption([fileName, description]),
    };
  }

  return result =>
    result.status === 'imported' ? describeImportedCard(result) : describeRejectedCard(result);
}
