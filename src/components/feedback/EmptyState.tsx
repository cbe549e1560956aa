import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles } from '../../theme';
import { Button, type ButtonProps } from '../buttons/Button';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { IconTile } from '../primitives/tiles';

interface EmptyStateProps {
  icon?: IconComponent;
  /** Shown in place of an icon. */
  illustration?: ReactNode;
  title: string;
  description?: string;
  action?: ButtonProps;
  secondaryAction?: ButtonProps;
  /** The small form, for the inside of a `ListGroup`. */
  compact?: boolean;
  children?: ReactNode;
}

export function EmptyState({
  icon,
  illustration,
  title,
  description,
  action,
  secondaryAction,
  compact,
  children,
}: EmptyStateProps) {
  const styles = useStyles();
  return (
    <View style={[styles.container, compact && styles.compact]}>
      {illustration}
      {icon &&
        (compact ? (
          <Icon icon={icon} size={26} color="textTertiary" />
        ) : (
          <IconTile icon={icon} size={56} />
        ))}
      <View style={styles.texts}>
        <Text
          role="heading"
          variant={compact ? 'body' : 'title'}
          font={compact ? 'medium' : 'bold'}
          align="center"
        >
          {title}
        </Text>
        {!!description && (
          <Text
            variant={compact ? 'footnote' : 'body'}
            color={compact ? 'textTertiary' : 'textSecondary'}
            align="center"
          >
            {description}
          </Text>
        )}
      </View>
      {(action || secondaryAction) && (
        <View style={styles.actions}>
          {action && <Button {...action} />}
          {secondaryAction && <Button variant="text" {...secondaryAction} />}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.space16,
    padding: spacing.space24,
  },
  compact: { flexGrow: 0, gap: spacing.space8 },
  texts: { maxWidth: 290, gap: 6 },
  actions: { minWidth: 220, maxWidth: '100%', gap: spacing.space4, marginTop: spacing.space4 },
}));
