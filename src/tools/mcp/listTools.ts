import { z } from 'zod';

import { AppError } from '../../core';
import { jsonObjectSchema, rpcErrorCodes } from './jsonRpc';
import { STATELESS_VERSION } from './protocol';
import { hasRpcErrorCode } from './rejection';
import { hasValidHeaderAnnotations } from './statelessHeaders';
import type { McpSession, RemoteTool } from './types';

const MAX_PAGE_COUNT = 200;

const pageSchema = z.object({ tools: z.array(z.unknown()), nextCursor: z.string().nullish() });

const toolSchema = z.object({
  name: z.string().min(1),
  description: z.string().catch(''),
  inputSchema: jsonObjectSchema.catch({ type: 'object' }),
  execution: z.object({ taskSupport: z.string().nullish() }).nullish(),
});

/** Lists the tools that this client can call. An invalid entry is skipped, and the rest is kept. */
export async function listTools(session: McpSession, signal: AbortSignal): Promise<RemoteTool[]> {
  const toolsByName = new Map<string, RemoteTool>();
  let cursor: string | undefined;
  for (let pageCount = 0; pageCount < MAX_PAGE_COUNT; pageCount++) {
    const page = await requestPage(session, cursor, signal);
    for (const entry of page.tools) {
      const tool = parseCallableTool(entry, session.protocolVersion);
      if (tool) toolsByName.set(tool.name, tool);
    }
    // An empty string is a valid cursor.
    cursor = page.nextCursor ?? undefined;
    if (cursor === undefined) return [...toolsByName.values()];
  }
  throw new AppError('tool_server_invalid_response', `tools/list exceeds ${MAX_PAGE_COUNT} pages`);
}

async function requestPage(
  session: McpSession,
  cursor: string | undefined,
  signal: AbortSignal
): Promise<z.infer<typeof pageSchema>> {
  try {
    const page = pageSchema.safeParse(
      await session.sendRequest('tools/list', { cursor }, { signal })
    );
    if (page.success) return page.data;
  } catch (error) {
    // A server that has only resources or prompts does not know the method.
    if (hasRpcErrorCode(error, rpcErrorCodes.methodNotFound)) return { tools: [] };
    throw error;
  }
  throw new AppError('tool_server_invalid_response', 'tools/list result is not a page of tools');
}

function parseCallableTool(entry: unknown, protocolVersion: string): RemoteTool | null {
  const tool = toolSchema.safeParse(entry).data;
  if (!tool || tool.execution?.taskSupport === 'required') return null;
  const { name, description, inputSchema } = tool;
  if (protocolVersion === STATELESS_VERSION && !hasValidHeaderAnnotations(inputSchema)) return null;
  return { name, description, inputSchema };
}
