import Boxes from 'lucide-react-native/icons/boxes';
import Info from 'lucide-react-native/icons/info';
import Plus from 'lucide-react-native/icons/plus';
import SearchX from 'lucide-react-native/icons/search-x';
import { memo, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  EmptyState,
  Footnote,
  FormFlatList,
  getRowPosition,
  ListGroup,
  ListItem,
  QueryStatus,
  SearchField,
  SectionHeader,
  type RowPosition,
} from '../../components';
import type { Model, Provider } from '../../core';
import { useAppNavigation } from '../../navigation/routes';
import type { ProviderPreset } from '../../providers';
import { useListModelsQuery } from '../../state/providersApi';
import { createStyles } from '../../theme';
import { CapabilityIcons } from '../models/CapabilityIcons';
import { searchModels } from '../models/modelList';

const MIN_MODEL_COUNT_FOR_SEARCH = 12;

interface ProviderModelListProps {
  provider: Provider | undefined;
  preset: ProviderPreset;
  onAddModel: () => void;
  header: ReactNode;
  footer: ReactNode;
}

/** The editor's scrolling body. It is virtualised, because a gateway lists hundreds of models. */
export function ProviderModelList({
  provider,
  preset,
  onAddModel,
  header,
  footer,
}: ProviderModelListProps) {
  const { t } = useTranslation(['providers', 'models']);
  const styles = useStyles();
  const query = useListModelsQuery();
  const [searchText, setSearchText] = useState('');
  const deferredSearchText = useDeferredValue(searchText);
  const models = useMemo(
    () => query.data?.filter(model => model.providerId === provider?.id) ?? [],
    [query.data, provider?.id]
  );
  const matchingModels = useMemo(
    () => searchModels(models, deferredSearchText),
    [models, deferredSearchText]
  );
  const modelCount = models.length;

  const emptyStateProps =
    modelCount > 0
      ? {
          icon: SearchX,
          title: t('models:noMatch.title'),
          description: t('models:noMatch.description'),
        }
      : {
          icon: Boxes,
          title: t('models.empty'),
          description: t(
            provider?.status === 'ok' ? 'models.emptyConnected' : 'models.emptyUntested'
          ),
        };

  return (
    <FormFlatList
      data={matchingModels}
      keyExtractor={model => model.id}
      renderItem={({ item, index }) => (
        <ModelRow model={item} {...getRowPosition(index, matchingModels.length)} />
      )}
      windowSize={5}
      ListHeaderComponent={
        <>
          <View style={styles.blocks}>{header}</View>
          <SectionHeader
            title={modelCount > 0 ? t('models.titleWithCount', { modelCount }) : t('models.title')}
            action={{ label: t('models.add'), icon: Plus, onPress: onAddModel }}
          />
          {(modelCount >= MIN_MODEL_COUNT_FOR_SEARCH || searchText !== '') && (
            <SearchField
              placeholder={t('models:search')}
              value={searchText}
              onChangeText={setSearchText}
              style={styles.search}
            />
          )}
        </>
      }
      ListEmptyComponent={
        query.data ? (
          <ListGroup>
            <EmptyState compact {...emptyStateProps} />
          </ListGroup>
        ) : (
          <QueryStatus query={query} inline />
        )
      }
      ListFooterComponent={
        <View style={[styles.blocks, styles.footer]}>
          {preset.id === 'hugging_face' && (
            <Footnote icon={Info}>{t('models.huggingFaceNote')}</Footnote>
          )}
          {footer}
        </View>
      }
    />
  );
}

const ModelRow = memo(function ModelRow({ model, ...position }: RowPosition & { model: Model }) {
  const navigation = useAppNavigation();
  return (
    <ListGroup {...position}>
      <ListItem
        title={model.displayName}
        subtitle={model.remoteId !== model.displayName && model.remoteId}
        trailing={<CapabilityIcons capabilities={model.caps} />}
        chevron
        onPress={() => navigation.navigate('ModelSettings', { modelId: model.id })}
      />
    </ListGroup>
  );
});

const useStyles = createStyles(({ spacing }) => ({
  blocks: { gap: spacing.space12 },
  search: { marginBottom: spacing.space12 },
  footer: { marginTop: spacing.space16 },
}));
