import { z } from 'zod';

import {
  callEcho,
  echoTool,
  startScriptedServer,
  startSdkServer,
} from '../../../test/support/mcpClients';
import type { McpScript } from '../../../test/support/startScriptedMcpServer';

const discoveryScript: McpScript = {
  'server/discover': ({ sendResult }) => sendResult({ supportedVersions: ['2026-07-28'] }),
};

test('lists the tools again when the server expects a new parameter header', async () => {
  const inputSchema = z.object({ text: z.string().meta({ 'x-mcp-header': 'Text' }) });
  const { server, client } = await startSdkServer({
    transport: 'stateless',
    tools: [{ ...echoTool, inputSchema }],
  });

  await callEcho(client);

  expect(server.calls).toHaveLength(1);
});

test('continues a call with the request state that the server returned', async () => {
  const { client } = await startScriptedServer({
    ...discoveryScript,
    'tools/call': ({ params, sendResult }) =>
      sendResult(
        params.requestState
          ? { continuedFrom: params.requestState }
          : { resultType: 'input_required', requestState: 'step-2' }
      ),
  });

  expect(await callEcho(client)).toEqual({ continuedFrom: 'step-2' });
});

test('fails a call that asks the client for input', async () => {
  const { client } = await startScriptedServer({
    ...discoveryScript,
    'tools/call': ({ sendResult }) =>
      sendResult({
        resultType: 'input_required',
        requestState: 'step-2',
        inputRequests: { name: {} },
      }),
  });

  await expect(callEcho(client)).rejects.toMatchObject({ code: 'tool_input_unsupported' });
});
