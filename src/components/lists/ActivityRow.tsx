import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { createStyles } from '../../theme';
import { Spinner } from '../feedback/progress';
import { FadeInView } from '../primitives/FadeInView';
import { Icon, type IconComponent } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { ListGroup, RowDivider } from './ListGroup';

const TITLE_INSET = 36;

/** The card that consecutive `ActivityRow`s share. */
export function ActivityCard({ children }: { children: ReactNode }) {
  return <ListGroup style={useStyles().card}>{children}</ListGroup>;
}

interface ActivityRowProps {
  icon: IconComponent;
  title: ReactNode;
  /** Trailing text, such as "2 passages". */
  detail?: string;
  /** Precedes `detail`, such as a status icon. */
  trailing?: ReactNode;
  loading?: boolean;
  /** Rendered only while the row is expanded. A row without children does not expand. */
  children?: ReactNode;
}

export function ActivityRow({
  icon,
  title,
  detail,
  trailing,
  loading,
  children,
}: ActivityRowProps) {
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const summary = (
    <View style={styles.summary}>
      <RowDivider inset={TITLE_INSET} />
      {loading ? <Spinner size={16} /> : <Icon icon={icon} size={16} color="textTertiary" />}
      <View style={styles.texts}>
        <Text variant="bodySmall" color="textSecondary" numberOfLines={2} style={styles.title}>
          {title}
        </Text>
        {(!!trailing || !!detail) && (
          <View style={styles.status}>
            {trailing}
            {!!detail && (
              <Text variant="caption" color="textTertiary">
                {detail}
              </Text>
            )}
          </View>
        )}
      </View>
      {!!children && (
        <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={16} color="textTertiary" />
      )}
    </View>
  );
  if (!children) return summary;

  return (
    <View>
      <TouchableRipple
        role="button"
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        {summary}
      </TouchableRipple>
      {isExpanded && <FadeInView style={styles.content}>{children}</FadeInView>}
    </View>
  );
}

const useStyles = createStyles(({ radius, sizes, spacing }) => ({
  card: { borderRadius: radius.card },
  summary: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.space8,
    paddingHorizontal: spacing.space12,
  },
  // The status wraps below the title when both do not fit on one line.
  texts: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.space8,
    paddingVertical: spacing.space8,
  },
  title: { flexGrow: 1, flexShrink: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.space4 },
  content: {
    gap: spacing.space8,
    paddingHorizontal: spacing.space12,
    paddingBottom: spacing.space12,
  },
}));
