import { useTranslation } from 'react-i18next';

import { Badge } from '../../components';

export function ScoreBadge({ similarity }: { similarity: number }) {
  const { t } = useTranslation('knowledge');
  return <Badge label={t('source.similarity', { score: similarity.toFixed(2) })} tone="accent" />;
}
