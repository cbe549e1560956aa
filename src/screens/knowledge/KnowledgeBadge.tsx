import BookOpen from 'lucide-react-native/icons/book-open';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import { Badge } from '../../components';
import type { RetrievalStatus } from '../../core';
import { useAppNavigation } from '../../navigation/routes';
import { useGetRetrievalStatusQuery } from '../../state/knowledgeApi';
import { createStyles } from '../../theme';

/** Opens a folder's knowledge base and shows its state. A folder without documents has no badge. */
export function KnowledgeBadge({ folderId }: { folderId: string }) {
  const { t } = useTranslation('knowledge');
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { currentData: status } = useGetRetrievalStatusQuery(folderId);
  if (!status || (status.documentCount === 0 && !status.isIndexing)) return null;

  function getBadgeProps({
    availability,
    isIndexing,
    documentCount,
  }: RetrievalStatus): ComponentProps<typeof Badge> {
    if (availability === 'off') return { label: t('badge.off'), icon: BookOpen };
    if (availability === 'needs_rebuild') {
      return { label: t('badge.rebuild'), icon: TriangleAlert, tone: 'warning' };
    }
    if (isIndexing) return { label: t('badge.indexing'), icon: RefreshCw, tone: 'accent' };
    return {
      label: t('badge.documentCount', { count: documentCount }),
      icon: BookOpen,
      tone: 'accent',
    };
  }

  const badgeProps = getBadgeProps(status);
  return (
    <Pressable
      role="button"
      aria-label={t('badge.label', { status: badgeProps.label })}
      onPress={() => navigation.navigate('KnowledgeBase', { folderId })}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <Badge {...badgeProps} />
    </Pressable>
  );
}

const useStyles = createStyles(({ opacity, sizes }) => ({
  target: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, justifyContent: 'center' },
  pressed: { opacity: opacity.pressed },
}));
