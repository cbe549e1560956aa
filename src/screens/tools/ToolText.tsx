import { CodeBlock } from '../../components/markdown';

const MAX_VISIBLE_LINE_COUNT = 10;

/** Shows arguments or a result verbatim. Text from a tool is never rendered as Markdown. */
export function ToolText({ text, isJson }: { text: string; isJson: boolean }) {
  return (
    <CodeBlock
      wrapsLines
      code={text}
      language={isJson ? 'json' : ''}
      hasHeader={false}
      maxLineCount={MAX_VISIBLE_LINE_COUNT}
    />
  );
}
