import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { OverlayProvider } from '../components';
import { CharacterEditorScreen } from '../screens/characters/CharacterEditorScreen';
import { ChatScreen } from '../screens/chat/ChatScreen';
import { ImageHistoryScreen } from '../screens/images/ImageHistoryScreen';
import { ImageViewerScreen } from '../screens/images/ImageViewerScreen';
import { KnowledgeBaseScreen } from '../screens/knowledge/KnowledgeBaseScreen';
import { ModelSettingsScreen } from '../screens/models/ModelSettingsScreen';
import { FirstRunScreen } from '../screens/providers/FirstRunScreen';
import { ProviderEditorScreen } from '../screens/providers/ProviderEditorScreen';
import { ProviderPickerScreen } from '../screens/providers/ProviderPickerScreen';
import { ProvidersScreen } from '../screens/providers/ProvidersScreen';
import { AboutScreen } from '../screens/settings/AboutScreen';
import { LicensesScreen } from '../screens/settings/LicensesScreen';
import { ToolServerEditorScreen } from '../screens/tools/ToolServerEditorScreen';
import { ToolServersScreen } from '../screens/tools/ToolServersScreen';
import { NetworkActivityScreen } from '../screens/usage/network/NetworkActivityScreen';
import { RequestLogScreen } from '../screens/usage/network/RequestLogScreen';
import { UsageScreen } from '../screens/usage/UsageScreen';
import { useNavigationTheme } from '../theme';
import type { StackRoutes } from './routes';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<StackRoutes>();

export function RootNavigator({ isFirstRun }: { isFirstRun: boolean }) {
  return (
    <NavigationContainer theme={useNavigationTheme()}>
      <OverlayProvider>
        <Stack.Navigator
          initialRouteName={isFirstRun ? 'FirstRun' : 'Tabs'}
          screenOptions={{ headerShown: false }}
        >
          <Stack.Screen name="FirstRun" component={FirstRunScreen} />
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="Chat" component={ChatScreen} />
          <Stack.Screen name="KnowledgeBase" component={KnowledgeBaseScreen} />
          <Stack.Screen name="CharacterEditor" component={CharacterEditorScreen} />
          <Stack.Screen name="ImageHistory" component={ImageHistoryScreen} />
          <Stack.Screen
            name="ImageViewer"
            component={ImageViewerScreen}
            // A horizontal swipe changes the image, so only a swipe from the edge goes back.
            options={{ fullScreenGestureEnabled: false }}
          />
          <Stack.Screen name="Providers" component={ProvidersScreen} />
          <Stack.Screen name="ProviderPicker" component={ProviderPickerScreen} />
          <Stack.Screen name="ProviderEditor" component={ProviderEditorScreen} />
          <Stack.Screen name="ModelSettings" component={ModelSettingsScreen} />
          <Stack.Screen name="ToolServers" component={ToolServersScreen} />
          <Stack.Screen name="ToolServerEditor" component={ToolServerEditorScreen} />
          <Stack.Screen name="NetworkActivity" component={NetworkActivityScreen} />
          <Stack.Screen name="RequestLog" component={RequestLogScreen} />
          <Stack.Screen name="Usage" component={UsageScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Licenses" component={LicensesScreen} />
        </Stack.Navigator>
      </OverlayProvider>
    </NavigationContainer>
  );
}
