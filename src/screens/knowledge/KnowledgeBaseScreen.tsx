import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppBar, IconButton, QueryView, Screen, SegmentedControl } from '../../components';
import type { SkippedFile } from '../../knowledge';
import type { ScreenProps } from '../../navigation/routes';
import { useGetKnowledgeOverviewQuery, useListFolderNamesQuery } from '../../state/knowledgeApi';
import { createStyles } from '../../theme';
import { DocumentsTab } from './DocumentsTab';
import { EmbeddingModelSheet } from './EmbeddingModelSheet';
import { KnowledgeMenuSheet } from './KnowledgeMenuSheet';
import { SettingsTab } from './SettingsTab';
import { TrialSearchSheet } from './TrialSearchSheet';

const tabs = ['documents', 'settings'] as const;

export function KnowledgeBaseScreen({ route }: ScreenProps<'KnowledgeBase'>) {
  const { folderId } = route.params;
  const { t } = useTranslation(['knowledge', 'common']);
  const styles = useStyles();
  const overviewQuery = useGetKnowledgeOverviewQuery(folderId, {
    selectFromResult: ({ data, error }) => ({ data, error }),
  });
  const { data: folderNames } = useListFolderNamesQuery(folderId);
  const [activeTab, setActiveTab] = useState<(typeof tabs)[number]>('documents');
  const [openSheet, setOpenSheet] = useState<'menu' | 'model' | 'search' | null>(null);
  const [skippedFiles, setSkippedFiles] = useState<SkippedFile[]>([]);
  const openModelPicker = () => setOpenSheet('model');
  const openSearch = () => setOpenSheet('search');
  const closeSheet = () => setOpenSheet(null);

  return (
    <Screen>
      <AppBar title={t('title')} subtitle={folderNames?.join(' / ')}>
        <IconButton icon={Ellipsis} label={t('common:more')} onPress={() => setOpenSheet('menu')} />
      </AppBar>
      <SegmentedControl
        label={t('title')}
        options={tabs.map(tab => ({ value: tab, label: t(`tabs.${tab}`) }))}
        value={activeTab}
        onChange={setActiveTab}
        style={styles.tabs}
      />
      <QueryView query={overviewQuery}>
        {overview => (
          <>
            {activeTab === 'documents' ? (
              <DocumentsTab
                overview={overview}
                onChooseModel={openModelPicker}
                skippedFiles={skippedFiles}
                onChangeSkippedFiles={setSkippedFiles}
              />
            ) : (
              <SettingsTab
                overview={overview}
                onChooseModel={openModelPicker}
                onOpenSearch={openSearch}
              />
            )}
            <KnowledgeMenuSheet
              visible={openSheet === 'menu'}
              overview={overview}
              onOpenSearch={openSearch}
              onClose={closeSheet}
            />
            <EmbeddingModelSheet
              visible={openSheet === 'model'}
              knowledgeBase={overview.knowledgeBase}
              onClose={closeSheet}
            />
            <TrialSearchSheet
              visible={openSheet === 'search'}
              knowledgeBase={overview.knowledgeBase}
              onClose={closeSheet}
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  tabs: { marginHorizontal: spacing.screenMargin, marginBottom: spacing.space4 },
}));
