import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { sumBy } from '../../core';
import { LARGE_FONT_SCALE, useTheme } from '../../theme';
import { MaxFontScaleContext } from '../primitives/Text';

export interface RowChip {
  key: string;
  isOn: boolean;
  renderChip: (isCompact: boolean) => ReactNode;
}

/** When the chips do not fit, those that are off lose their labels, then the others from the right. */
export function ChipRow({ chips }: { chips: RowChip[] }) {
  const { i18n } = useTranslation();
  const { fontScale } = useWindowDimensions();
  // A compact chip cannot report the width of its label, so the row is measured again from the start.
  return (
    <MaxFontScaleContext value={LARGE_FONT_SCALE}>
      <MeasuredRow key={`${i18n.language} ${fontScale}`} chips={chips} />
    </MaxFontScaleContext>
  );
}

function MeasuredRow({ chips }: { chips: RowChip[] }) {
  const { sizes, spacing } = useTheme();
  const [rowWidth, setRowWidth] = useState(Infinity);
  const [labelledWidths, setLabelledWidths] = useState<Record<string, number>>({});

  function measureRow(compactChips: RowChip[]) {
    const widths = chips.map(chip =>
      compactChips.includes(chip) ? sizes.touchTarget : (labelledWidths[chip.key] ?? 0)
    );
    return sumBy(widths, width => width + spacing.space4);
  }

  const offChips = chips.filter(chip => !chip.isOn);
  const onChips = chips.filter(chip => chip.isOn);
  const candidates = [
    [],
    offChips,
    ...onChips.map((_, index) => [...offChips, ...onChips.slice(-index - 1)]),
  ];
  const isMeasured = chips.every(chip => chip.key in labelledWidths);
  const compactChips = isMeasured
    ? (candidates.find(candidate => measureRow(candidate) <= rowWidth) ?? chips)
    : [];

  function recordWidth(chip: RowChip, width: number) {
    if (!compactChips.includes(chip))
      setLabelledWidths(widths => ({ ...widths, [chip.key]: width }));
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="always"
      onLayout={event => setRowWidth(event.nativeEvent.layout.width)}
      contentContainerStyle={{ gap: spacing.space4 }}
    >
      {chips.map(chip => (
        <View key={chip.key} onLayout={event => recordWidth(chip, event.nativeEvent.layout.width)}>
          {chip.renderChip(compactChips.includes(chip))}
        </View>
      ))}
    </ScrollView>
  );
}
