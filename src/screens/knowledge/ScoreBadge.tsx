import { useTranslation } from 'react-i18next';

import { Badge } from '../../components';

export function ScoreBadge({ similarity }: { similarity: number | null }) {
  const { t } = useTranslation('knowledge');
  const label =
    similarity === null
      ? t('source.keywordMatch')
      : t('source.similarity', { score: similarity.toFixed(2) });
  return <Badge label={label} tone="accent" />;
}
