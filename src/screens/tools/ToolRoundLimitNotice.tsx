import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components';
import { MAX_TOOL_ROUNDS } from '../../core';

export function ToolRoundLimitNotice() {
  const { t } = useTranslation('tools');
  return (
    <Banner
      silent
      tone="warning"
      icon={Wrench}
      title={t('roundLimit.title')}
      description={t('roundLimit.description', { maxRound: MAX_TOOL_ROUNDS })}
    />
  );
}
