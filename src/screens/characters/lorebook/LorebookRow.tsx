import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { emptyLorebook, emptyLorebookEntry, type IndexedEntry } from '../../../characters';
import { BottomSheet, Button, ListItem } from '../../../components';
import type { Lorebook } from '../../../core';
import { EntryList } from './EntryList';
import { EntrySheet } from './EntrySheet';
import { IgnoredPatternsBanner } from './IgnoredPatternsBanner';
import { LorebookSettings } from './LorebookSettings';

interface LorebookRowProps {
  lorebook: Lorebook | null;
  onChange: (lorebook: Lorebook) => void;
}

/** A row that counts the lorebook's entries and opens a sheet for editing them. */
export function LorebookRow({ lorebook: storedLorebook, onChange }: LorebookRowProps) {
  const { t } = useTranslation(['characters', 'common']);
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const [editedEntry, setEditedEntry] = useState<IndexedEntry | null>(null);
  const lorebook = storedLorebook ?? emptyLorebook;
  const entryCount = lorebook.entries.length;

  function setEntry({ entry, entryIndex }: IndexedEntry) {
    onChange({ ...lorebook, entries: lorebook.entries.toSpliced(entryIndex, 1, entry) });
  }

  function deleteEntry({ entryIndex }: IndexedEntry) {
    onChange({ ...lorebook, entries: lorebook.entries.toSpliced(entryIndex, 1) });
  }

  return (
    <>
      <ListItem
        title={t('lorebook.title')}
        value={entryCount > 0 ? t('lorebook.entryCount', { count: entryCount }) : t('common:none')}
        chevron
        onPress={() => setIsSheetVisible(true)}
      />
      <BottomSheet
        visible={isSheetVisible}
        onClose={() => setIsSheetVisible(false)}
        title={t('lorebook.title')}
        subtitle={t('lorebook.subtitle')}
        fullHeight
        scrollable={false}
        footer={
          <Button
            label={t('lorebook.add')}
            icon={Plus}
            variant="tonal"
            onPress={() => setEditedEntry({ entry: emptyLorebookEntry, entryIndex: entryCount })}
          />
        }
      >
        <EntryList
          lorebook={lorebook}
          header={
            <>
              <IgnoredPatternsBanner lorebook={lorebook} />
              <LorebookSettings lorebook={lorebook} onChange={onChange} />
            </>
          }
          onOpenEntry={setEditedEntry}
          onChangeEntry={setEntry}
        />
      </BottomSheet>
      <EntrySheet
        editedEntry={editedEntry}
        isNew={editedEntry?.entryIndex === entryCount}
        onSubmit={setEntry}
        onDelete={deleteEntry}
        onClose={() => setEditedEntry(null)}
      />
    </>
  );
}
