import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, Text } from '../../components';
import { createStyles } from '../../theme';

interface PagerProps {
  label: string;
  index: number;
  count: number;
  onChangeIndex: (index: number) => void;
}

/** Previous and next buttons at the end of a row. It is absent when there is only one item. */
export function Pager({ label, index, count, onChangeIndex }: PagerProps) {
  const { t } = useTranslation('knowledge');
  const styles = useStyles();
  if (count <= 1) return null;
  return (
    <View style={styles.pager}>
      <IconButton
        icon={ChevronLeft}
        size={18}
        label={t('pager.previous')}
        disabled={index === 0}
        onPress={() => onChangeIndex(index - 1)}
      />
      <View aria-live="polite">
        <Text variant="bodySmall" font="medium" color="textSecondary">
          {label}
        </Text>
      </View>
      <IconButton
        icon={ChevronRight}
        size={18}
        label={t('pager.next')}
        disabled={index === count - 1}
        onPress={() => onChangeIndex(index + 1)}
      />
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  pager: {
    flexDirection: 'row',
    alignItems: 'center',
    marginLeft: 'auto',
    marginRight: -spacing.space12,
  },
}));
