import { exportFile, readArchiveText, withKeys, withoutKeys } from '../../test/support/backups';
import { relaunchPlatform } from '../../test/support/createTestPlatform';
import { createTestServices } from '../../test/support/createTestServices';
import { seedChat } from '../../test/support/seedChat';
import { seedEveryTable } from '../../test/support/seedEveryTable';
import { updateChat } from '../chat';
import { AppError } from '../core';
import { saveProvider } from '../providers';
import { createToolServer, emptyToolServerForm } from '../tools';
import { logRequest } from '../usage';
import { exportBackup } from './exportBackup';
import { getPassphraseStrength } from './exportForm';
import { getExportSummary } from './exportSummary';

async function createServicesWithSecrets() {
  const services = await createTestServices();
  await saveProvider(
    services,
    { presetId: 'custom' },
    {
      name: 'Gateway',
      baseUrl: 'http://127.0.0.1:1/v1?token=SECRET-query',
      apiKey: 'SECRET-key',
      headers: [{ name: 'X-Team', value: 'SECRET-header' }],
    }
  );
  await createToolServer(services, {
    ...emptyToolServerForm,
    name: 'Calendar',
    url: 'http://127.0.0.1:1/SECRET-path/mcp',
    authValue: 'Bearer SECRET-auth',
  });
  return services;
}

test('writes no secret without "Include keys"', async () => {
  const file = await exportFile(await createServicesWithSecrets(), withoutKeys);

  const text = await readArchiveText(file);

  expect(text.includes('Gateway')).toBe(true);
  expect(text.match(/SECRET-[a-z]+/g)).toBeNull();
});

test('writes every secret with "Include keys"', async () => {
  const file = await exportFile(await createServicesWithSecrets(), withKeys);

  expect((await readArchiveText(file)).match(/SECRET-[a-z]+/g)).toEqual([
    'SECRET-query',
    'SECRET-key',
    'SECRET-header',
    'SECRET-path',
    'SECRET-auth',
  ]);
});

test('keeps every kind of secret at the next launch', async () => {
  const { platform } = await createServicesWithSecrets();

  const { keystore } = await createTestServices(relaunchPlatform(platform));

  expect(await keystore.listAliases()).toHaveLength(5);
});

test('encrypts every entry of a backup with keys', async () => {
  const services = await createServicesWithSecrets();
  await services.fileSystem.writeBytes('copy.zip', (await exportFile(services, withKeys)).contents);

  const entries = await services.archiver.listEntries('copy.zip');

  expect(entries.map(entry => entry.isEncrypted)).toEqual([true, true, true]);
});

test.each(['', 'elevenchars'])(
  'refuses to export keys with the passphrase "%s"',
  async passphrase => {
    const services = await createServicesWithSecrets();

    await expect(exportBackup(services, { includesKeys: true, passphrase })).rejects.toThrow(
      'passphrase has fewer than 12 characters'
    );
  }
);

test('refuses a passphrase that is too long for iOS to decrypt', async () => {
  const request = { includesKeys: false, passphrase: '密'.repeat(43) };

  await expect(exportBackup(await createTestServices(), request)).rejects.toThrow(
    'passphrase has more than 128 bytes'
  );
});

test('refuses to start without space for both the contents and their archive', async () => {
  const services = await createTestServices();
  const { byteCount } = await getExportSummary(services);
  jest.spyOn(services.fileSystem, 'getFreeByteCount').mockResolvedValue(byteCount * 1.5);

  await expect(exportBackup(services, withoutKeys)).rejects.toMatchObject({
    code: 'archive_exceeds_free_space',
  });
});

test.each([
  ['elevenchars', 'short'],
  ['aaaaaaaaaaaaaaaaaaaa', 'fair'],
  ['plum harbour sixty kite', 'strong'],
])('rates the passphrase "%s" as %s', (passphrase, strength) => {
  expect(getPassphraseStrength(passphrase)).toBe(strength);
});

test('leaves no trace of a session id', async () => {
  const services = await createServicesWithSecrets();
  await services.database.execute(`UPDATE toolServers SET sessionId = 'session-4711'`);

  expect((await readArchiveText(await exportFile(services))).includes('session-4711')).toBe(false);
});

test('leaves no trace of the request log', async () => {
  const services = await createTestServices();
  await logRequest(services.database, {
    origin: 'https://logged.example',
    purpose: 'chat',
    status: 200,
    byteCount: 1,
    durationMs: 1,
    createdAt: Date.now(),
  });

  expect((await readArchiveText(await exportFile(services))).includes('logged.example')).toBe(
    false
  );
});

test('leaves no trace of replaced text in the search index', async () => {
  const services = await createTestServices();
  const { chatId } = await seedChat(services, { modelId: 'model', title: 'zanzibar' });
  await updateChat(services.database, chatId, { title: 'Holiday' });

  expect((await readArchiveText(await exportFile(services))).includes('zanzibar')).toBe(false);
});

test('summarizes the contents and the secrets', async () => {
  const services = await createTestServices();
  await seedEveryTable(services);

  expect(await getExportSummary(services)).toMatchObject({
    counts: { chats: 1, documents: 1, characters: 1, images: 1 },
    secretCounts: { keys: 1, headers: 1, urls: 0 },
  });
});

test('does not record a backup when the share sheet is dismissed', async () => {
  const services = await createTestServices();
  services.platform.device.isShareSheetDismissed = true;

  await exportBackup(services, withoutKeys);

  expect(services.settings.getSettings().lastBackupAt).toBeNull();
});

describe('leaves no staging file', () => {
  test('after success', async () => {
    const services = await createServicesWithSecrets();

    await exportBackup(services, withKeys);

    expect(await services.fileSystem.listDirectory('tmp')).toEqual([]);
  });

  test('after a full disk', async () => {
    const services = await createServicesWithSecrets();
    jest
      .spyOn(services.archiver, 'createArchive')
      .mockRejectedValue(new AppError('storage_full', 'ENOSPC'));

    await expect(exportBackup(services, withKeys)).rejects.toMatchObject({ code: 'storage_full' });

    expect(await services.fileSystem.listDirectory('tmp')).toEqual([]);
  });

  test.each(['collecting', 'compressing'])('after Cancel while %s', async cancelledStep => {
    const services = await createServicesWithSecrets();
    const controller = new AbortController();

    const outcome = exportBackup(services, withKeys, {
      signal: controller.signal,
      onProgress: ({ step }) => step === cancelledStep && controller.abort(),
    });

    await expect(outcome).rejects.toMatchObject({ code: 'cancelled' });
    expect(await services.fileSystem.listDirectory('tmp')).toEqual([]);
  });
});
