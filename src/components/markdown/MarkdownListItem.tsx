import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { MarkdownNode } from '../../markdown';
import { createStyles, useFontScale, useTheme } from '../../theme';
import { Icon } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { useMarkdownContext } from './context';

interface MarkerProps {
  node: MarkdownNode<'list_item'>;
  /** The number of bulleted items that contain this one. */
  bulletDepth: number;
}

export function MarkdownListItem({
  children,
  ...markerProps
}: MarkerProps & { children: ReactNode }) {
  const styles = useStyles();
  const { appearance } = useMarkdownContext();
  const lineHeight = useTheme().typography[appearance.variant].lineHeight * useFontScale();
  return (
    <View style={styles.item}>
      <View style={[styles.marker, { height: lineHeight }]}>
        <Marker {...markerProps} />
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

function Marker({ node, bulletDepth }: MarkerProps) {
  const styles = useStyles();
  const { appearance } = useMarkdownContext();
  if (node.isChecked !== null) return <Checkbox isChecked={node.isChecked} />;
  if (!node.ordinal) {
    return <View style={[styles.bullet, bulletDepth % 2 === 0 && styles.filledBullet]} />;
  }
  return (
    <Text variant={appearance.variant} color="textTertiary" tabular>
      {node.ordinal.displayed}.
    </Text>
  );
}

function Checkbox({ isChecked }: { isChecked: boolean }) {
  const { t } = useTranslation('markdown');
  return isChecked ? (
    <Icon icon={SquareCheck} size={18} color="accent" label={t('task.checked')} />
  ) : (
    <Icon icon={Square} size={18} color="outline" label={t('task.unchecked')} />
  );
}

const useStyles = createStyles(({ colors, radius }) => ({
  item: { flexDirection: 'row', gap: 6 },
  marker: { minWidth: 16, alignItems: 'center', justifyContent: 'center' },
  content: { flex: 1 },
  bullet: {
    width: 5,
    height: 5,
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.textTertiary,
  },
  filledBullet: { backgroundColor: colors.textTertiary },
}));
