import Boxes from 'lucide-react-native/icons/boxes';
import SearchX from 'lucide-react-native/icons/search-x';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  BottomSheet,
  Chip,
  EmptyState,
  QueryStatus,
  SearchField,
  type OverlayProps,
} from '../../components';
import { toggleItem, type Model } from '../../core';
import { useAppNavigation } from '../../navigation/routes';
import { useListModelsQuery, useListProvidersQuery } from '../../state/providersApi';
import { createStyles } from '../../theme';
import { capabilityIcons } from './CapabilityIcons';
import { groupModels, searchModels, type ModelFilter } from './modelList';
import { ModelPickerList } from './ModelPickerList';

const chatFilters: ModelFilter[] = ['vision', 'tools', 'search', 'local'];

interface ModelPickerSheetProps extends OverlayProps {
  /** Only models with this capability are listed. */
  capability: 'chat' | 'image' | 'embedding';
  selectedModelId: string | null;
  /** The sheet then closes. */
  onSelect: (model: Model) => void;
  /** Defaults to "Choose a model". */
  title?: string;
}

export function ModelPickerSheet(props: ModelPickerSheetProps) {
  const { t } = useTranslation('models');
  const { visible, onClose, title = t('picker.title') } = props;
  return (
    <BottomSheet visible={visible} onClose={onClose} title={title} fullHeight scrollable={false}>
      <ModelPicker {...props} />
    </BottomSheet>
  );
}

function ModelPicker({ capability, selectedModelId, onSelect, onClose }: ModelPickerSheetProps) {
  const { t } = useTranslation('models');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const providersQuery = useListProvidersQuery();
  const modelsQuery = useListModelsQuery();
  const [searchText, setSearchText] = useState('');
  const [filters, setFilters] = useState<ModelFilter[]>([]);
  const deferredSearchText = useDeferredValue(searchText);

  const providers = providersQuery.data;
  const models = useMemo(
    () => modelsQuery.data?.filter(model => model.caps.includes(capability)),
    [modelsQuery.data, capability]
  );
  const sections = useMemo(
    () => groupModels(searchModels(models ?? [], deferredSearchText), providers ?? [], filters),
    [models, providers, deferredSearchText, filters]
  );

  const selectModel = useCallback(
    (model: Model) => {
      onSelect(model);
      onClose();
    },
    [onSelect, onClose]
  );

  function openProviders() {
    onClose();
    navigation.navigate('Providers');
  }

  function showAllModels() {
    setSearchText('');
    setFilters([]);
  }

  if (!providers) return <QueryStatus query={providersQuery} />;
  if (!models) return <QueryStatus query={modelsQuery} />;
  if (models.length === 0) {
    return (
      <EmptyState
        icon={Boxes}
        title={t(`picker.empty.${capability}`)}
        description={t('picker.emptyDescription', { capability: t(`capabilities.${capability}`) })}
        action={{ label: t('picker.openProviders'), onPress: openProviders }}
      />
    );
  }

  return (
    <>
      <View style={styles.controls}>
        <SearchField placeholder={t('search')} value={searchText} onChangeText={setSearchText} />
        {capability === 'chat' && <FilterChips filters={filters} onChange={setFilters} />}
      </View>
      {sections.length > 0 ? (
        <ModelPickerList
          // Other results start at the top.
          key={deferredSearchText}
          sections={sections}
          capability={capability}
          selectedModelId={selectedModelId}
          hasFavorites={models.some(model => model.isFavorite)}
          onSelect={selectModel}
        />
      ) : (
        <EmptyState
          compact
          icon={SearchX}
          title={t('noMatch.title')}
          description={t('noMatch.description')}
          secondaryAction={{ label: t('picker.showAll'), onPress: showAllModels }}
        />
      )}
    </>
  );
}

interface FilterChipsProps {
  filters: ModelFilter[];
  onChange: (filters: ModelFilter[]) => void;
}

function FilterChips({ filters, onChange }: FilterChipsProps) {
  const { t } = useTranslation('models');
  const styles = useStyles();
  return (
    <View style={styles.chips}>
      <Chip label={t('picker.all')} selected={filters.length === 0} onPress={() => onChange([])} />
      {chatFilters.map(filter => (
        <Chip
          key={filter}
          label={filter === 'local' ? t('picker.local') : t(`capabilities.${filter}`)}
          icon={filter === 'local' ? undefined : capabilityIcons[filter]}
          selected={filters.includes(filter)}
          onPress={() => onChange(toggleItem(filters, filter))}
        />
      ))}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  controls: { gap: spacing.space4, paddingHorizontal: spacing.screenMargin },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
}));
