import ImageIcon from 'lucide-react-native/icons/image';
import { useContext, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
// Unlike the design system's Text, React Native's inherits the style of the text around it.
import { Text as Span } from 'react-native';

import type { MarkdownNode } from '../../markdown';
import { createStyles, useTheme } from '../../theme';
import { Icon } from '../primitives/Icon';
import { TextVariantContext, useMarkdownContext } from './context';
import { InlineBox } from './InlineBox';

/** Nested text has no padding on a phone, so a narrow no-break space stands on each side of code. */
const CODE_PADDING = '\u202f';
const CODE_SCALE = 0.875;

interface InlineTextProps {
  node: MarkdownNode<'text'>;
  isInHeading: boolean;
}

export function InlineText({ node, isInHeading }: InlineTextProps) {
  const styles = useStyles();
  const { isBold, isItalic, isStrikethrough } = node.emphasis;
  if (!isBold && !isItalic && !isStrikethrough) return node.content;

  const italicStyle = isBold || isInHeading ? styles.boldItalic : styles.italic;
  return (
    <Span
      style={[
        isBold && styles.bold,
        isItalic && italicStyle,
        isStrikethrough && styles.strikethrough,
      ]}
    >
      {node.content}
    </Span>
  );
}

export function InlineCode({ code }: { code: string }) {
  const styles = useStyles();
  const { fontSize } = useTheme().typography[useContext(TextVariantContext)];
  return (
    <Span style={styles.codeBackground}>
      {CODE_PADDING}
      <Span style={[styles.code, { fontSize: Math.ceil(fontSize * CODE_SCALE) }]}>{code}</Span>
      {CODE_PADDING}
    </Span>
  );
}

export function Link({ url, children }: { url: string; children: ReactNode }) {
  const styles = useStyles();
  const { onLinkPress } = useMarkdownContext();
  return (
    <Span role="link" onPress={() => onLinkPress(url)} style={styles.link}>
      {children}
    </Span>
  );
}

/** An image is never loaded: its URL could carry chat text to any host. */
export function ImageLink({ url, description }: { url: string; description: string }) {
  const { t } = useTranslation('markdown');
  return (
    <Link url={url}>
      <InlineBox width={20} height={16} depth={2}>
        <Icon icon={ImageIcon} size={16} color="accent" />
      </InlineBox>
      {description || t('image')}
    </Link>
  );
}

const useStyles = createStyles(({ colors, fonts }) => ({
  bold: fonts.semiBold,
  italic: fonts.italic,
  boldItalic: fonts.semiBoldItalic,
  strikethrough: { textDecorationLine: 'line-through' },
  codeBackground: { backgroundColor: colors.surfaceVariant },
  code: { ...fonts.mono, letterSpacing: 0 },
  link: { color: colors.accent, textDecorationLine: 'underline' },
}));
