import KeyRound from 'lucide-react-native/icons/key-round';
import Wrench from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListItem, RootAppBar, Screen, ScreenScrollView } from '../../components';
import { useAppNavigation } from '../../navigation/routes';

export function SettingsScreen() {
  const { t } = useTranslation(['settings', 'navigation']);
  const navigation = useAppNavigation();
  return (
    <Screen>
      <RootAppBar title={t('navigation:Settings')} />
      <ScreenScrollView>
        <ListGroup>
          <ListItem
            icon={KeyRound}
            title={t('providers')}
            chevron
            onPress={() => navigation.navigate('Providers')}
          />
          <ListItem
            icon={Wrench}
            title={t('toolServers')}
            chevron
            onPress={() => navigation.navigate('ToolServers')}
          />
        </ListGroup>
      </ScreenScrollView>
    </Screen>
  );
}
