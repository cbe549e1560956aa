import { createCharacterDraft } from '../../../test/fixtures/cards';
import { createTestServices, type TestServices } from '../../../test/support/createTestServices';
import { seedChat, type ChatSeed } from '../../../test/support/seedChat';
import { createCharacter } from '../../characters';
import { exportChat, type ChatFileFormat } from './exportChat';

const labels = {
  untitled: 'New chat',
  user: 'You',
  assistant: 'Assistant',
  tool: 'Tool',
  image: 'Image',
};
const twoBranches: ChatSeed['messages'] = [
  'First',
  { role: 'user', content: 'Second', parentId: null },
];

async function exportSeededChat(
  services: TestServices,
  format: ChatFileFormat,
  seed: Partial<ChatSeed>
) {
  const { chatId } = await seedChat(services, { modelId: 'model', ...seed });
  await exportChat(services, chatId, format, labels);
  return services.platform.device.sharedFiles[0].contents.toString();
}

test('Markdown holds only the active branch', async () => {
  const text = await exportSeededChat(await createTestServices(), 'md', { messages: twoBranches });

  expect(text).toBe('# Test chat\n\n## You\n\nSecond\n');
});

test('JSON holds every branch', async () => {
  const text = await exportSeededChat(await createTestServices(), 'json', {
    messages: twoBranches,
  });

  expect(JSON.parse(text)).toMatchObject({
    chat: { title: 'Test chat' },
    messages: [
      { content: 'First', parentId: null },
      { content: 'Second', parentId: null },
    ],
  });
});

test('Markdown lists the sources of a reply', async () => {
  const citations = [{ kind: 'web', title: 'Docs', url: 'https://example.com' } as const];

  const text = await exportSeededChat(await createTestServices(), 'md', {
    messages: ['Why?', { content: 'Because. [1]', citations }],
  });

  expect(text).toContain('## Demo Chat\n\nBecause. [1]\n\n- [1] Docs <https://example.com>');
});

test('Markdown replaces the macros of a character', async () => {
  const services = await createTestServices();
  const characterId = await createCharacter(
    services,
    createCharacterDraft({ name: 'Maren', firstMes: 'I am {{char}}, {{user}}.' })
  );

  const text = await exportSeededChat(services, 'md', { characterId });

  expect(text).toContain('## Maren\n\nI am Maren, User.');
});

test('leaves no temporary file', async () => {
  const services = await createTestServices();

  await exportSeededChat(services, 'md', { messages: ['Hello'] });

  expect(await services.fileSystem.listDirectory('tmp')).toEqual([]);
});
