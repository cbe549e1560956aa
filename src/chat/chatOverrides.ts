import type { Chat, ChatOverrides, Model } from '../core';
import { getTokenBudget } from './context/tokenCounts';

/** Omits the token limits if they were set for another model and do not fit `model`. */
export function getOverridesForModel(
  { modelId, overrides }: Pick<Chat, 'modelId' | 'overrides'>,
  model: Pick<Model, 'id' | 'contextLimit' | 'maxTokens'>
): ChatOverrides {
  const limits = { ...model, ...overrides };
  const fitsModel = limits.contextLimit <= model.contextLimit && getTokenBudget(limits) > 0;
  if (model.id === modelId || fitsModel) return overrides;
  const { contextLimit, maxTokens, ...otherOverrides } = overrides;
  return otherOverrides;
}
