import { memo, useMemo, useState } from 'react';
import { View } from 'react-native';

import { appendCursor, createIncrementalParser } from '../../markdown';
import { appearances, MarkdownContext, type MarkdownVariant } from './context';
import { useStableHandler } from './hooks';
import { LinkDialog } from './LinkDialog';
import { NodeList } from './NodeList';
import { renderBlock } from './renderer';

interface MarkdownProps {
  text: string;
  /** Shows the trailing dot, and completes or omits unfinished syntax at the end of `text`. */
  isStreaming?: boolean;
  /** `muted` is smaller and dimmer, for reasoning text. */
  variant?: MarkdownVariant;
  /** `[1]` to `[citationCount]` become citation markers. */
  citationCount?: number;
  /** `citationNumber` starts at 1. */
  onCitationPress?: (citationNumber: number) => void;
  /** Without it, code blocks have no Copy button. */
  onCopyCode?: (code: string) => void;
}

export const Markdown = memo(function Markdown({
  text,
  isStreaming = false,
  variant = 'default',
  citationCount = 0,
  ...handlers
}: MarkdownProps) {
  const [pressedUrl, setPressedUrl] = useState<string | null>(null);
  const parse = useMemo(() => createIncrementalParser(citationCount), [citationCount]);
  const blocks = useMemo(() => {
    const parsedBlocks = parse(text, isStreaming);
    return isStreaming ? appendCursor(parsedBlocks) : parsedBlocks;
  }, [parse, text, isStreaming]);

  // A new context value would re-render every finished block.
  const onCitationPress = useStableHandler(handlers.onCitationPress);
  const onCopyCode = useStableHandler(handlers.onCopyCode);
  const appearance = appearances[variant];
  const context = useMemo(
    () => ({ appearance, onLinkPress: setPressedUrl, onCitationPress, onCopyCode }),
    [appearance, onCitationPress, onCopyCode]
  );

  return (
    <MarkdownContext value={context}>
      <View>
        <NodeList nodes={blocks} renderNode={renderBlock} />
      </View>
      {pressedUrl !== null && <LinkDialog url={pressedUrl} onClose={() => setPressedUrl(null)} />}
    </MarkdownContext>
  );
});
