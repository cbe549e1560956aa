import { useTranslation } from 'react-i18next';

import { useFindLastUsedModelIdQuery } from '../../../state/homeApi';
import { useSettings } from '../../../state/hooks';
import { useListModelsQuery, useListProvidersQuery } from '../../../state/providersApi';

/** Returns the picked model, or else the default, the last used, a favourite or the first. */
export function useModelChoice(pickedModelId: string | undefined, options: { skip: boolean }) {
  const { t } = useTranslation('home');
  const { defaultModelId } = useSettings();
  const modelsQuery = useListModelsQuery(undefined, options);
  const lastUsedQuery = useFindLastUsedModelIdQuery(undefined, options);
  const { data: providers } = useListProvidersQuery(undefined, options);

  const chatModels = modelsQuery.data?.filter(({ caps }) => caps.includes('chat')) ?? [];
  const findModel = (modelId?: string | null) => chatModels.find(({ id }) => id === modelId);
  const model =
    findModel(pickedModelId) ??
    findModel(defaultModelId) ??
    findModel(lastUsedQuery.data) ??
    chatModels.find(({ isFavorite }) => isFavorite) ??
    chatModels[0];

  function getCaption() {
    if (!model) return t('start.noModel');
    if (model.id === defaultModelId) return t('start.defaultModel');
    if (model.id === lastUsedQuery.data) return t('start.lastUsedModel');
    return providers?.find(({ id }) => id === model.providerId)?.name;
  }

  return {
    model,
    caption: getCaption(),
    isLoading: modelsQuery.isLoading || lastUsedQuery.isLoading,
  };
}
