import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { splitCommaList } from '../../../characters';
import { Chip, TextPromptDialog } from '../../../components';

/** Published cards often have dozens of tags, which would push the fields off the screen. */
const COLLAPSED_TAG_COUNT = 4;

interface TagChipsProps {
  tags: string[];
  onChange: (tags: string[]) => void;
}

export function TagChips({ tags, onChange }: TagChipsProps) {
  const { t } = useTranslation(['characters', 'common']);
  const [isDialogVisible, setIsDialogVisible] = useState(false);
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleTags = isExpanded ? tags : tags.slice(0, COLLAPSED_TAG_COUNT);
  const hiddenTagCount = tags.length - visibleTags.length;

  function addTags(text: string) {
    onChange([...new Set([...tags, ...splitCommaList(text)])]);
    setIsExpanded(true);
  }

  return (
    <View style={styles.chips}>
      {visibleTags.map((tag, index) => (
        <Chip
          key={tag}
          label={tag}
          accessibilityLabel={t('tags.remove', { tag })}
          trailingIcon={X}
          onPress={() => onChange(tags.toSpliced(index, 1))}
          style={styles.chip}
        />
      ))}
      {hiddenTagCount > 0 && (
        <Chip
          label={`+${hiddenTagCount}`}
          accessibilityLabel={t('tags.showAll')}
          onPress={() => setIsExpanded(true)}
        />
      )}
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
        onSubmit={addTags}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  chip: { maxWidth: '100%' },
});
