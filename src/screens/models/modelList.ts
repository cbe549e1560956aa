import type { Model, Provider } from '../../core';

export type ModelFilter = 'vision' | 'tools' | 'search' | 'local';

export interface ProviderModel {
  model: Model;
  provider: Provider;
}

export type ModelSection = ProviderModel[];

/** Keeps the models whose name or id contains every word of `query`. */
export function searchModels(models: readonly Model[], query: string): Model[] {
  const words = normalizeText(query).split(/\s+/);
  return models.filter(model => {
    const modelText = normalizeText(`${model.displayName} ${model.remoteId}`);
    return words.every(word => modelText.includes(word));
  });
}

/** Returns the favourites, then each provider's other models. Empty sections are left out. */
export function groupModels(
  models: readonly Model[],
  providers: readonly Provider[],
  filters: readonly ModelFilter[]
): ModelSection[] {
  const entries = providers
    .flatMap(provider =>
      models.filter(model => model.providerId === provider.id).map(model => ({ model, provider }))
    )
    .filter(entry => filters.every(filter => matchesFilter(entry, filter)));

  return [
    entries.filter(entry => entry.model.isFavorite),
    ...providers.map(provider =>
      entries.filter(entry => entry.provider === provider && !entry.model.isFavorite)
    ),
  ].filter(section => section.length > 0);
}

/** Names a limit as providers do: 131,072 and 128,000 are both "128K". */
export function formatContextLimit(tokenCount: number): string {
  const unit = tokenCount % 1024 === 0 && tokenCount % 1000 !== 0 ? 1024 : 1000;
  if (tokenCount < unit) return String(tokenCount);
  const thousandCount = Math.round(tokenCount / unit);
  return thousandCount < 1000
    ? `${thousandCount}K`
    : `${Number((thousandCount / unit).toFixed(1))}M`;
}

function matchesFilter({ model, provider }: ProviderModel, filter: ModelFilter): boolean {
  return filter === 'local' ? provider.kind === 'local_runner' : model.caps.includes(filter);
}

function normalizeText(text: string): string {
  return text.normalize('NFKC').toLowerCase();
}
