import type { ReactNode } from 'react';
import { View } from 'react-native';

import { ActivityCard } from '../../../components';
import { useMessageList } from '../list/messageListContext';

/** An `ActivityCard` whose rows expand downwards, although the list around it is inverted. */
export function AnchoredActivityCard({
  messageId,
  children,
}: {
  messageId: string;
  children: ReactNode;
}) {
  const { anchorRowTop } = useMessageList();

  function handleTouchStart() {
    anchorRowTop(messageId);
    // The touch goes on to the row.
    return false;
  }

  return (
    <View onStartShouldSetResponderCapture={handleTouchStart}>
      <ActivityCard>{children}</ActivityCard>
    </View>
  );
}
