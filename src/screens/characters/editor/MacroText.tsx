import { splitAtMacros } from '../../../characters';
import { Text } from '../../../components';

/** More than any line holds. The rest of a long text is not laid out. */
const MAX_CHARACTERS_PER_LINE = 200;

/** The first `lineCount` lines of `text`, with its macros highlighted. */
export function MacroText({ text, lineCount }: { text: string; lineCount: number }) {
  const parts = splitAtMacros(text.trim().slice(0, lineCount * MAX_CHARACTERS_PER_LINE));
  return (
    <Text variant="bodyLarge" numberOfLines={lineCount}>
      {parts.map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} variant="codeInline" color="accent">
            {part}
          </Text>
        )
      )}
    </Text>
  );
}
