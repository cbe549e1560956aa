import { createTestServices, type TestServices } from '../../test/support/createTestServices';
import { seedToolServer } from '../../test/support/seedToolServer';
import { deriveId } from '../core';
import {
  createToolServer,
  deleteToolServer,
  loadToolServerForm,
  updateToolServer,
} from './editToolServer';
import { setToolAutoApprove } from './storedTools';
import { toolServersTable, toolsTable } from './tables';
import { emptyToolServerForm, type ToolServerForm } from './toolServerForm';

const form: ToolServerForm = {
  ...emptyToolServerForm,
  name: 'Notes',
  url: 'https://example.com/secret-path/mcp',
  authValue: 'Bearer secret-token',
};

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

test.each([
  ['https://example.com/mcp', 'https://example.com/mcp'],
  ['https://ada:secret@example.com/sse?key=secret', 'https://example.com/sse'],
  ['https://example.com/secret/mcp', 'https://example.com'],
])('stores %s as %s, with no secret in the row', async (url, expectedUrl) => {
  const serverId = await createToolServer(services, { ...form, url });

  const server = await toolServersTable.get(services.database, serverId);

  expect(server.url).toBe(expectedUrl);
  expect(JSON.stringify(server)).not.toContain('secret');
});

test('loads the form that was saved', async () => {
  const serverId = await createToolServer(services, form);

  expect(await loadToolServerForm(services, serverId)).toEqual(form);
});

test('deletes the secrets that an edit removes', async () => {
  const serverId = await createToolServer(services, form);

  await updateToolServer(services, serverId, {
    ...form,
    url: 'https://example.com/mcp',
    authValue: '',
  });

  expect(await services.keystore.listAliases()).toEqual([]);
});

test.each<[Partial<ToolServerForm>, string, boolean]>([
  [{ name: 'Diary' }, 'ok', true],
  [{ authValue: 'Bearer other-token' }, 'untested', true],
  [{ url: 'https://example.com/mcp' }, 'untested', false],
])(
  'after the edit %j the status is %s and auto-approve is %s',
  async (change, status, autoApprove) => {
    const seeded = await seedToolServer(services);
    const toolId = deriveId(seeded.serverId, 'list_events');
    await setToolAutoApprove(services.database, toolId, true);

    await updateToolServer(services, seeded.serverId, { ...seeded.form, ...change });

    expect(await toolServersTable.get(services.database, seeded.serverId)).toMatchObject({
      status,
    });
    expect(await toolsTable.get(services.database, toolId)).toMatchObject({ autoApprove });
  }
);

test('deletes a server with its tools and secrets', async () => {
  const { serverId } = await seedToolServer(services);

  await deleteToolServer(services, serverId);

  expect(await toolsTable.select(services.database)).toEqual([]);
  expect(await services.keystore.listAliases()).toEqual([]);
});
