import { zodResolver } from '@hookform/resolvers/zod';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useLayoutEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import {
  applyEntryForm,
  emptyLorebookEntry,
  entryFormSchema,
  toEntryForm,
  type IndexedEntry,
} from '../../../characters';
import { ListGroup, ListItem } from '../../../components';
import { FormSheet } from '../FormSheet';
import { EntryFields } from './EntryFields';

interface EntrySheetProps {
  /** The sheet is open while this is not `null`. */
  editedEntry: IndexedEntry | null;
  isNew: boolean;
  onSubmit: (indexedEntry: IndexedEntry) => void;
  onDelete: (indexedEntry: IndexedEntry) => void;
  onClose: () => void;
}

export function EntrySheet({ editedEntry, isNew, onSubmit, onDelete, onClose }: EntrySheetProps) {
  const { t } = useTranslation(['characters', 'common']);
  const { control, formState, handleSubmit, reset, setFocus } = useForm({
    defaultValues: toEntryForm(emptyLorebookEntry),
    resolver: zodResolver(entryFormSchema),
  });

  useLayoutEffect(() => {
    if (editedEntry) reset(toEntryForm(editedEntry.entry));
  }, [editedEntry, reset]);

  const submitEntry = handleSubmit(form => {
    if (editedEntry) onSubmit({ ...editedEntry, entry: applyEntryForm(editedEntry.entry, form) });
    onClose();
  });

  function deleteEntry() {
    if (editedEntry) onDelete(editedEntry);
    onClose();
  }

  return (
    <FormSheet
      visible={editedEntry !== null}
      onClose={onClose}
      title={isNew ? t('entry.newTitle') : t('entry.editTitle')}
      fullHeight
      hasChanges={formState.isDirty}
      submitButton={{ label: t('common:done'), onPress: submitEntry }}
    >
      <EntryFields control={control} setFocus={setFocus} />
      {!isNew && (
        <ListGroup>
          <ListItem icon={Trash2} title={t('entry.delete')} tone="error" onPress={deleteEntry} />
        </ListGroup>
      )}
    </FormSheet>
  );
}
