import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { splitCommaList } from '../../../characters';
import { Chip, TextPromptDialog } from '../../../components';

interface TagChipsProps {
  tags: string[];
  onChange: (tags: string[]) => void;
}

export function TagChips({ tags, onChange }: TagChipsProps) {
  const { t } = useTranslation(['characters', 'common']);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  return (
    <View style={styles.chips}>
      {tags.map((tag, index) => (
        <Chip
          key={tag}
          label={tag}
          accessibilityLabel={t('tags.remove', { tag })}
          trailingIcon={X}
          onPress={() => onChange(tags.toSpliced(index, 1))}
          style={styles.chip}
        />
      ))}
      <Chip
        role="button"
        selected
        icon={Plus}
        label={t('tags.tag')}
        accessibilityLabel={t('tags.add')}
        onPress={() => setIsDialogVisible(true)}
      />
      <TextPromptDialog
        visible={isDialogVisible}
        onClose={() => setIsDialogVisible(false)}
        title={t('tags.add')}
        label={t('tags.tag')}
        hint={t('tags.hint')}
        confirmLabel={t('common:add')}
        onSubmit={text => onChange([...new Set([...tags, ...splitCommaList(text)])])}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  chip: { maxWidth: '100%' },
});
