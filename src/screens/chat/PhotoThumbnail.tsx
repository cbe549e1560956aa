import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '../../navigation/routes';
import { ThumbnailButton } from '../images/Thumbnail';

interface PhotoThumbnailProps {
  path: string;
  /** All the photos of the message, which the viewer pages through. */
  paths: string[];
  onLongPress: () => void;
}

export function PhotoThumbnail({ path, paths, onLongPress }: PhotoThumbnailProps) {
  const { t } = useTranslation('chat');
  const navigation = useAppNavigation();
  const size = paths.length === 1 ? 180 : 88;
  return (
    <ThumbnailButton
      path={path}
      label={t('composer.photo', { number: paths.indexOf(path) + 1 })}
      onPress={() => navigation.navigate('ImageViewer', { path, paths })}
      onLongPress={onLongPress}
      style={{ width: size, height: size }}
    />
  );
}
