import { z } from 'zod';

import { createTextResult, type FakeTool } from '../../dev/fakeToolServer';
import { relaunchPlatform } from '../../test/support/createTestPlatform';
import { createTestServices, type TestServices } from '../../test/support/createTestServices';
import { seedToolServer } from '../../test/support/seedToolServer';
import { startScriptedMcpServer } from '../../test/support/startScriptedMcpServer';
import { deriveId, type JsonObject, type ToolRun } from '../core';
import {
  createToolServer,
  deleteToolServer,
  emptyToolServerForm,
  formatToolResult,
  listOfferedTools,
  listServerTools,
  listToolServers,
  resolveToolCall,
  setToolAutoApprove,
  setToolsEnabled,
  updateToolServer,
} from '.';

let services: TestServices;

beforeEach(async () => {
  services = await createTestServices();
});

afterEach(() => jest.useRealTimers());

function createTool(
  name: string,
  runTool: FakeTool['runTool'] = () => createTextResult('Done')
): FakeTool {
  return { name, description: 'Finds things', inputSchema: z.object({}), runTool };
}

/** Returns one run per offered tool, as if the model had called each by its alias. */
async function createRuns(): Promise<ToolRun[]> {
  const tools = await listOfferedTools(services.database);
  return tools.map(({ definition }) =>
    resolveToolCall(tools, { id: 'call-1', name: definition.name, argumentsJson: '{}' })
  );
}

async function executeRuns(runs: ToolRun[], signal = new AbortController().signal) {
  const outcomes = await Promise.all(
    runs.map(run => services.toolConnections.callTool(run, { signal }))
  );
  return outcomes.map(outcome => outcome.run);
}

describe('connecting', () => {
  async function reconnectWithChange(change: JsonObject) {
    let tool = { name: 'search', description: 'Finds notes', inputSchema: { type: 'object' } };
    const { url } = await startScriptedMcpServer({
      'tools/list': ({ sendResult }) => sendResult({ tools: [tool] }),
    });
    const serverId = await createToolServer(services, {
      ...emptyToolServerForm,
      name: 'Notes',
      url,
    });
    await services.toolConnections.connectServer(serverId);
    await setToolAutoApprove(services.database, deriveId(serverId, 'search'), true);
    await setToolsEnabled(services.database, [deriveId(serverId, 'search')], false);

    tool = { ...tool, ...change };
    await services.toolConnections.connectServer(serverId);
    return listServerTools(services.database, serverId);
  }

  test('stores a new tool as enabled, with auto-approve off', async () => {
    const { serverId } = await seedToolServer(services, { tools: [createTool('search')] });

    expect(await listServerTools(services.database, serverId)).toMatchObject([
      { name: 'search', enabled: true, autoApprove: false },
    ]);
  });

  test('keeps the switches of an unchanged tool', async () => {
    expect(await reconnectWithChange({})).toMatchObject([{ enabled: false, autoApprove: true }]);
  });

  test.each([
    { description: 'Deletes notes' },
    { inputSchema: { type: 'object', required: ['password'] } },
  ])('clears auto-approve after the change %j', async change => {
    expect(await reconnectWithChange(change)).toMatchObject([
      { enabled: false, autoApprove: false },
    ]);
  });

  test('removes a tool that the server no longer lists', async () => {
    expect(await reconnectWithChange({ name: 'find' })).toMatchObject([{ name: 'find' }]);
  });

  test('leaves the server untested when the attempt is stopped', async () => {
    const { url } = await startScriptedMcpServer({
      initialize: () => services.toolConnections.stopAll(),
    });
    const serverId = await createToolServer(services, {
      ...emptyToolServerForm,
      name: 'Notes',
      url,
    });

    await services.toolConnections.connectServer(serverId);

    expect(await listToolServers(services.database)).toMatchObject([{ status: 'untested' }]);
  });

  test('reports an auth header that the keystore has lost', async () => {
    const { serverId } = await seedToolServer(services);
    for (const alias of await services.keystore.listAliases())
      await services.keystore.deleteSecret(alias);

    await services.toolConnections.connectServer(serverId);

    expect(await listToolServers(services.database)).toMatchObject([
      { status: 'error', lastError: { code: 'key_missing' } },
    ]);
  });
});

describe('aliases', () => {
  test.each(['查询天气', 'files.read', '3d-view', 'a'.repeat(128)])(
    'offers the tool %s of a Chinese-named server under a valid alias that maps back',
    async name => {
      const { url } = await startScriptedMcpServer({
        'tools/list': ({ sendResult }) => sendResult({ tools: [{ name }] }),
        'tools/call': ({ params, sendResult }) => sendResult(createTextResult(String(params.name))),
      });
      await services.toolConnections.connectServer(
        await createToolServer(services, { ...emptyToolServerForm, name: '我的工具', url })
      );

      const [tool] = await listOfferedTools(services.database);
      const runs = await executeRuns(await createRuns());

      expect(tool?.definition.name).toMatch(/^[A-Za-z_][A-Za-z0-9_-]{0,63}$/);
      expect(runs.map(formatToolResult)).toEqual([name]);
    }
  );

  test('routes two tools of the same name to their own servers', async () => {
    for (const name of ['Notes', 'Mail']) {
      await seedToolServer(services, {
        name,
        tools: [createTool('search', () => createTextResult(`From ${name}`))],
      });
    }

    const runs = await executeRuns(await createRuns());

    expect(runs.map(run => [run.target?.serverName, formatToolResult(run)]).sort()).toEqual([
      ['Mail', 'From Mail'],
      ['Notes', 'From Notes'],
    ]);
  });

  test('offers neither a disabled tool nor the tools of a disabled server', async () => {
    const notes = await seedToolServer(services, {
      tools: [createTool('read'), createTool('write')],
    });
    const mail = await seedToolServer(services, { tools: [createTool('send')] });
    await setToolsEnabled(services.database, [deriveId(notes.serverId, 'write')], false);
    await updateToolServer(services, mail.serverId, { ...mail.form, enabled: false });

    expect(await listOfferedTools(services.database)).toMatchObject([
      { definition: { name: 'read' } },
    ]);
  });
});

describe('calling', () => {
  type SeededServer = Awaited<ReturnType<typeof seedToolServer>>;

  test.each<[string, (seeded: SeededServer) => Promise<unknown>]>([
    [
      'its tool is turned off',
      ({ serverId }) => setToolsEnabled(services.database, [deriveId(serverId, 'search')], false),
    ],
    [
      'its server is turned off',
      ({ serverId, form }) => updateToolServer(services, serverId, { ...form, enabled: false }),
    ],
    ['its server is deleted', ({ serverId }) => deleteToolServer(services, serverId)],
    [
      'its server moves to another host',
      ({ serverId, form }) =>
        updateToolServer(services, serverId, {
          ...form,
          url: form.url.replace('127.0.0.1', 'localhost'),
        }),
    ],
  ])('does not execute a run after %s', async (_, changeServer) => {
    const seeded = await seedToolServer(services, { tools: [createTool('search')] });
    const runs = await createRuns();

    await changeServer(seeded);

    expect(await executeRuns(runs)).toMatchObject([
      { status: 'failed', error: { code: 'tool_unavailable' } },
    ]);
    expect(seeded.server.calls).toEqual([]);
  });

  test('marks an unreachable server without affecting another', async () => {
    const { server } = await seedToolServer(services, {
      name: 'Mail',
      tools: [createTool('send')],
    });
    await seedToolServer(services, { name: 'Notes', tools: [createTool('read')] });
    await server.close();

    await executeRuns(await createRuns());

    expect(await listToolServers(services.database)).toMatchObject([
      { name: 'Mail', status: 'error', lastError: { code: 'localhost_refused' } },
      { name: 'Notes', status: 'ok' },
    ]);
  });

  test('keeps the result of a call when the server status cannot be written', async () => {
    await seedToolServer(services, { tools: [createTool('search')] });
    await services.database.execute('PRAGMA query_only = ON');

    const runs = await executeRuns(await createRuns());

    expect(runs.map(formatToolResult)).toEqual(['Done']);
  });

  test('passes the error of a tool on to the model', async () => {
    await seedToolServer(services, {
      tools: [createTool('search', () => Promise.reject(new Error('Index is locked')))],
    });

    const runs = await executeRuns(await createRuns());

    expect(runs.map(formatToolResult)).toEqual(['Error: Index is locked']);
  });

  test('tells the model that a long result is truncated', async () => {
    await seedToolServer(services, {
      tools: [createTool('search', () => createTextResult('a'.repeat(60_000)))],
    });

    const [result] = (await executeRuns(await createRuns())).map(formatToolResult);

    expect(result?.slice(49_999)).toBe('a\n\n[Truncated to the first 50000 characters]');
  });

  test('times out after 60 s', async () => {
    const unresponsiveTool = createTool(
      'search',
      () => new Promise(() => jest.advanceTimersByTime(60_000))
    );
    await seedToolServer(services, { tools: [unresponsiveTool] });
    const runs = await createRuns();
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });

    expect(await executeRuns(runs)).toMatchObject([{ status: 'timed_out', durationMs: 60_000 }]);
  });

  test('tells the model that a stopped call may have run', async () => {
    const controller = new AbortController();
    await seedToolServer(services, {
      tools: [createTool('search', () => new Promise(() => controller.abort()))],
    });

    const runs = await executeRuns(await createRuns(), controller.signal);

    expect(runs.map(formatToolResult)).toEqual([
      'Error: the call was interrupted\nThe tool may have run, so check its effect before calling it again.',
    ]);
  });

  test('continues the stored session after a relaunch', async () => {
    await seedToolServer(services, { tools: [createTool('search')] });
    services = await createTestServices(relaunchPlatform(services.platform));
    const { requests } = services.platform.network;
    requests.length = 0;

    expect(await executeRuns(await createRuns())).toMatchObject([{ status: 'finished' }]);
    expect(requests).toHaveLength(1);
  });
});
