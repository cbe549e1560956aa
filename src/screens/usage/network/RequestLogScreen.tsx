import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import {
  AppBar,
  getRowPosition,
  ListGroup,
  QueryView,
  Screen,
  useListContentStyle,
} from '../../../components';
import { getHost } from '../../../http';
import type { ScreenProps } from '../../../navigation/routes';
import { useListRequestsQuery } from '../../../state/usageApi';
import { RequestRow } from './RequestRow';

const PAGE_SIZE = 100;

export function RequestLogScreen({ route }: ScreenProps<'RequestLog'>) {
  const { origin } = route.params;
  const { t } = useTranslation('usage');
  const contentStyle = useListContentStyle();
  const [limit, setLimit] = useState(PAGE_SIZE);
  const query = useListRequestsQuery({ origin, limit });

  return (
    <Screen>
      <AppBar
        title={t('network.requests')}
        subtitle={origin ? getHost(origin) : t('network.allHosts')}
      />
      <QueryView query={query}>
        {requests => (
          <FlatList
            data={requests}
            keyExtractor={request => String(request.rowNumber)}
            renderItem={({ item, index }) => (
              <ListGroup {...getRowPosition(index, requests.length)}>
                <RequestRow request={item} />
              </ListGroup>
            )}
            onEndReached={() => setLimit(requests.length + PAGE_SIZE)}
            contentContainerStyle={contentStyle}
          />
        )}
      </QueryView>
    </Screen>
  );
}
