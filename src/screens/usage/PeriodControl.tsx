import { useTranslation } from 'react-i18next';

import { SegmentedControl } from '../../components';
import type { Period } from '../../usage';

interface PeriodControlProps {
  periods: readonly Period[];
  value: Period;
  onChange: (period: Period) => void;
}

export function PeriodControl({ periods, value, onChange }: PeriodControlProps) {
  const { t } = useTranslation('usage');
  const options = periods.map(period => ({ value: period, label: t(`periods.${period}`) }));
  return (
    <SegmentedControl label={t('period')} options={options} value={value} onChange={onChange} />
  );
}
