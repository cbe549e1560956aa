import ChevronsDown from 'lucide-react-native/icons/chevrons-down';
import Plus from 'lucide-react-native/icons/plus';
import { memo, useEffect, useEffectEvent, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon, ListItem, Spinner, Text } from '../../../components';
import type { ChatTreeRow } from '../../../folders';
import { useOpenOverlay } from '../overlayContext';
import { ChatRow } from './ChatRow';
import { FolderRow } from './FolderRow';
import { Indent } from './Indent';

interface TreeRowProps {
  row: ChatTreeRow;
  /** Without `pageCount`, the list collapses. */
  onPageCountChange: (listId: string, pageCount?: number) => void;
}

export const TreeRow = memo(function TreeRow({ row, onPageCountChange }: TreeRowProps) {
  const { t } = useTranslation('home');
  const openOverlay = useOpenOverlay();
  const indentIcon = (icon: ReactNode) => <Indent depth={row.depth}>{icon}</Indent>;

  switch (row.type) {
    case 'chat':
      return <ChatRow chat={row.chat} depth={row.depth} />;
    case 'folder':
      return (
        <FolderRow
          folder={row.folder}
          chatCount={row.chatCount}
          onToggled={() => onPageCountChange(row.folder.id)}
        />
      );
    case 'empty_folder':
      return (
        <ListItem
          leading={indentIcon(<Icon icon={Plus} size={16} color="textTertiary" />)}
          title={<Text color="textTertiary">{t('folder.empty')}</Text>}
          onPress={() => openOverlay({ type: 'new_chat', folderId: row.folderId })}
        />
      );
    case 'show_all':
      return (
        <ListItem
          leading={indentIcon(<Icon icon={ChevronsDown} size={16} color="accent" />)}
          title={t('showAll', { chatCount: row.chatCount })}
          tone="accent"
          onPress={() => onPageCountChange(row.listId, 1)}
        />
      );
    case 'next_page':
      return (
        <NextPageRow
          leading={indentIcon(<Spinner size={16} />)}
          onMount={() => onPageCountChange(row.listId, row.pageCount)}
        />
      );
  }
});

/** The list mounts a row shortly before it scrolls into view, which is when its page is needed. */
function NextPageRow({ leading, onMount }: { leading: ReactNode; onMount: () => void }) {
  const { t } = useTranslation();
  const handleMount = useEffectEvent(onMount);
  useEffect(() => handleMount(), []);
  return <ListItem leading={leading} title={<Text color="textTertiary">{t('loading')}</Text>} />;
}
