import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '../../components';
import { toggleItem, type GeneratedImage } from '../../core';
import { countMissingImages, imageSizes, type ActiveBatch } from '../../images';
import { joinCaption } from '../../text';
import { createStyles } from '../../theme';
import { BatchNotice } from './BatchNotice';
import { ExportActions } from './ExportActions';
import { ImageGrid } from './ImageGrid';
import { useDescribeImage } from './imageTexts';
import { OriginApprovalBanner } from './OriginApprovalBanner';
import { PromptHeading } from './PromptHeading';
import { SelectionMark } from './SelectionMark';

interface BatchViewProps {
  images: GeneratedImage[];
  /** `null` when the batch is complete. */
  activeBatch: ActiveBatch | null;
}

/** Save and Share apply to the selected images, or to all while none is selected. */
export function BatchView({ images, activeBatch }: BatchViewProps) {
  const { t } = useTranslation('images');
  const styles = useStyles();
  const describeImage = useDescribeImage();
  const [checkedPaths, setCheckedPaths] = useState<string[]>([]);

  const [firstImage] = images;
  const savedCount = images.length;
  const paths = images.map(({ path }) => path);
  const selectedPaths = paths.filter(path => checkedPaths.includes(path));
  const hasSelection = selectedPaths.length > 0;
  const exportedPaths = hasSelection ? selectedPaths : paths;
  const isRunning = activeBatch?.error === null;

  function getCaption() {
    if (!isRunning) return firstImage && describeImage(firstImage);
    return joinCaption([
      t('batch.generating'),
      savedCount > 0 &&
        t('batch.progress', { savedCount, requestedCount: activeBatch.request.count }),
    ]);
  }

  function renderSelectionMark(path: string, index: number) {
    return (
      <SelectionMark
        label={t('selectImage', { number: index + 1 })}
        isSelected={selectedPaths.includes(path)}
        onToggle={() => setCheckedPaths(toggleItem(selectedPaths, path))}
      />
    );
  }

  return (
    <View style={styles.batch}>
      <PromptHeading prompt={(activeBatch?.request ?? firstImage)?.prompt} caption={getCaption()} />
      {isRunning && <OriginApprovalBanner batchId={activeBatch.id} />}
      {activeBatch?.error && (
        <BatchNotice batch={activeBatch} error={activeBatch.error} savedCount={savedCount} />
      )}
      <ImageGrid
        paths={paths}
        pendingCount={isRunning ? countMissingImages(activeBatch.request, savedCount) : 0}
        size={firstImage ?? imageSizes[activeBatch?.request.shape ?? 'square']}
        renderOverlay={savedCount > 1 ? renderSelectionMark : undefined}
      />
      {savedCount > 0 && (
        <ExportActions paths={exportedPaths}>
          {savedCount > 1 && (
            <Text variant="footnote" color="textTertiary">
              {t(hasSelection ? 'batch.selectedCount' : 'batch.allImages', {
                number: exportedPaths.length,
              })}
            </Text>
          )}
        </ExportActions>
      )}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({ batch: { gap: spacing.space8 } }));
