import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { AppBar, IconButton, Screen, ScreenFooter } from '../../components';
import type { ScreenProps } from '../../navigation/routes';
import { useFindImageByPathQuery } from '../../state/imagesApi';
import { ExportActions } from './ExportActions';
import { useImageHistory } from './useImageHistory';
import { DeleteImageButton } from './viewer/DeleteImageButton';
import { ImagePager } from './viewer/ImagePager';
import { PromptRow } from './viewer/PromptRow';

/** The next page of the history is read when this few images remain. */
const PRELOAD_THRESHOLD = 5;

export function ImageViewerScreen({ navigation, route: { params } }: ScreenProps<'ImageViewer'>) {
  const { t } = useTranslation('images');
  const history = useImageHistory({ skip: params.paths !== undefined });
  const paths = params.paths ?? history.images.map(({ path }) => path);
  const index = Math.max(paths.indexOf(params.path), 0);
  const image = useFindImageByPathQuery(params.path).data;

  function showImage(nextIndex: number) {
    navigation.setParams({ path: paths[nextIndex] });
    if (nextIndex >= paths.length - PRELOAD_THRESHOLD) history.loadNextPage();
  }

  function showRemainingImage() {
    const path = paths[index + 1] ?? paths[index - 1];
    if (path) navigation.setParams({ path, paths: params.paths?.toSpliced(index, 1) });
    else navigation.goBack();
  }

  const hasMultipleImages = paths.length > 1;
  const position = t('viewer.position', { number: index + 1, total: paths.length });
  return (
    <Screen>
      <AppBar title={params.paths && hasMultipleImages ? position : t('viewer.title')}>
        {hasMultipleImages && (
          <>
            <IconButton
              icon={ChevronLeft}
              label={t('viewer.previous')}
              disabled={index === 0}
              onPress={() => showImage(index - 1)}
            />
            <IconButton
              icon={ChevronRight}
              label={t('viewer.next')}
              disabled={index === paths.length - 1}
              onPress={() => showImage(index + 1)}
            />
          </>
        )}
        {image && <DeleteImageButton image={image} onDeleted={showRemainingImage} />}
      </AppBar>
      <ImagePager
        paths={paths}
        index={index}
        label={image?.prompt ?? t('viewer.title')}
        onChangeIndex={showImage}
      />
      <ScreenFooter>
        {image && <PromptRow image={image} />}
        <ExportActions paths={[params.path]} />
      </ScreenFooter>
    </Screen>
  );
}
