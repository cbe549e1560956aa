import { useNavigation } from '@react-navigation/native';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Plus from 'lucide-react-native/icons/plus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View, type ViewProps } from 'react-native';

import { createStyles, LARGE_FONT_SCALE } from '../../theme';
import { Button } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { Icon } from '../primitives/Icon';
import { MaxFontScaleContext, Text, type TextProps } from '../primitives/Text';

interface AppBarProps {
  title: string;
  /** The trailing buttons. */
  children?: ReactNode;
}

/** The bar of a tab's root screen. */
export function RootAppBar({ title, children }: AppBarProps) {
  const styles = useStyles();
  return (
    <Bar style={styles.rootBar}>
      <View style={styles.titleBlock}>
        <BarText role="heading" variant="display">
          {title}
        </BarText>
      </View>
      {children}
    </Bar>
  );
}

/** The bar of a pushed screen. */
export function AppBar({ title, subtitle, children }: AppBarProps & { subtitle?: string }) {
  const styles = useStyles();
  return (
    <Bar>
      <BackButton />
      <View style={styles.titleBlock}>
        <BarText role="heading" variant="headline">
          {title}
        </BarText>
        {!!subtitle && (
          <BarText variant="caption" color="textTertiary">
            {subtitle}
          </BarText>
        )}
      </View>
      {children}
    </Bar>
  );
}

interface ChatAppBarProps extends AppBarProps {
  subtitle: string;
  /** Shows `subtitle` as a warning. */
  warning?: boolean;
  onTitlePress: () => void;
  /** Tells a screen reader what pressing the title does. */
  titleHint?: string;
}

export function ChatAppBar({
  title,
  subtitle,
  warning,
  onTitlePress,
  titleHint,
  children,
}: ChatAppBarProps) {
  const styles = useStyles();
  const color = warning ? 'warning' : 'accent';
  return (
    <Bar style={styles.chatBar}>
      <BackButton />
      <Pressable
        role="button"
        accessibilityHint={titleHint}
        onPress={() => onTitlePress()}
        style={({ pressed }) => [styles.titleBlock, pressed && styles.pressed]}
      >
        <BarText variant="headline">{title}</BarText>
        <View style={styles.subtitleRow}>
          {warning && <Icon icon={TriangleAlert} size={14} color={color} />}
          <BarText variant="footnote" font="medium" color={color} style={styles.subtitle}>
            {subtitle}
          </BarText>
          <Icon icon={ChevronDown} size={14} color={color} />
        </View>
      </Pressable>
      {children}
    </Bar>
  );
}

/** The last button in the bar of a list screen. */
export function AppBarAddButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Button
      label={t('add')}
      icon={Plus}
      variant="tonal"
      compact
      onPress={onPress}
      style={styles.addButton}
    />
  );
}

function Bar({ style, children }: ViewProps) {
  const styles = useStyles();
  return (
    <MaxFontScaleContext value={LARGE_FONT_SCALE}>
      <View style={[styles.bar, style]}>{children}</View>
    </MaxFontScaleContext>
  );
}

function BackButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={ChevronLeft}
      label={t('back')}
      color="textPrimary"
      onPress={() => navigation.goBack()}
    />
  );
}

function BarText(props: TextProps) {
  return <Text numberOfLines={1} {...props} />;
}

const useStyles = createStyles(({ colors, opacity, sizes, spacing }) => ({
  bar: {
    minHeight: sizes.appBar,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.space4,
  },
  rootBar: { paddingLeft: spacing.screenMargin },
  chatBar: { borderBottomWidth: 1, borderBottomColor: colors.border },
  titleBlock: {
    flex: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    marginRight: spacing.space4,
    paddingVertical: spacing.space4,
  },
  pressed: { opacity: opacity.pressed },
  addButton: { marginRight: spacing.space12 },
  subtitleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.space4 },
  subtitle: { flexShrink: 1 },
}));
