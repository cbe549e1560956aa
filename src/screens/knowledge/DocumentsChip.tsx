import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';

import { Chip, useSnackbar } from '../../components';
import { useAppNavigation } from '../../navigation/routes';
import { useGetRetrievalStatusQuery } from '../../state/knowledgeApi';
import { joinCaption } from '../../text';

interface DocumentsChipProps {
  folderId: string | null;
  isOn: boolean;
  /** Shows only the icon. */
  isCompact?: boolean;
  onToggle: (isOn: boolean) => void;
}

/** The composer's retrieval toggle. It is absent when the folder has no documents to search. */
export function DocumentsChip({ folderId, isOn, isCompact, onToggle }: DocumentsChipProps) {
  const { t } = useTranslation('knowledge');
  const navigation = useAppNavigation();
  const { showSnackbar } = useSnackbar();
  const availability = useGetRetrievalStatusQuery(folderId).currentData?.availability ?? 'empty';
  if (folderId === null || availability === 'empty' || availability === 'off') return null;

  const chipProps = { label: t('chip.label'), icon: BookOpen, iconOnly: isCompact };
  if (availability === 'available') {
    return <Chip {...chipProps} selected={isOn} onPress={() => onToggle(!isOn)} />;
  }

  const explanation =
    availability === 'rebuilding'
      ? { title: t('rebuild.running'), description: t('rebuild.runningDescription') }
      : { title: t('rebuild.needed'), description: t('chip.needsRebuild') };
  const action = {
    label: t('chip.open'),
    onPress: () => navigation.navigate('KnowledgeBase', { folderId }),
  };
  return (
    <Chip
      {...chipProps}
      accessibilityLabel={joinCaption([chipProps.label, explanation.title])}
      selected={false}
      dimmed
      onPress={() => showSnackbar({ ...explanation, tone: 'warning', action })}
    />
  );
}
