import type { JsonObject } from '../../core';
import type { HttpClient } from '../../http';
import { listTools } from './listTools';
import { openSession, restoreSession, type StoredSession } from './openSession';
import { hasHttpStatus, SessionExpiredError, WRONG_TRANSPORT_STATUSES } from './rejection';
import { runWithTimeout } from './runWithTimeout';
import { isHeaderMismatch } from './statelessSession';
import type { McpSession, RemoteTool, RequestOptions } from './types';

/** The connection to one server. Each operation times out after 60 s with `tool_server_timeout`. */
export interface McpClient {
  /** Opens a new session and returns the server's tools. */
  connect: () => Promise<RemoteTool[]>;
  /** Opens a session if needed. It repeats a call only if the server refused it without running it. */
  callTool: (
    tool: RemoteTool,
    toolArguments: JsonObject,
    options: RequestOptions
  ) => Promise<JsonObject>;
  getStoredSession: () => StoredSession;
  /** Cancels every operation and closes open streams, without a further request. */
  close: () => void;
}

export function createMcpClient(
  httpClient: HttpClient,
  url: string,
  storedSession: StoredSession
): McpClient {
  const closeController = new AbortController();
  const closeSignal = closeController.signal;
  const endpoint = { httpClient, url, closeSignal };
  let currentSession = restoreSession(endpoint, storedSession);
  let pendingSession: Promise<McpSession> | null = null;

  /** Concurrent callers share one handshake. */
  async function getSession(): Promise<McpSession> {
    if (currentSession) return currentSession;
    pendingSession ??= runWithTimeout([closeSignal], signal => openSession(endpoint, signal));
    try {
      currentSession = await pendingSession;
      return currentSession;
    } finally {
      pendingSession = null;
    }
  }

  /** Discards a session that the server no longer accepts, so that the transport is detected again. */
  async function runInSession<Result>(operation: (session: McpSession) => Promise<Result>) {
    const session = await getSession();
    try {
      return await operation(session);
    } catch (error) {
      const isOutdated =
        error instanceof SessionExpiredError || hasHttpStatus(error, WRONG_TRANSPORT_STATUSES);
      if (isOutdated && currentSession === session) discardSession();
      throw error;
    }
  }

  function discardSession() {
    currentSession?.endSession?.();
    currentSession = null;
  }

  return {
    connect() {
      discardSession();
      return runWithTimeout([closeSignal], signal =>
        runInSession(session => listTools(session, signal))
      );
    },
    callTool: (tool, toolArguments, options) =>
      runWithTimeout([closeSignal, options.signal], async signal => {
        const sendCall = (session: McpSession) =>
          sendToolCall(session, tool, toolArguments, { ...options, signal });
        const result = await runInSession(sendCall).catch((error: unknown) => {
          if (error instanceof SessionExpiredError) return runInSession(sendCall);
          throw error;
        });
        return result.isError === true ? redactStrings(httpClient, result) : result;
      }),
    getStoredSession: () => ({
      protocolVersion: currentSession?.protocolVersion ?? null,
      sessionId: currentSession?.sessionId ?? null,
    }),
    close: () => closeController.abort(),
  };
}

/** A tool's error message can quote the auth header, and it goes on to the model's provider. */
function redactStrings({ redactSecrets }: HttpClient, result: JsonObject): JsonObject {
  const redactValue = (_key: string, value: unknown) =>
    typeof value === 'string' ? redactSecrets(value) : value;
  return JSON.parse(JSON.stringify(result, redactValue)) as JsonObject;
}

async function sendToolCall(
  session: McpSession,
  tool: RemoteTool,
  toolArguments: JsonObject,
  options: RequestOptions
): Promise<JsonObject> {
  const sendRequest = ({ name, inputSchema }: RemoteTool) =>
    session.sendRequest(
      'tools/call',
      { name, arguments: toolArguments },
      { ...options, inputSchema }
    );
  try {
    return await sendRequest(tool);
  } catch (error) {
    if (!isHeaderMismatch(error)) throw error;
    const currentTools = await listTools(session, options.signal);
    const currentTool = currentTools.find(({ name }) => name === tool.name);
    if (!currentTool) throw error;
    return sendRequest(currentTool);
  }
}
