import { startScriptedServer, startSdkServer } from '../../../test/support/mcpClients';

test('follows cursors, including an empty one', async () => {
  const { client } = await startScriptedServer({
    'tools/list': ({ params, sendResult }) =>
      sendResult(
        params.cursor === ''
          ? { tools: [{ name: 'second' }], nextCursor: null }
          : { tools: [{ name: 'first' }], nextCursor: '' }
      ),
  });

  expect(await client.connect()).toMatchObject([{ name: 'first' }, { name: 'second' }]);
});

test('gives up on a list that never ends', async () => {
  const { client } = await startScriptedServer({
    'tools/list': ({ sendResult }) => sendResult({ tools: [], nextCursor: 'again' }),
  });

  await expect(client.connect()).rejects.toThrow('tools/list exceeds 200 pages');
});

test('skips invalid, repeated and task-only tools', async () => {
  const tools = [
    null,
    { name: '' },
    { name: 'valid' },
    { name: 'valid' },
    { name: 'task', execution: { taskSupport: 'required' } },
  ];
  const { client } = await startScriptedServer({
    'tools/list': ({ sendResult }) => sendResult({ tools }),
  });

  expect(await client.connect()).toEqual([
    { name: 'valid', description: '', inputSchema: { type: 'object' } },
  ]);
});

test('finds no tools on a server without the tools capability', async () => {
  const { client } = await startSdkServer({ tools: [] });

  expect(await client.connect()).toEqual([]);
});
