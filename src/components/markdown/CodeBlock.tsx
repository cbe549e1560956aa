import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, Text as Span, View } from 'react-native';

import { lazyHighlighter, splitCodeSections } from '../../markdown';
import { createStyles, useFontScale, useTheme } from '../../theme';
import { Text } from '../primitives/Text';
import { CopyCodeButton } from './CopyCodeButton';
import { useLazyModule } from './hooks';

const VERTICAL_PADDING = 10;

interface CodeBlockProps {
  code: string;
  language: string;
  /** The header holds the language and, if there is an `onCopy`, the Copy button. */
  hasHeader?: boolean;
  onCopy?: (code: string) => void;
  /** Longer code scrolls vertically. */
  maxLineCount?: number;
  /** Long lines wrap instead of scrolling horizontally. */
  wrapsLines?: boolean;
  isStreaming?: boolean;
}

export function CodeBlock({
  code,
  language,
  hasHeader = true,
  onCopy,
  maxLineCount,
  wrapsLines = false,
  isStreaming = false,
}: CodeBlockProps) {
  const { t } = useTranslation('markdown');
  const styles = useStyles();
  const lineHeight = useTheme().typography.code.lineHeight * useFontScale();

  const sections = (
    <View style={styles.lines}>
      {splitCodeSections(code, isStreaming).map((section, index) => (
        <CodeSection key={index} code={section} language={language} />
      ))}
    </View>
  );
  const lines = wrapsLines ? (
    sections
  ) : (
    <ScrollView horizontal alwaysBounceHorizontal={false}>
      {sections}
    </ScrollView>
  );

  return (
    <View style={styles.frame}>
      {hasHeader && (
        <View style={styles.header}>
          <Text variant="footnote" color="textTertiary" numberOfLines={1} style={styles.language}>
            {language || t('code.plainText')}
          </Text>
          {onCopy && <CopyCodeButton onPress={() => onCopy(code)} />}
        </View>
      )}
      {maxLineCount === undefined ? (
        lines
      ) : (
        <ScrollView
          nestedScrollEnabled
          alwaysBounceVertical={false}
          style={{ maxHeight: maxLineCount * lineHeight + 2 * VERTICAL_PADDING }}
        >
          {lines}
        </ScrollView>
      )}
    </View>
  );
}

const CodeSection = memo(function CodeSection({
  code,
  language,
}: Pick<CodeBlockProps, 'code' | 'language'>) {
  const syntaxStyles = useSyntaxStyles();
  const spans = useLazyModule(lazyHighlighter)?.highlightCode(code, language);
  const highlightedCode = spans?.map(({ kind, text }, index) =>
    kind === 'plain' ? (
      text
    ) : (
      <Span key={index} style={syntaxStyles[kind]}>
        {text}
      </Span>
    )
  );
  return <Text variant="code">{highlightedCode ?? code}</Text>;
});

const useSyntaxStyles = createStyles(({ colors }) => ({
  keyword: { color: colors.syntaxKeyword },
  string: { color: colors.syntaxString },
  number: { color: colors.syntaxNumber },
  function: { color: colors.syntaxFunction },
  comment: { color: colors.syntaxComment },
  deleted: { color: colors.error },
}));

const useStyles = createStyles(({ colors, radius, spacing }) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.codeBackground,
  },
  header: {
    zIndex: 1,
    minHeight: 36,
    flexDirection: 'row',
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  language: {
    flex: 1,
    alignSelf: 'center',
    paddingVertical: spacing.space4,
    paddingLeft: spacing.space12,
  },
  lines: { paddingVertical: VERTICAL_PADDING, paddingHorizontal: spacing.space12 },
}));
