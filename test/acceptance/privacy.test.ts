import { createPickedFile } from '../../dev/node/scriptedDevice';
import { addToolServer } from '../../dev/sampleData/tools';
import { exportBackup } from '../../src/backup';
import { createCharacter, exportCard, importCard } from '../../src/characters';
import { exportChat, suggestTitle } from '../../src/chat/management';
import { addModel, saveProvider, testProvider } from '../../src/providers';
import { listServerTools, setToolAutoApprove } from '../../src/tools';
import { exportUsage, listRequests } from '../../src/usage';
import { createCharacterDraft, createVersion3Card } from '../fixtures/cards';
import { withoutKeys } from '../support/backups';
import { relaunchPlatform } from '../support/createTestPlatform';
import { createTestServices } from '../support/createTestServices';
import { findFilesContaining } from '../support/findFilesContaining';
import { seedChat, sendText } from '../support/seedChat';
import { createImageRequest } from '../support/seedImages';
import { seedKnowledgeBase } from '../support/seedKnowledgeBase';
import { seedProvider } from '../support/seedProvider';
import { seedToolServer } from '../support/seedToolServer';
import { startLoopbackServer } from '../support/startLoopbackServer';

const labels = { untitled: 'Chat', user: 'You', assistant: 'Model', tool: 'Tool', image: 'Image' };

describe('requests', () => {
  /** The document, the card and the reply all refer to a server that the user did not configure. */
  async function runEveryFeature() {
    const services = await createTestServices();
    const { database, fileSystem } = services;
    const { origin: foreignOrigin } = await startLoopbackServer(response => response.end());
    const foreignUrl = `${foreignOrigin}/pixel.png`;
    const markdown = `The deposit ![image](${foreignUrl}) [link](${foreignUrl})`;

    const { server, provider, chatModel, embeddingModel, imageModel } =
      await seedProvider(services);
    await testProvider(services, provider.id);

    const toolServer = await seedToolServer(services);
    for (const tool of await listServerTools(database, toolServer.serverId)) {
      await setToolAutoApprove(database, tool.id, true);
    }

    const folderId = await seedKnowledgeBase(services, {
      settings: { searchMode: 'hybrid', embedModelId: embeddingModel.id },
      files: [{ name: 'Lease.md', contents: markdown }],
    });

    const card = createVersion3Card({
      assets: [{ type: 'icon', name: 'main', ext: 'png', uri: foreignUrl }],
    });
    await importCard(
      services,
      createPickedFile(fileSystem, { name: 'card.json', contents: JSON.stringify(card) })
    );
    const characterId = await createCharacter(
      services,
      createCharacterDraft({ firstMes: markdown })
    );

    const { chatId } = await seedChat(services, {
      modelId: chatModel.id,
      folderId,
      characterId,
      toolsOn: true,
    });
    server.queueReply({ toolCalls: [{ name: 'list_events', arguments: { date: '2027-04-30' } }] });
    server.queueReply({ content: markdown });
    await sendText(services, chatId, 'When is the deposit due?');
    await suggestTitle(services, chatId);

    await services.imageGenerator.startBatch(createImageRequest(imageModel));

    await exportCard(services, characterId, 'png');
    await exportChat(services, chatId, 'md', labels);
    await exportUsage(services, 'week');
    await exportBackup(services, withoutKeys);
    return { services, configuredUrls: [provider.baseUrl, toolServer.server.url] };
  }

  function collectOrigins(urls: string[]): Set<string> {
    return new Set(urls.map(url => new URL(url).origin));
  }

  test('go only to configured origins', async () => {
    const { services, configuredUrls } = await runEveryFeature();

    const requestedUrls = services.platform.network.requests.map(request => request.url);

    expect(collectOrigins(requestedUrls)).toEqual(collectOrigins(configuredUrls));
  });

  test('are all in the request log', async () => {
    const { services } = await runEveryFeature();

    const entries = await listRequests(services.database, { limit: 1000 });

    expect(entries).toHaveLength(services.platform.network.requests.length);
    expect(new Set(entries.map(entry => entry.purpose))).toEqual(
      new Set([
        'model_list',
        'key_check',
        'tool_connection',
        'embedding',
        'chat',
        'tool_call',
        'image_generation',
      ])
    );
  });

  test('are not sent at launch', async () => {
    const { platform } = (await runEveryFeature()).services;
    const earlierRequestCount = platform.network.requests.length;

    const services = await createTestServices(relaunchPlatform(platform));
    await services.indexingQueue.waitUntilIdle();

    expect(platform.network.requests.slice(earlierRequestCount)).toEqual([]);
  });
});

describe('secrets', () => {
  /** Fills every secret field, then stores errors from a server that quotes each request. */
  async function storeSecrets() {
    const services = await createTestServices();
    const { origin } = await startLoopbackServer((response, { url, headers }) =>
      response.writeHead(401).end(`Refused ${url} with ${JSON.stringify(headers)}`)
    );
    const { host } = new URL(origin);

    const provider = await saveProvider(
      services,
      { presetId: 'custom' },
      {
        name: 'Gateway',
        baseUrl: `http://CANARY-provider-user:CANARY-provider-password@${host}/v1?token=CANARY-provider-query`,
        apiKey: 'CANARY-provider-key',
        headers: [{ name: 'X-Team', value: 'CANARY-provider-header' }],
      }
    );
    await addToolServer(services, {
      url: `http://CANARY-tool-user:CANARY-tool-password@${host}/CANARY-tool-path/mcp?token=CANARY-tool-query`,
      authValue: 'Bearer CANARY-tool-header',
    });

    const model = await addModel(services.database, provider.id, 'demo-chat');
    const { chatId } = await seedChat(services, { modelId: model.id, toolsOn: true });
    await sendText(services, chatId, 'hello');
    return { services, chatId, sharedFiles: services.platform.device.sharedFiles };
  }

  test('are all in the keystore', async () => {
    const { keystore } = (await storeSecrets()).services;

    const secrets = await Promise.all((await keystore.listAliases()).map(keystore.getSecret));

    expect(new Set(secrets.join().match(/CANARY-\w+-\w+/g)).size).toBe(10);
  });

  test('are not in the database, the settings or any other file', async () => {
    const { services } = await storeSecrets();
    await services.settings.updateSettings({ theme: 'dark' });

    const fileNames = findFilesContaining(services.platform.installDirectory, 'CANARY');

    expect(fileNames).toEqual(['keystore.json']);
  });

  test.each(['md', 'json'] as const)('are not in a chat exported as %s', async format => {
    const { services, chatId, sharedFiles } = await storeSecrets();

    await exportChat(services, chatId, format, labels);

    const text = String(sharedFiles[0]?.contents);
    expect(text).toContain('hello');
    expect(text).not.toContain('CANARY');
  });

  test('are not in a backup without keys', async () => {
    const { services, sharedFiles } = await storeSecrets();
    const { archiver, fileSystem } = services;

    await exportBackup(services, withoutKeys);

    await fileSystem.writeBytes('backup.zip', Buffer.from(sharedFiles[0]?.contents ?? []));
    await archiver.extractArchive({
      archivePath: 'backup.zip',
      directoryPath: 'backup',
      passphrase: null,
    });
    const backupDirectory = fileSystem.getAbsolutePath('backup');
    expect(findFilesContaining(backupDirectory, '[redacted]')).toHaveLength(1);
    expect(findFilesContaining(backupDirectory, 'CANARY')).toEqual([]);
  });
});
