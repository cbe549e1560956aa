import type { countContextTokens } from '../../../chat';
import type { ColorName } from '../../../theme';

export type ContextTokenCounts = ReturnType<typeof countContextTokens>;
export type ContextPart = keyof ContextTokenCounts;

export const partColors: Record<ContextPart, ColorName> = {
  systemPrompt: 'chart3',
  documents: 'chart1',
  history: 'chart2',
  currentTurn: 'chart4',
  tools: 'warning',
};

export const contextParts = Object.keys(partColors) as ContextPart[];
