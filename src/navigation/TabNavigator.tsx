import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import Image from 'lucide-react-native/icons/image';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Settings from 'lucide-react-native/icons/settings';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useTranslation } from 'react-i18next';

import { TabBar } from '../components';
import { CharactersScreen } from '../screens/characters/CharactersScreen';
import { ChatsScreen } from '../screens/home/ChatsScreen';
import { ImagesScreen } from '../screens/images/ImagesScreen';
import { SettingsScreen } from '../screens/settings/SettingsScreen';
import type { TabRoutes } from './routes';

const Tab = createBottomTabNavigator<TabRoutes>();

const tabIcons = { Chats: MessageSquare, Characters: UsersRound, Images: Image, Settings };

export function TabNavigator() {
  const { t } = useTranslation('navigation');
  return (
    <Tab.Navigator
      tabBar={props => <TabBar {...props} icons={tabIcons} />}
      screenOptions={({ route }) => ({ headerShown: false, title: t(route.name) })}
    >
      <Tab.Screen name="Chats" component={ChatsScreen} />
      <Tab.Screen name="Characters" component={CharactersScreen} />
      <Tab.Screen name="Images" component={ImagesScreen} />
      <Tab.Screen name="Settings" component={SettingsScreen} />
    </Tab.Navigator>
  );
}
