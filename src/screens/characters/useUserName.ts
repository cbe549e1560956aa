import { useTranslation } from 'react-i18next';

import { useSettings } from '../../state/hooks';

/** The name that replaces `{{user}}`: the setting, or the translation of "User". */
export function useUserName(): string {
  const { t } = useTranslation('characters');
  return useSettings().userName || t('defaultUserName');
}
