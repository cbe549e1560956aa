import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  AppBar,
  BottomSheet,
  EmptyState,
  FormFlatList,
  getRowPosition,
  ListGroup,
  ListItem,
  QueryView,
  Screen,
  SearchField,
  Text,
} from '../../components';
import { loadLicenseNotices, type LicenseNotice } from '../../settings';
import { useLocalQuery } from '../../state/useLocalQuery';
import { joinCaption } from '../../text';
import { createStyles } from '../../theme';

export function LicensesScreen() {
  const { t } = useTranslation('settings', { keyPrefix: 'licenses' });
  const query = useLocalQuery(loadLicenseNotices);
  const [openNotice, setOpenNotice] = useState<LicenseNotice | null>(null);

  return (
    <Screen>
      <AppBar title={t('title')} />
      <QueryView query={query}>
        {notices => <NoticeList notices={notices} onSelect={setOpenNotice} />}
      </QueryView>
      <BottomSheet
        visible={openNotice !== null}
        onClose={() => setOpenNotice(null)}
        title={openNotice?.name ?? ''}
        subtitle={openNotice?.license}
      >
        <Text variant="footnote" color="textSecondary" selectable>
          {openNotice?.text}
        </Text>
      </BottomSheet>
    </Screen>
  );
}

interface NoticeListProps {
  notices: LicenseNotice[];
  onSelect: (notice: LicenseNotice) => void;
}

function NoticeList({ notices, onSelect }: NoticeListProps) {
  const { t } = useTranslation('settings', { keyPrefix: 'licenses' });
  const styles = useStyles();
  const [searchText, setSearchText] = useState('');
  const searchTerm = searchText.trim().toLowerCase();
  const matches = notices.filter(notice => notice.name.toLowerCase().includes(searchTerm));

  return (
    <FormFlatList
      data={matches}
      keyExtractor={notice => `${notice.name}@${notice.version}`}
      ListHeaderComponent={
        <SearchField placeholder={t('search')} value={searchText} onChangeText={setSearchText} />
      }
      ListHeaderComponentStyle={styles.search}
      ListEmptyComponent={<EmptyState compact icon={SearchX} title={t('noMatch')} />}
      renderItem={({ item, index }) => (
        <ListGroup {...getRowPosition(index, matches.length)}>
          <ListItem
            title={item.name}
            subtitle={joinCaption([item.version, item.license])}
            numberOfLines={2}
            chevron
            onPress={() => onSelect(item)}
          />
        </ListGroup>
      )}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({ search: { marginBottom: spacing.space12 } }));
