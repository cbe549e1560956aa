import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import {
  createStyles,
  tones,
  useIsLargeText,
  useLineHeight,
  useTheme,
  type Tone,
} from '../../theme';
import { Button, type ButtonProps } from '../buttons/Button';
import { IconButton } from '../buttons/IconButton';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { Spinner } from './progress';
import { useVoiceOverAnnouncement } from './useVoiceOverAnnouncement';

export const toneIcons: Record<Tone, IconComponent> = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
};

export interface BannerProps {
  tone?: Tone;
  icon?: IconComponent;
  /** Shows a spinner in place of the icon. */
  loading?: boolean;
  title: string;
  description?: string;
  /** Buttons below the text. They are outlined, unless one sets `variant: 'filled'`. */
  actions?: ButtonProps[];
  /** A caption after `actions`. */
  actionDetail?: string;
  /** A button beside the text. */
  trailingAction?: ButtonProps;
  onDismiss?: () => void;
  /** Skips the screen reader announcement, for a stored notice that mounts as a list scrolls. */
  silent?: boolean;
  /** Content below the description. */
  children?: ReactNode;
}

export function Banner({
  tone = 'neutral',
  icon = toneIcons[tone],
  loading,
  title,
  description,
  actions = [],
  actionDetail,
  trailingAction,
  onDismiss,
  silent,
  children,
}: BannerProps) {
  const { t } = useTranslation();
  const { colors, spacing } = useTheme();
  const styles = useStyles();
  const isLargeText = useIsLargeText();
  const titleLineHeight = useLineHeight('body');
  const { foreground, container } = tones[tone];
  const inlineAction = isLargeText ? undefined : trailingAction;
  const bottomActions = isLargeText && trailingAction ? [trailingAction, ...actions] : actions;
  useVoiceOverAnnouncement(silent ? undefined : title);

  return (
    <View
      style={[
        styles.banner,
        inlineAction && styles.centered,
        { backgroundColor: colors[container] },
      ]}
    >
      <View style={[styles.icon, { height: titleLineHeight }]}>
        {loading ? (
          <Spinner size={20} color={foreground} />
        ) : (
          <Icon icon={icon} color={foreground} />
        )}
      </View>
      <View style={styles.body}>
        <View
          accessible
          role={tone === 'error' ? 'alert' : 'status'}
          aria-live={silent ? 'off' : 'polite'}
          style={styles.texts}
        >
          <Text
            font="semiBold"
            color={tone === 'neutral' ? 'textPrimary' : foreground}
            style={onDismiss && styles.dismissibleTitle}
          >
            {title}
          </Text>
          {!!description && (
            <Text variant="footnote" color="textSecondary">
              {description}
            </Text>
          )}
        </View>
        {children}
        {bottomActions.length > 0 && (
          <View style={styles.actions}>
            {bottomActions.map(action => (
              <Button key={action.label} variant="outlined" tone={tone} compact {...action} />
            ))}
            {!!actionDetail && (
              <Text variant="caption" color="textSecondary">
                {actionDetail}
              </Text>
            )}
          </View>
        )}
      </View>
      {inlineAction && <Button variant="outlined" tone={tone} compact {...inlineAction} />}
      {onDismiss && (
        <IconButton
          icon={X}
          label={t('dismiss')}
          size={18}
          onPress={onDismiss}
          style={[styles.dismissButton, { minHeight: titleLineHeight + 2 * spacing.space12 }]}
        />
      )}
    </View>
  );
}

const useStyles = createStyles(({ radius, spacing }) => ({
  banner: {
    flexDirection: 'row',
    gap: 10,
    paddingVertical: spacing.space12,
    paddingHorizontal: spacing.rowPadding,
    borderRadius: radius.card,
  },
  centered: { alignItems: 'center', paddingVertical: 10 },
  icon: { justifyContent: 'center' },
  body: { flex: 1, gap: spacing.space8 },
  texts: { gap: 2 },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.space8,
    marginVertical: -spacing.space4,
  },
  dismissibleTitle: { marginRight: spacing.space32 },
  dismissButton: { position: 'absolute', top: 0, right: 2 },
}));
