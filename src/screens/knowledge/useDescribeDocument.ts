import { useTranslation } from 'react-i18next';

import type { KnowledgeDocument } from '../../core';
import { useFormatters } from '../../i18n';
import { joinCaption } from '../../text';

/** Returns a function that gives, for example, "412 KB · 38 passages". */
export function useDescribeDocument() {
  const { t } = useTranslation('knowledge');
  const { formatByteCount } = useFormatters();
  return ({ isPasted, bytes, chunkCount }: KnowledgeDocument) =>
    joinCaption([
      isPasted && t('documents.pasted'),
      formatByteCount(bytes),
      chunkCount !== null && t('passageCount', { count: chunkCount }),
    ]);
}
