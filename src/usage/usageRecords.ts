import { createId, type Model, type Provider } from '../core';
import { defineTable, type SqlExecutor } from '../database';

export interface TokenUsage {
  tokensIn: number;
  tokensOut: number;
  /** True when the provider reported no counts and they were estimated from the text. */
  isEstimated: boolean;
}

export interface UsageRecord extends TokenUsage {
  id: string;
  modelId: string;
  modelName: string;
  providerName: string;
  isLocal: boolean;
  costUsd: number | null;
  createdAt: number;
}

export const usageRecordTable = defineTable<UsageRecord>({
  name: 'usageRecords',
  keyColumn: 'id',
  columns: {
    id: 'plain',
    modelId: 'plain',
    modelName: 'plain',
    providerName: 'plain',
    isLocal: 'boolean',
    tokensIn: 'plain',
    tokensOut: 'plain',
    isEstimated: 'boolean',
    costUsd: 'plain',
    createdAt: 'plain',
  },
});

export type TokenPrices = Pick<Model, 'inputPricePerMillionTokens' | 'outputPricePerMillionTokens'>;

export function hasPrice(prices: TokenPrices): boolean {
  return prices.inputPricePerMillionTokens !== null || prices.outputPricePerMillionTokens !== null;
}

/** Returns `null` when neither price is set. */
export function calculateCostUsd(
  prices: TokenPrices,
  { tokensIn, tokensOut }: Pick<TokenUsage, 'tokensIn' | 'tokensOut'>
): number | null {
  if (!hasPrice(prices)) return null;
  const inputPrice = prices.inputPricePerMillionTokens ?? 0;
  const outputPrice = prices.outputPricePerMillionTokens ?? 0;
  return (tokensIn * inputPrice + tokensOut * outputPrice) / 1_000_000;
}

export async function recordUsage(
  executor: SqlExecutor,
  provider: Provider,
  model: Model,
  usage: TokenUsage
): Promise<void> {
  await usageRecordTable.insert(executor, {
    ...usage,
    id: createId(),
    modelId: model.id,
    modelName: model.displayName,
    providerName: provider.name,
    isLocal: provider.kind === 'local_runner',
    costUsd: calculateCostUsd(model, usage),
    createdAt: Date.now(),
  });
}
