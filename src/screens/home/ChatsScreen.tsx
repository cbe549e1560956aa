import FolderPlus from 'lucide-react-native/icons/folder-plus';
import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton, RootAppBar, Screen } from '../../components';
import { HomeOverlays } from './HomeOverlays';
import { OpenOverlayContext, type HomeOverlay } from './overlayContext';
import { SearchBar } from './search/SearchBar';
import { SearchResultList } from './search/SearchResultList';
import { ChatTreeList } from './tree/ChatTreeList';

export function ChatsScreen() {
  const { t } = useTranslation(['home', 'navigation']);
  const [query, setQuery] = useState<string | null>(null);
  const [overlay, setOverlay] = useState<HomeOverlay | null>(null);
  const closeOverlay = useCallback(() => setOverlay(null), []);
  const trimmedQuery = query?.trim();

  return (
    <Screen>
      {query === null && (
        <RootAppBar title={t('navigation:Chats')}>
          <IconButton
            icon={FolderPlus}
            label={t('newFolder')}
            onPress={() => setOverlay({ type: 'new_folder', parentId: null })}
          />
        </RootAppBar>
      )}
      <SearchBar query={query} onChange={setQuery} />
      <OpenOverlayContext value={setOverlay}>
        {trimmedQuery ? <SearchResultList query={trimmedQuery} /> : <ChatTreeList />}
      </OpenOverlayContext>
      <HomeOverlays overlay={overlay} onOpen={setOverlay} onClose={closeOverlay} />
    </Screen>
  );
}
