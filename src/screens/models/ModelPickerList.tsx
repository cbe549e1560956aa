import Check from 'lucide-react-native/icons/check';
import Star from 'lucide-react-native/icons/star';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  Footnote,
  getRowPosition,
  Icon,
  ListGroup,
  ListItem,
  MonogramTile,
  SectionHeader,
  SheetFlatList,
  Text,
  type RowPosition,
} from '../../components';
import type { Model, ModelCapability } from '../../core';
import { getProviderPreset } from '../../providers';
import { createStyles, useIsLargeText } from '../../theme';
import { hasPrice } from '../../usage';
import { ModelPrices } from '../usage/ModelPrices';
import { CapabilityIcons } from './CapabilityIcons';
import { FavoriteButton } from './FavoriteButton';
import { formatContextLimit, type ModelSection, type ProviderModel } from './modelList';

interface ModelPickerListProps {
  sections: ModelSection[];
  capability: ModelCapability;
  selectedModelId: string | null;
  hasFavorites: boolean;
  onSelect: (model: Model) => void;
}

export function ModelPickerList({
  sections,
  capability,
  selectedModelId,
  hasFavorites,
  onSelect,
}: ModelPickerListProps) {
  const { t } = useTranslation('models');
  const styles = useStyles();
  const rows = useMemo(
    () =>
      sections.flatMap(section =>
        section.map((entry, index) => ({ ...entry, ...getRowPosition(index, section.length) }))
      ),
    [sections]
  );

  return (
    <SheetFlatList
      data={rows}
      keyExtractor={row => row.model.id}
      renderItem={({ item }) => (
        <ModelRow
          {...item}
          capability={capability}
          isSelected={item.model.id === selectedModelId}
          onSelect={onSelect}
        />
      )}
      ListFooterComponent={
        hasFavorites ? null : <Footnote icon={Star}>{t('picker.noFavorites')}</Footnote>
      }
      ListFooterComponentStyle={styles.footer}
      initialNumToRender={14}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

interface ModelRowProps
  extends ProviderModel, RowPosition, Pick<ModelPickerListProps, 'capability' | 'onSelect'> {
  isSelected: boolean;
}

const ModelRow = memo(function ModelRow({
  model,
  provider,
  isFirst,
  isLast,
  capability,
  isSelected,
  onSelect,
}: ModelRowProps) {
  const { t } = useTranslation(['models', 'providers']);
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const contextLimit = capability === 'chat' ? formatContextLimit(model.contextLimit) : null;
  const header = model.isFavorite
    ? { title: t('picker.favorites') }
    : {
        title: provider.name,
        detail: t(`providers:groups.${getProviderPreset(provider).group}.name`),
      };
  // The favourites mix providers, so each of their rows names its own.
  const providerProps = model.isFavorite && {
    leading: <MonogramTile name={provider.name} />,
    subtitle: contextLimit
      ? t('picker.providerAndContext', { providerName: provider.name, contextLimit })
      : provider.name,
  };
  const contextCaption = !model.isFavorite && (
    <Text variant="caption" color="textTertiary">
      {contextLimit}
    </Text>
  );
  // A row with prices has a second line, so its context limit leaves the first to the name.
  const isPriced = hasPrice(model);

  return (
    <>
      {isFirst && <SectionHeader {...header} />}
      <ListGroup isFirst={isFirst} isLast={isLast}>
        <ListItem
          title={model.displayName}
          numberOfLines={2}
          titleAccessory={
            <>
              {!isPriced && contextCaption}
              {isSelected && (
                <Icon icon={Check} size={16} color="accent" label={t('picker.selected')} />
              )}
            </>
          }
          trailing={
            <View style={isLargeText ? styles.trailingRow : styles.trailingColumn}>
              <CapabilityIcons capabilities={model.caps} except={capability} />
              {isPriced && contextCaption}
            </View>
          }
          control={<FavoriteButton model={model} />}
          selected={isSelected}
          onPress={() => onSelect(model)}
          {...providerProps}
        >
          <ModelPrices model={model} />
        </ListItem>
      </ListGroup>
    </>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  content: { paddingHorizontal: spacing.screenMargin, paddingBottom: spacing.space16 },
  trailingRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.space8 },
  trailingColumn: { alignItems: 'flex-end', gap: spacing.space4 },
  footer: { marginTop: spacing.space12 },
}));
