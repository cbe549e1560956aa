import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Folder from 'lucide-react-native/icons/folder';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, IconButton, ListItem, RowDivider, Text, useSnackbar } from '../../../components';
import type { FolderNode } from '../../../folders';
import { useFormatters } from '../../../i18n';
import { useSetFolderExpandedMutation } from '../../../state/homeApi';
import { useIsLargeText } from '../../../theme';
import { KnowledgeBadge } from '../../knowledge/KnowledgeBadge';
import { useOpenOverlay } from '../overlayContext';
import { Indent } from './Indent';

interface FolderRowProps {
  folder: FolderNode;
  chatCount: number;
  onToggled: () => void;
}

export function FolderRow({ folder, chatCount, onToggled }: FolderRowProps) {
  const { t } = useTranslation('home');
  const { formatNumber } = useFormatters();
  const { showError } = useSnackbar();
  const openOverlay = useOpenOverlay();
  const [setFolderExpanded] = useSetFolderExpandedMutation();
  const { id, name, isExpanded } = folder;
  const isLargeText = useIsLargeText();
  const badge = <KnowledgeBadge folderId={id} />;
  const openActions = () => openOverlay({ type: 'folder_actions', folder });

  return (
    <>
      {folder.parentId === null && <RowDivider />}
      <ListItem
        leading={
          <Indent depth={folder.ancestorIds.length}>
            <Icon icon={isExpanded ? ChevronDown : ChevronRight} size={16} color="textTertiary" />
            <Icon icon={isExpanded ? FolderOpen : Folder} />
          </Indent>
        }
        title={name}
        titleAccessory={
          <Text variant="footnote" color="textTertiary" style={styles.count}>
            {formatNumber(chatCount)}
          </Text>
        }
        accessibilityLabel={t('folder.label', { name, count: chatCount })}
        aria-expanded={isExpanded}
        onPress={() =>
          setFolderExpanded({ id, isExpanded: !isExpanded }).unwrap().then(onToggled, showError)
        }
        onLongPress={openActions}
        control={
          <>
            {!isLargeText && badge}
            <IconButton
              icon={Ellipsis}
              label={t('folder.actions', { name })}
              size={18}
              color="textTertiary"
              onPress={openActions}
            />
          </>
        }
      />
      {isLargeText && <View style={styles.badgeLine}>{badge}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  count: { flexShrink: 0 },
  badgeLine: { alignItems: 'flex-end', paddingHorizontal: 14 },
});
