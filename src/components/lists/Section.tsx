import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, useLineHeight } from '../../theme';
import { Button, type Action } from '../buttons/Button';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';

interface SectionHeaderProps {
  title: string;
  /** Trailing text. */
  detail?: string;
  /** A trailing link. */
  action?: Action;
}

/** For virtualised lists, whose items have no gap. Elsewhere, use `Section`. */
export function SectionHeader({ title, detail, action }: SectionHeaderProps) {
  const styles = useStyles();
  return (
    <View style={[styles.header, !action && styles.wrapping]}>
      <Text role="heading" variant="overline" color="accent" style={styles.title}>
        {title}
      </Text>
      {!!detail && (
        <Text variant="caption" color="textTertiary" style={styles.shrinkable}>
          {detail}
        </Text>
      )}
      {action && <Button {...action} variant="text" compact style={styles.action} />}
    </View>
  );
}

/** A header with its content, as one block of a `ScreenScrollView`, form or sheet. */
export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.section}>
      <SectionHeader {...headerProps} />
      <View style={styles.blocks}>{children}</View>
    </View>
  );
}

interface FootnoteProps {
  icon?: IconComponent;
  centered?: boolean;
  children: ReactNode;
}

/** A caption for the block above it. */
export function Footnote({ icon, centered, children }: FootnoteProps) {
  const styles = useStyles();
  const lineHeight = useLineHeight('caption');
  return (
    <View style={[styles.footnote, centered && styles.centered]}>
      {icon && (
        <View style={[styles.footnoteIcon, { height: lineHeight }]}>
          <Icon icon={icon} size={14} color="textTertiary" />
        </View>
      )}
      <Text
        variant="caption"
        color="textTertiary"
        align={centered && !icon ? 'center' : undefined}
        style={styles.shrinkable}
      >
        {children}
      </Text>
    </View>
  );
}

const useStyles = createStyles(({ sizes, spacing, typography }) => ({
  // The header's top padding includes the gap between blocks.
  section: { marginTop: -spacing.space12 },
  blocks: { gap: spacing.space12 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    columnGap: spacing.space12,
    paddingTop: spacing.space20,
    paddingBottom: spacing.space8,
    paddingHorizontal: spacing.space4,
  },
  wrapping: { flexWrap: 'wrap' },
  title: { flexGrow: 1, flexShrink: 1 },
  shrinkable: { flexShrink: 1 },
  // The touch target overlaps the header's padding instead of adding to its height.
  action: {
    marginVertical: (typography.caption.lineHeight - sizes.touchTarget) / 2,
    marginRight: -spacing.space12,
  },
  footnote: {
    flexDirection: 'row',
    gap: 6,
    marginTop: -spacing.space4,
    paddingHorizontal: spacing.space4,
  },
  footnoteIcon: { justifyContent: 'center' },
  centered: { justifyContent: 'center' },
}));
