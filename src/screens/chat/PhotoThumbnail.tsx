import { useTranslation } from 'react-i18next';
import { Image } from 'react-native';

import { useServices } from '../../state/hooks';
import { createStyles } from '../../theme';

interface PhotoThumbnailProps {
  path: string;
  index: number;
  size: number;
}

export function PhotoThumbnail({ path, index, size }: PhotoThumbnailProps) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const { fileSystem } = useServices();
  return (
    <Image
      accessible
      accessibilityLabel={t('composer.photo', { number: index + 1 })}
      source={{ uri: fileSystem.getFileUri(path) }}
      resizeMethod="resize"
      style={[styles.image, { width: size, height: size }]}
    />
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  image: { borderRadius: radius.card, backgroundColor: colors.surfaceVariant },
}));
