import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { BranchEntry } from '../../../chat';
import { IconButton, Text } from '../../../components';
import { useServices } from '../../../state/hooks';
import { useMessageList } from '../list/messageListContext';
import { useChatActivity } from '../turnHooks';

export function BranchSwitcher({ entry: { id, siblingIds } }: { entry: BranchEntry }) {
  const { t } = useTranslation('chat');
  const { haptics } = useServices();
  const { chatId, switchBranch } = useMessageList();
  const isBusy = useChatActivity(chatId) !== 'idle';
  if (siblingIds.length < 2) return null;

  const index = siblingIds.indexOf(id);
  function getButtonProps(siblingId: string | undefined) {
    return {
      size: 18,
      disabled: isBusy || !siblingId,
      onPress: () => {
        haptics.playFeedback('selection');
        if (siblingId) switchBranch(id, siblingId);
      },
    };
  }

  return (
    <View style={styles.switcher}>
      <IconButton
        icon={ChevronLeft}
        label={t('branch.previous')}
        {...getButtonProps(siblingIds[index - 1])}
      />
      <Text variant="footnote" font="medium" color="textSecondary" tabular>
        {`${index + 1}/${siblingIds.length}`}
      </Text>
      <IconButton
        icon={ChevronRight}
        label={t('branch.next')}
        {...getButtonProps(siblingIds[index + 1])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  switcher: { flexDirection: 'row', alignItems: 'center', marginLeft: 'auto', marginRight: -12 },
});
