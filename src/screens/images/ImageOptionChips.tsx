import Box from 'lucide-react-native/icons/box';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import RectangleHorizontal from 'lucide-react-native/icons/rectangle-horizontal';
import RectangleVertical from 'lucide-react-native/icons/rectangle-vertical';
import Square from 'lucide-react-native/icons/square';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BottomSheet, Chip, Footnote, Icon, ListGroup, RadioRow } from '../../components';
import { ChipRow, type RowChip } from '../../components/composer/ChipRow';
import type { ImageShape } from '../../core';
import { imageSizes, MAX_IMAGE_COUNT } from '../../images';
import type { ImageOptions } from '../../state/imagesSlice';
import { ModelPickerSheet } from '../models/ModelPickerSheet';
import { useImageOptions } from './useImageOptions';

type OptionName = 'model' | 'size' | 'count';

const shapeIcons = { square: Square, landscape: RectangleHorizontal, portrait: RectangleVertical };
const shapes = Object.keys(imageSizes) as ImageShape[];
const counts = Array.from({ length: MAX_IMAGE_COUNT }, (_, index) => index + 1);

/** The model, size and count chips, with their sheets. */
export function ImageOptionChips({ leadingChips = [] }: { leadingChips?: RowChip[] }) {
  const { t } = useTranslation('images');
  const { model, shape, count, changeOptions } = useImageOptions();
  const [openSheet, setOpenSheet] = useState<OptionName | null>(null);
  if (!model) return null;

  const getChipProps = (name: OptionName, value: string, isCompact: boolean) => ({
    label: value,
    accessibilityLabel: t('composer.chipLabel', { name: t(`composer.${name}`), value }),
    trailingIcon: isCompact ? undefined : ChevronDown,
    onPress: () => setOpenSheet(name),
  });
  const getSheetProps = (name: OptionName) => ({
    title: t(`composer.${name}`),
    visible: openSheet === name,
    onClose: () => setOpenSheet(null),
  });

  function selectOption(changes: Partial<ImageOptions>) {
    changeOptions(changes);
    setOpenSheet(null);
  }

  const chips: RowChip[] = [
    {
      key: 'model',
      isOn: true,
      renderChip: isCompact => (
        <Chip
          {...getChipProps('model', model.displayName, isCompact)}
          icon={isCompact ? Box : undefined}
          iconOnly={isCompact}
          style={styles.modelChip}
        />
      ),
    },
    {
      key: 'size',
      isOn: true,
      renderChip: isCompact => (
        <Chip
          {...getChipProps('size', t(`shapes.${shape}`), isCompact)}
          icon={isCompact ? shapeIcons[shape] : undefined}
          iconOnly={isCompact}
        />
      ),
    },
    {
      key: 'count',
      isOn: true,
      renderChip: isCompact => (
        <Chip
          {...getChipProps('count', t('imageCount', { count }), isCompact)}
          {...(isCompact && { label: t('composer.compactCount', { number: count }) })}
        />
      ),
    },
  ];

  return (
    <>
      <ChipRow chips={[...leadingChips, ...chips]} />
      <ModelPickerSheet
        {...getSheetProps('model')}
        capability="image"
        selectedModelId={model.id}
        onSelect={({ id }) => selectOption({ modelId: id })}
      />
      <BottomSheet {...getSheetProps('size')}>
        <ListGroup>
          {shapes.map(option => (
            <RadioRow
              key={option}
              title={t(`shapes.${option}`)}
              value={t('dimensions', imageSizes[option])}
              accessory={<Icon icon={shapeIcons[option]} />}
              selected={option === shape}
              onPress={() => selectOption({ shape: option })}
            />
          ))}
        </ListGroup>
      </BottomSheet>
      <BottomSheet {...getSheetProps('count')}>
        <ListGroup>
          {counts.map(option => (
            <RadioRow
              key={option}
              title={t('imageCount', { count: option })}
              selected={option === count}
              onPress={() => selectOption({ count: option })}
            />
          ))}
        </ListGroup>
        <Footnote>{t('composer.countNote')}</Footnote>
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({ modelChip: { maxWidth: 150 } });
