import Scissors from 'lucide-react-native/icons/scissors';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { shallowEqual } from 'react-redux';

import type { MessageGroup } from '../../../chat';
import { Badge, ErrorBanner, ErrorBoundary } from '../../../components';
import { createStyles } from '../../../theme';
import { AssistantReply } from '../messages/AssistantReply';
import { UserMessage } from '../messages/UserMessage';

interface MessageRowProps {
  group: MessageGroup;
  /** Whether the row ends the active branch. */
  isLast: boolean;
  /** Whether the latest request left out everything above this row. */
  startsContext: boolean;
  onHeightChange: (firstMessageId: string, height: number) => void;
}

export const MessageRow = memo(function MessageRow({
  group,
  isLast,
  startsContext,
  onHeightChange,
}: MessageRowProps) {
  const { t } = useTranslation('chat');
  const styles = useStyles();
  const [firstEntry] = group;
  return (
    <View
      style={styles.row}
      onLayout={event => onHeightChange(firstEntry.id, event.nativeEvent.layout.height)}
    >
      {startsContext && (
        <View style={styles.trimMarker}>
          <View style={styles.trimLine} />
          <Badge label={t('list.trimmed')} icon={Scissors} tone="warning" numberOfLines={3} />
          <View style={styles.trimLine} />
        </View>
      )}
      <ErrorBoundary Fallback={ErrorBanner}>
        {firstEntry.role === 'user' ? (
          <UserMessage entry={firstEntry} isLast={isLast} />
        ) : (
          <AssistantReply group={group} isLast={isLast} />
        )}
      </ErrorBoundary>
    </View>
  );
}, arePropsEqual);

/** Each read of the branch gives every row a new `group` object, although few of them change. */
function arePropsEqual(
  { group, ...props }: MessageRowProps,
  { group: nextGroup, ...nextProps }: MessageRowProps
): boolean {
  return shallowEqual(props, nextProps) && JSON.stringify(group) === JSON.stringify(nextGroup);
}

const useStyles = createStyles(({ colors, spacing }) => ({
  row: { paddingHorizontal: spacing.screenMargin, paddingVertical: spacing.space8 },
  trimMarker: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.space8,
    marginBottom: spacing.space16,
  },
  trimLine: { flex: 1, height: 1, backgroundColor: colors.border },
}));
