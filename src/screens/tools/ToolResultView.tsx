import FileText from 'lucide-react-native/icons/file-text';
import FileX from 'lucide-react-native/icons/file-x';
import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import { Footnote } from '../../components';
import type { ToolResultItem } from '../../core';
import { useServices } from '../../state/hooks';
import { createStyles } from '../../theme';
import { indentJson } from '../../tools';
import { ToolText } from './ToolText';

const MAX_IMAGE_HEIGHT = 360;

interface ToolResultViewProps {
  item: ToolResultItem;
  toolName: string;
  imagePaths: readonly string[];
}

export function ToolResultView({ item, toolName, imagePaths }: ToolResultViewProps) {
  const { t } = useTranslation('tools');
  const { fileSystem } = useServices();
  const styles = useStyles();

  switch (item.type) {
    case 'text':
    case 'structured':
      return <ResultText text={item.text} />;
    case 'image': {
      const path = imagePaths[item.imageIndex];
      if (!path) return null;
      const aspectRatio = item.width / item.height;
      const maxWidth = Math.min(item.width, MAX_IMAGE_HEIGHT * aspectRatio);
      return (
        <Image
          accessible
          aria-label={t('run.image', { name: toolName })}
          source={{ uri: fileSystem.getFileUri(path) }}
          resizeMethod="resize"
          style={[styles.image, { aspectRatio, maxWidth }]}
        />
      );
    }
    case 'resource':
      return (
        <>
          <Footnote icon={FileText}>{item.name ? `${item.name} · ${item.uri}` : item.uri}</Footnote>
          {item.text !== '' && <ResultText text={item.text} />}
        </>
      );
    case 'unsupported':
      return (
        <Footnote icon={FileX}>{t('run.unsupported', { contentType: item.contentType })}</Footnote>
      );
  }
}

/** Many tools return compact JSON as text, which is indented for reading. */
function ResultText({ text }: { text: string }) {
  const json = indentJson(text);
  return <ToolText text={json ?? text} isJson={json !== null} />;
}

const useStyles = createStyles(({ radius }) => ({
  image: { width: '100%', borderRadius: radius.small },
}));
