import { CommonActions } from '@react-navigation/native';
import { act, screen } from '@testing-library/react-native';

import { notices } from '../../assets/licenses/notices.json';
import { createCharacter, emptyCharacterFields } from '../../src/characters';
import type { ScreenProps, StackRoutes, TabRoutes } from '../../src/navigation/routes';
import { TabNavigator } from '../../src/navigation/TabNavigator';
import { createCharacterDraft } from '../fixtures/cards';
import { renderApp } from '../renderApp';
import type { TestServices } from '../support/createTestServices';
import { seedChat, sendText } from '../support/seedChat';
import { seedImage } from '../support/seedImages';
import { seedKnowledgeBase } from '../support/seedKnowledgeBase';
import { seedProvider } from '../support/seedProvider';
import { seedToolServer } from '../support/seedToolServer';

const tabLabels: Record<keyof TabRoutes, string> = {
  Chats: '文件夹',
  Characters: '导入',
  Images: '保存到相册',
  Settings: '个主机',
};

/** For each screen, a text that it shows once its data has loaded. The type requires all routes. */
const screenLabels: Record<Exclude<keyof StackRoutes, 'Tabs'>, string> = {
  FirstRun: '添加服务商即可开始',
  Chat: '工具',
  Providers: '个主机',
  ProviderPicker: '自定义接口',
  ProviderEditor: '额外请求头',
  ModelSettings: '系统提示词',
  KnowledgeBase: '个段落',
  ToolServers: '个工具',
  ToolServerEditor: '没有工具',
  CharacterEditor: '备选开场白',
  ImageHistory: '全部图片',
  ImageViewer: '保存到相册',
  NetworkActivity: '连接过的主机',
  RequestLog: '连接工具',
  Usage: '按模型',
  About: '隐私承诺',
  Licenses: 'JetBrains Mono',
};

/** Latin text that is correct on a Chinese screen. */
const untranslatedPatterns = [
  /Keyfold|iCloud|Android|Gemini|DeepSeek|Hugging Face|Ollama|LM Studio|llama\.cpp/g,
  /\b(API|CSV|ID|JSON|KB|MB|MCP|PDF|PNG|URL|txt)\b/g,
  /\b(Authorization|Bearer|Chat Completions|Markdown|[Tt]oken|Top P)\b/g,
  // The fake provider's models, addresses, and macros such as {{user}}.
  /[Dd]emo[ -][\w -]+|https?:\S+|{{\w+}}/g,
];

/** All user data is Chinese. Returns the parameters of every route. */
async function seedChineseInstall(services: TestServices) {
  await services.settings.updateSettings({ language: 'zh-Hans' });
  const { server, provider, chatModel } = await seedProvider(services, { name: '网关' });
  const { serverId } = await seedToolServer(services, { name: '日历', tools: [] });
  const characterId = await createCharacter(
    services,
    createCharacterDraft({ ...emptyCharacterFields, name: '林月' })
  );
  const folderId = await seedKnowledgeBase(services, {
    folderName: '搬家',
    files: [{ name: '合同.txt', contents: '押金在十天内退还。' }],
  });
  const { chatId } = await seedChat(services, { modelId: chatModel.id, folderId, title: '押金' });
  server.queueReply({ content: '十天内。' });
  await sendText(services, chatId, '押金何时退还？');
  const { path } = await seedImage(services, { prompt: '灯塔' });
  return {
    providerId: provider.id,
    modelId: chatModel.id,
    serverId,
    characterId,
    folderId,
    chatId,
    path,
  };
}

async function navigateTo(routeName: string, params: object): Promise<void> {
  await screen.findAllByRole('tab');
  const { navigation } = screen.UNSAFE_getByType(TabNavigator).props as ScreenProps<'Tabs'>;
  act(() => navigation.dispatch(CommonActions.navigate(routeName, params)));
}

/** Returns the texts, accessible names and placeholders on screen that contain an English word. */
function listEnglishTexts(): string[] {
  const texts = [
    ...screen.queryAllByText(/./).flatMap(element => element.children),
    ...screen
      .queryAllByLabelText(/./)
      .map(({ props }): unknown => props['aria-label'] ?? props.accessibilityLabel),
    ...screen.queryAllByPlaceholderText(/./).map(({ props }): unknown => props.placeholder),
  ];
  return texts
    .filter(text => typeof text === 'string')
    .filter(text => hasEnglishWord(text) && !isLicenseNoticeText(text));
}

function isLicenseNoticeText(text: string): boolean {
  return notices.some(({ name, license }) => text === name || text.endsWith(license));
}

function hasEnglishWord(text: string): boolean {
  const remainder = untranslatedPatterns.reduce(
    (rest, pattern) => rest.replace(pattern, ' '),
    text
  );
  return /[A-Za-z]{2,}/.test(remainder);
}

describe('acceptance check 10: after a relaunch in Simplified Chinese', () => {
  test.each(Object.entries(tabLabels))(
    'the %s tab has only Chinese labels',
    async (tabName, label) => {
      await renderApp({ seed: seedChineseInstall });

      await navigateTo('Tabs', { screen: tabName });
      await screen.findAllByText(label, { exact: false });

      expect(listEnglishTexts()).toEqual([]);
    }
  );

  test.each(Object.entries(screenLabels))(
    'the %s screen has only Chinese labels',
    async (routeName, label) => {
      const { seeded: routeParams } = await renderApp({ seed: seedChineseInstall });

      await navigateTo(routeName, routeParams);
      await screen.findAllByText(label, { exact: false });

      expect(listEnglishTexts()).toEqual([]);
    }
  );
});
