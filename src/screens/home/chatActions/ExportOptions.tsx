import Braces from 'lucide-react-native/icons/braces';
import FileText from 'lucide-react-native/icons/file-text';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { exportChat, type ChatFileFormat } from '../../../chat';
import { Footnote, ListGroup, ListItem, Spinner, useSnackbar } from '../../../components';
import { useServices } from '../../../state/hooks';

const options = [
  { format: 'md', icon: FileText },
  { format: 'json', icon: Braces },
] as const;

export function ExportOptions({ chatId, onFinished }: { chatId: string; onFinished: () => void }) {
  const { t } = useTranslation('home');
  const services = useServices();
  const { showError } = useSnackbar();
  const [runningFormat, setRunningFormat] = useState<ChatFileFormat | null>(null);

  async function shareChat(format: ChatFileFormat) {
    setRunningFormat(format);
    try {
      const result = await exportChat(services, chatId, format, {
        ...t('authors', { returnObjects: true }),
        untitled: t('newChat'),
        image: t('export.image'),
      });
      if (result === 'shared') services.haptics.playFeedback('success');
      onFinished();
    } catch (error) {
      services.haptics.playFeedback('error');
      showError(error);
    } finally {
      setRunningFormat(null);
    }
  }

  return (
    <>
      <ListGroup>
        {options.map(({ format, icon }) => (
          <ListItem
            key={format}
            icon={icon}
            title={t(`export.${format}.title`)}
            subtitle={t(`export.${format}.description`)}
            numberOfLines={2}
            accessory={runningFormat === format && <Spinner />}
            disabled={runningFormat !== null}
            onPress={() => shareChat(format)}
          />
        ))}
      </ListGroup>
      <Footnote>{t('export.note')}</Footnote>
    </>
  );
}
