import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, SkeletonBlock } from '../../components';
import { useAppNavigation } from '../../navigation/routes';
import { createStyles } from '../../theme';
import { ThumbnailButton } from './Thumbnail';

interface ImageGridProps {
  paths: string[];
  /** The number of skeletons after the images. */
  pendingCount: number;
  /** Gives every tile its aspect ratio. */
  size: { width: number; height: number };
  renderOverlay?: (path: string, index: number) => ReactNode;
}

/** Two columns, or one for a single image. Pressing an image opens the viewer. */
export function ImageGrid({ paths, pendingCount, size, renderOverlay }: ImageGridProps) {
  const { t } = useTranslation('images');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const tileCount = paths.length + pendingCount;
  const aspectRatio = size.width / size.height;
  if (tileCount === 0) return null;

  // A single portrait image is as high as a single square one.
  const widthPercent = tileCount === 1 ? 100 * Math.min(aspectRatio, 1) : 50;

  function renderTile(index: number) {
    const path = paths[index];
    if (!path) return <PendingTile label={t('batch.generatingImage', { number: index + 1 })} />;
    return (
      <>
        <ThumbnailButton
          path={path}
          label={t('image', { number: index + 1 })}
          onPress={() => navigation.navigate('ImageViewer', { path, paths })}
          style={StyleSheet.absoluteFill}
        />
        {renderOverlay?.(path, index)}
      </>
    );
  }

  return (
    <View style={styles.grid}>
      {Array.from({ length: tileCount }, (_, index) => (
        <View key={index} style={[styles.cell, { width: `${widthPercent}%` }]}>
          <View style={{ aspectRatio }}>{renderTile(index)}</View>
        </View>
      ))}
    </View>
  );
}

function PendingTile({ label }: { label: string }) {
  const styles = useStyles();
  return (
    <View accessible role="progressbar" aria-label={label} style={StyleSheet.absoluteFill}>
      <SkeletonBlock style={styles.skeleton} />
      <View style={[StyleSheet.absoluteFill, styles.centered]}>
        <Icon icon={ImageIcon} size={26} color="textTertiary" />
      </View>
    </View>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', maxWidth: 560, margin: -spacing.space4 },
  cell: { padding: spacing.space4 },
  skeleton: { flex: 1, borderRadius: radius.card },
  centered: { alignItems: 'center', justifyContent: 'center' },
}));
