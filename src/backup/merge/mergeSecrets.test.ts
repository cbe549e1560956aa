import {
  cloneInstall,
  editEntry,
  editSnapshot,
  exportFile,
  importFile,
  withKeys,
  withoutKeys,
} from '../../../test/support/backups';
import { createTestServices } from '../../../test/support/createTestServices';
import { createId } from '../../core';
import { getProvider, loadProviderForm, saveProvider, type ProviderForm } from '../../providers';

const form: ProviderForm = {
  name: 'Gateway',
  baseUrl: 'http://127.0.0.1:1/v1?token=query',
  apiKey: 'first-key',
  headers: [{ name: 'X-Team', value: 'team' }],
};

async function createInstalls(request = withKeys) {
  const source = await createTestServices();
  const { id: providerId } = await saveProvider(source, { presetId: 'custom' }, form);
  return { source, providerId, target: await cloneInstall(source, request) };
}

test('keeps the local secrets when a newer row without keys has the same origin', async () => {
  const { source, target, providerId } = await createInstalls();
  await saveProvider(source, { providerId }, { ...form, name: 'Renamed' });

  await importFile(target, await exportFile(source, withoutKeys));

  expect(await loadProviderForm(target, providerId)).toEqual({ ...form, name: 'Renamed' });
});

test('gives no local secret to a newer row with another origin', async () => {
  const { target, providerId } = await createInstalls();
  const file = await editSnapshot(
    await exportFile(target),
    `UPDATE providers SET baseUrl = 'http://127.0.0.1:2/v1', updatedAt = updatedAt + 1`
  );

  await importFile(target, file);

  expect(await loadProviderForm(target, providerId)).toEqual({
    name: 'Gateway',
    baseUrl: 'http://127.0.0.1:2/v1',
    apiKey: '',
    headers: [{ name: 'X-Team', value: '' }],
  });
});

test('gives no local secret to a new row that names its alias', async () => {
  const { target } = await createInstalls();
  const newId = createId();

  await importFile(
    target,
    await editSnapshot(await exportFile(target), `UPDATE providers SET id = '${newId}'`)
  );

  expect((await loadProviderForm(target, newId)).apiKey).toBe('');
});

test('refuses a secret URL with another origin than its row', async () => {
  const { source, target } = await createInstalls();
  const file = await editEntry(await exportFile(source, withKeys), 'secrets.json', text =>
    text.replace('127.0.0.1:1', '127.0.0.1:2')
  );

  await expect(importFile(target, file)).rejects.toThrow('has another origin than the row');
});

test('replaces the key with that of a newer row', async () => {
  const { source, target, providerId } = await createInstalls();
  await saveProvider(source, { providerId }, { ...form, apiKey: 'second-key' });

  await importFile(target, await exportFile(source, withKeys));

  expect((await loadProviderForm(target, providerId)).apiKey).toBe('second-key');
  expect(await target.keystore.listAliases()).toHaveLength(3);
});

test('keeps a key that is newer than the backup', async () => {
  const { source, target, providerId } = await createInstalls();
  await saveProvider(target, { providerId }, { ...form, apiKey: 'second-key' });

  await importFile(target, await exportFile(source, withKeys));

  expect((await loadProviderForm(target, providerId)).apiKey).toBe('second-key');
});

test('adds the keys that an earlier import lacked', async () => {
  const { source, target, providerId } = await createInstalls(withoutKeys);

  await importFile(target, await exportFile(source, withKeys));

  expect(await loadProviderForm(target, providerId)).toEqual(form);
  expect((await getProvider(target.database, providerId)).status).toBe('untested');
});
