import { DATABASE_FILE_NAME } from '../../src/database';
import { createTestChat } from '../support/createTestChat';
import { createTestPlatform, relaunchPlatform } from '../support/createTestPlatform';
import { createTestServices } from '../support/createTestServices';
import { readActiveBranch } from '../support/seedChat';
import { injectFault } from './injectFault';

test('the app opens on a full disk after a kill during a reply', async () => {
  const { services, chatId } = await createTestChat({
    messages: ['Question', { content: 'Partial', state: 'streaming' }],
  });
  const { platform, scheduleFault } = injectFault(relaunchPlatform(services.platform), 'full disk');
  scheduleFault(0);

  const relaunchedServices = await createTestServices(platform);

  expect(await readActiveBranch(relaunchedServices, chatId)).toMatchObject([
    { content: 'Question' },
    { content: 'Partial' },
  ]);
});

test('a fresh install deletes the secrets of an earlier install', async () => {
  const platform = createTestPlatform();
  await platform.keystore.setSecret('alias', 'secret');

  await createTestServices(platform);

  expect(await platform.keystore.listAliases()).toEqual([]);
});

test('a launch that cannot open the database keeps every secret', async () => {
  const platform = createTestPlatform();
  await platform.keystore.setSecret('alias', 'secret');
  await platform.fileSystem.createDirectory(DATABASE_FILE_NAME);

  await expect(createTestServices(platform)).rejects.toMatchObject({
    code: 'database_open_failed',
  });

  expect(await platform.keystore.listAliases()).toEqual(['alias']);
});
