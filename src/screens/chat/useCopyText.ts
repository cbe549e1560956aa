import { useTranslation } from 'react-i18next';

import { useSnackbar } from '../../components';
import { useServices } from '../../state/hooks';

export function useCopyText() {
  const { t } = useTranslation();
  const { clipboard } = useServices();
  const { showSnackbar } = useSnackbar();
  return (text: string) => {
    clipboard.setText(text);
    showSnackbar({ title: t('copied'), tone: 'success' });
  };
}
