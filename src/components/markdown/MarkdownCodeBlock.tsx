import type { MarkdownNode } from '../../markdown';
import { CodeBlock } from './CodeBlock';
import { useMarkdownContext } from './context';
import { DisplayMath } from './formulas';

export function MarkdownCodeBlock({ node }: { node: MarkdownNode<'code_block'> }) {
  const { onCopyCode } = useMarkdownContext();
  const { language, isStreaming } = node;
  const code = node.content.trimEnd();
  if (language === 'math') return !isStreaming && <DisplayMath tex={code} />;
  return (
    <CodeBlock code={code} language={language} isStreaming={isStreaming} onCopy={onCopyCode} />
  );
}
