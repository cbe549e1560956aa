import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityProps } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { createStyles, useIsLargeText, useIsNarrowWindow } from '../../theme';
import { useHaptics } from '../primitives/haptics';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { RowDivider } from './ListGroup';

export interface RowContentProps {
  title: ReactNode;
  /** Follows the title on its line. */
  titleAccessory?: ReactNode;
  /** A caption at the end of the title's line, such as a time. */
  caption?: string;
  subtitle?: ReactNode;
  /** The line limit of the title and of the subtitle. 0 means no limit. */
  numberOfLines?: number;
  icon?: IconComponent;
  /** A tile or an avatar. */
  leading?: ReactNode;
  /** The current value of a setting. */
  value?: string;
  /** Content that is not interactive, such as a badge. */
  trailing?: ReactNode;
  /** An icon or a spinner. Unlike `trailing`, it never moves below the title. */
  accessory?: ReactNode;
  chevron?: boolean;
  /** Colours the title and the icon. */
  tone?: 'accent' | 'error';
  mono?: boolean;
  /** Content below the subtitle. */
  children?: ReactNode;
}

interface ListItemProps
  extends RowContentProps, Pick<AccessibilityProps, 'role' | 'aria-checked' | 'aria-expanded'> {
  onPress?: () => void;
  onLongPress?: () => void;
  /** A trailing control with its own touch target, such as an `IconButton`. */
  control?: ReactNode;
  selected?: boolean;
  disabled?: boolean;
  accessibilityLabel?: string;
}

export function ListItem(props: ListItemProps) {
  const { onPress, onLongPress, control, selected, disabled, role = 'button' } = props;
  const { t } = useTranslation();
  const styles = useStyles();
  const haptics = useHaptics();
  const content = <RowContent {...props} hasControl={!!control} />;

  function handleLongPress() {
    haptics.playFeedback('impact');
    onLongPress?.();
  }

  const longPressProps = onLongPress && {
    onLongPress: handleLongPress,
    accessibilityActions: [{ name: 'longpress', label: t('more') }],
    onAccessibilityAction: handleLongPress,
  };

  return (
    <View style={[styles.row, selected && styles.selected, disabled && styles.disabled]}>
      {onPress ? (
        <TouchableRipple
          role={role}
          aria-label={props.accessibilityLabel}
          aria-checked={props['aria-checked']}
          aria-expanded={props['aria-expanded']}
          disabled={disabled}
          onPress={() => onPress()}
          style={styles.main}
          {...longPressProps}
        >
          {content}
        </TouchableRipple>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {!!control && (
        <View style={styles.control}>
          <RowDivider />
          {control}
        </View>
      )}
    </View>
  );
}

function RowContent({
  title,
  titleAccessory,
  caption,
  subtitle,
  numberOfLines = 1,
  icon,
  leading,
  value,
  trailing,
  accessory,
  chevron,
  tone,
  mono,
  children,
  hasControl,
}: RowContentProps & { hasControl: boolean }) {
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  const isStacked = isLargeText || (isNarrowWindow && !!leading && !!subtitle);
  const lineLimit = (isLargeText ? numberOfLines * 2 : numberOfLines) || undefined;
  const captionText = !!caption && (
    <Text variant="caption" color="textTertiary" style={!isLargeText && styles.inlineCaption}>
      {caption}
    </Text>
  );
  const trailingContent = (!!value || !!trailing) && (
    <View style={[styles.trailing, isStacked ? styles.trailingStacked : styles.trailingInline]}>
      {!!value && (
        <Text
          variant="bodySmall"
          color="textTertiary"
          align={isStacked ? 'left' : 'right'}
          numberOfLines={2}
          style={styles.shrinkable}
        >
          {value}
        </Text>
      )}
      {trailing}
    </View>
  );

  return (
    <View style={styles.content}>
      {icon && <Icon icon={icon} color={tone} />}
      {!!leading && <View style={styles.leading}>{leading}</View>}
      <View
        style={[
          styles.body,
          !!subtitle && styles.twoLineBody,
          hasControl && styles.bodyBeforeControl,
        ]}
      >
        <RowDivider />
        <View style={styles.texts}>
          <View style={styles.titleLine}>
            <Text
              variant={mono ? 'codeInline' : 'body'}
              font={mono ? 'monoMedium' : 'medium'}
              color={tone}
              numberOfLines={lineLimit}
              style={styles.shrinkable}
            >
              {title}
            </Text>
            {titleAccessory}
            {!isLargeText && captionText}
          </View>
          {!!subtitle && (
            <Text variant="footnote" color="textTertiary" numberOfLines={lineLimit}>
              {subtitle}
            </Text>
          )}
          {children}
          {isLargeText && captionText}
          {isStacked && trailingContent}
        </View>
        {!isStacked && trailingContent}
        {accessory}
        {chevron && <Icon icon={ChevronRight} size={16} color="textTertiary" />}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, opacity, sizes, spacing }) => ({
  row: { flexDirection: 'row' },
  selected: { backgroundColor: colors.surfaceVariant },
  disabled: { opacity: opacity.disabled },
  main: { flex: 1 },
  control: { flexDirection: 'row', alignItems: 'center', paddingRight: 2 },
  content: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.space12,
    paddingLeft: spacing.rowPadding,
  },
  leading: { paddingVertical: spacing.space8 },
  body: {
    flex: 1,
    alignSelf: 'stretch',
    minHeight: sizes.oneLineRow,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.space8,
    paddingRight: spacing.rowPadding,
  },
  twoLineBody: { minHeight: sizes.twoLineRow },
  bodyBeforeControl: { paddingRight: spacing.space4 },
  texts: { flex: 1, gap: 2, paddingVertical: 10 },
  titleLine: { flexDirection: 'row', alignItems: 'center', gap: spacing.space8 },
  inlineCaption: { flexShrink: 0, marginLeft: 'auto' },
  trailing: { flexDirection: 'row', alignItems: 'center', gap: spacing.space8 },
  trailingInline: { maxWidth: '50%', paddingVertical: spacing.space8 },
  trailingStacked: { marginTop: 2 },
  shrinkable: { flexShrink: 1, minWidth: 0 },
}));
