import Images from 'lucide-react-native/icons/images';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import {
  AppBar,
  EmptyState,
  ErrorBanner,
  QueryView,
  Screen,
  SkeletonBlock,
} from '../../components';
import type { GeneratedImage } from '../../core';
import { useAppNavigation, type ScreenProps } from '../../navigation/routes';
import { createStyles } from '../../theme';
import { ThumbnailButton } from './Thumbnail';
import { useImageHistory } from './useImageHistory';

const COLUMN_COUNT = 3;

export function ImageHistoryScreen({ navigation }: ScreenProps<'ImageHistory'>) {
  const { t } = useTranslation('images');
  const styles = useStyles();
  const { query, images, loadNextPage } = useImageHistory();
  return (
    <Screen>
      <AppBar title={t('history.title')} />
      <QueryView query={query} skeleton={<TileSkeleton />}>
        {() => (
          <FlatList
            data={images}
            numColumns={COLUMN_COUNT}
            renderItem={({ item }) => <HistoryTile path={item.path} prompt={item.prompt} />}
            initialNumToRender={7}
            windowSize={5}
            onEndReached={loadNextPage}
            contentContainerStyle={styles.content}
            ListEmptyComponent={
              <EmptyState
                icon={Images}
                title={t('history.emptyTitle')}
                description={t('history.emptyDescription')}
                action={{ label: t('history.emptyAction'), onPress: () => navigation.goBack() }}
              />
            }
            ListFooterComponent={
              query.error && <ErrorBanner error={query.error} onRetry={query.refetch} />
            }
          />
        )}
      </QueryView>
    </Screen>
  );
}

const HistoryTile = memo(function HistoryTile({
  path,
  prompt,
}: Pick<GeneratedImage, 'path' | 'prompt'>) {
  const styles = useStyles();
  const navigation = useAppNavigation();
  return (
    <View style={styles.cell}>
      <ThumbnailButton
        path={path}
        label={prompt}
        onPress={() => navigation.navigate('ImageViewer', { path })}
        style={styles.tile}
      />
    </View>
  );
});

function TileSkeleton() {
  const styles = useStyles();
  return (
    <View style={styles.skeleton}>
      {Array.from({ length: COLUMN_COUNT }, (_, index) => (
        <View key={index} style={styles.cell}>
          <SkeletonBlock style={styles.tile} />
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  content: { flexGrow: 1, paddingHorizontal: spacing.space12, paddingBottom: spacing.space12 },
  cell: { width: `${100 / COLUMN_COUNT}%`, padding: spacing.space4 },
  skeleton: { flexDirection: 'row', margin: -spacing.space4 },
  tile: { aspectRatio: 1 },
}));
