import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

export type TabRoutes = {
  Chats: undefined;
  Characters: undefined;
  Images: undefined;
  Settings: undefined;
};

export type StackRoutes = {
  FirstRun: undefined;
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  /** With `messageId`, the chat opens at that message, on its branch. */
  Chat: { chatId: string; messageId?: string };
  Providers: undefined;
  ProviderPicker: undefined;
  ProviderEditor: { providerId: string } | { presetId: string };
  ModelSettings: { modelId: string };
  NetworkActivity: undefined;
  /** Without `origin`, the requests to all origins are listed. */
  RequestLog: { origin?: string };
  Usage: undefined;
  About: undefined;
  Licenses: undefined;
  KnowledgeBase: { folderId: string };
  ToolServers: undefined;
  ToolServerEditor: { serverId?: string };
  ImageHistory: undefined;
  /** Shows `path`, and pages through `paths`, or through all generated images without them. */
  ImageViewer: { path: string; paths?: string[] };
  CharacterEditor: { characterId?: string };
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

export function useAppNavigation() {
  return useNavigation<NativeStackNavigationProp<StackRoutes>>();
}
