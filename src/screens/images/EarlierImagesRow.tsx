import { useTranslation } from 'react-i18next';

import { ListGroup, ListItem } from '../../components';
import { MAX_COUNTED_IMAGES, type HistorySummary } from '../../images';
import { useAppNavigation } from '../../navigation/routes';
import { createStyles } from '../../theme';
import { Thumbnail } from './Thumbnail';

export function EarlierImagesRow({ imageCount, promptCount, newestPath }: HistorySummary) {
  const { t } = useTranslation('images');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const summary =
    imageCount < MAX_COUNTED_IMAGES
      ? t('history.summary', { images: t('imageCount', { count: imageCount }), count: promptCount })
      : t('history.cappedSummary', { imageCount });
  return (
    <ListGroup>
      <ListItem
        leading={<Thumbnail path={newestPath} style={styles.thumbnail} />}
        title={t('history.earlier')}
        subtitle={summary}
        chevron
        onPress={() => navigation.navigate('ImageHistory')}
      />
    </ListGroup>
  );
}

const useStyles = createStyles(({ radius }) => ({
  thumbnail: { width: 36, height: 36, borderRadius: radius.control },
}));
