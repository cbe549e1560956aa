import { createContext, useContext } from 'react';

import type { TextVariant } from '../../theme';

export const appearances = {
  default: { variant: 'bodyLarge', color: 'textPrimary' },
  muted: { variant: 'bodySmall', color: 'textSecondary' },
} as const;

export type MarkdownVariant = keyof typeof appearances;

interface MarkdownContextValue {
  /** The `Text` props of body text. */
  appearance: (typeof appearances)[MarkdownVariant];
  onLinkPress: (url: string) => void;
  onCitationPress?: (citationNumber: number) => void;
  onCopyCode?: (code: string) => void;
}

export const MarkdownContext = createContext<MarkdownContextValue | null>(null);

export function useMarkdownContext(): MarkdownContextValue {
  const context = useContext(MarkdownContext);
  if (!context) throw new Error('useMarkdownContext was called outside Markdown');
  return context;
}

/** The variant of the enclosing text, from which inline code and formulas take their size. */
export const TextVariantContext = createContext<TextVariant>('bodyLarge');
