import {
  AppError,
  createEmitter,
  throwIfCancelled,
  toErrorInfo,
  type ErrorCode,
  type ErrorInfo,
  type JsonObject,
  type NotifyDataChanged,
  type ToolRun,
  type ToolRunStatus,
  type ToolServer,
  type Unsubscribe,
} from '../core';
import type { Database } from '../database';
import type { FileSystem } from '../platform';
import { findRunTarget } from './approval';
import { createClientPool, type ClientPoolDependencies } from './clientPool';
import { convertToolResult } from './convertToolResult';
import type { McpClient } from './mcp/mcpClient';
import type { ToolProgress } from './mcp/types';
import { replaceServerTools } from './storedTools';
import { toolServersTable } from './tables';
import { truncateResult } from './truncateResult';

/** Failures of one call that do not show that the server is broken. */
const CALL_ERROR_CODES: ErrorCode[] = [
  'tool_request_rejected',
  'tool_input_unsupported',
  'tool_server_timeout',
];

const statusesByErrorCode: Partial<Record<ErrorCode, ToolRunStatus>> = {
  cancelled: 'interrupted',
  tool_server_timeout: 'timed_out',
};

export interface ToolConnectionsDependencies extends ClientPoolDependencies {
  database: Database;
  fileSystem: FileSystem;
  notifyDataChanged: NotifyDataChanged;
}

interface ToolCallOutcome {
  run: ToolRun;
  /** Temporary files, to which the image items of `run` refer by index. */
  imagePaths: string[];
}

export interface ToolConnections {
  /** Opens a new session, and stores the server's tools and status. Resolves with any failure. */
  connectServer: (serverId: string) => Promise<ErrorInfo | null>;
  /** Executes an approved run. Every failure resolves, as the status of the returned run. */
  callTool: (run: ToolRun, options: { signal: AbortSignal }) => Promise<ToolCallOutcome>;
  /** Cancels the server's requests and closes its streams. */
  disconnectServer: (serverId: string) => Promise<void>;
  stopAll: () => Promise<void>;
  isConnecting: (serverId: string) => boolean;
  getProgress: (runId: string) => ToolProgress | undefined;
  /** Calls `listener` when `isConnecting` or `getProgress` changes. */
  subscribe: (listener: () => void) => Unsubscribe;
}

interface ConnectionAttempt {
  controller: AbortController;
  completion: Promise<ErrorInfo | null>;
}

export function createToolConnections(dependencies: ToolConnectionsDependencies): ToolConnections {
  const { database, fileSystem, notifyDataChanged } = dependencies;
  const clientPool = createClientPool(dependencies);
  const changes = createEmitter<void>();
  const attemptsByServerId = new Map<string, ConnectionAttempt>();
  const progressByRunId = new Map<string, ToolProgress>();

  /** Stores the outcome of `operation` as the server's status, together with its session. */
  async function runOnServer<Result>(
    server: ToolServer,
    toleratedErrorCodes: ErrorCode[],
    operation: (client: McpClient) => Promise<Result>
  ): Promise<Result> {
    let client: McpClient | undefined;
    async function saveStatus(lastError: ErrorInfo | null) {
      const status = lastError ? 'error' : 'ok';
      const session = client?.getStoredSession();
      // A failed write must not replace the outcome of a call, or the model would repeat that call.
      await Promise.allSettled([
        toolServersTable.update(database, server.id, { status, lastError, ...session }),
      ]);
      notifyDataChanged(['ToolServer']);
    }

    try {
      client = await clientPool.getClient(server);
      const result = await operation(client);
      await saveStatus(null);
      return result;
    } catch (error) {
      const errorInfo = toErrorInfo(error);
      if (!['cancelled', ...toleratedErrorCodes].includes(errorInfo.code))
        await saveStatus(errorInfo);
      throw error;
    }
  }

  async function refreshTools(serverId: string, signal: AbortSignal): Promise<void> {
    await runOnServer(await toolServersTable.get(database, serverId), [], async client => {
      throwIfCancelled(signal);
      const tools = await client.connect();
      await database.runTransaction(transaction =>
        replaceServerTools(transaction, serverId, tools)
      );
    });
  }

  function connectServer(serverId: string): Promise<ErrorInfo | null> {
    const runningAttempt = attemptsByServerId.get(serverId);
    if (runningAttempt) return runningAttempt.completion;

    const controller = new AbortController();
    const completion = refreshTools(serverId, controller.signal)
      .then(() => null, toErrorInfo)
      .finally(() => {
        attemptsByServerId.delete(serverId);
        changes.emit();
      });
    attemptsByServerId.set(serverId, { controller, completion });
    changes.emit();
    return completion;
  }

  async function executeRun(run: ToolRun, signal: AbortSignal): Promise<ToolCallOutcome> {
    const target = await findRunTarget(database, run);
    if (!target) throw new AppError('tool_unavailable', `${run.toolName} is no longer available`);

    const result = await runOnServer(target.server, CALL_ERROR_CODES, client =>
      client.callTool(target.tool, JSON.parse(run.argumentsJson) as JsonObject, {
        signal,
        onProgress: progress => {
          progressByRunId.set(run.id, progress);
          changes.emit();
        },
      })
    );
    const { items, imagePaths } = await convertToolResult(fileSystem, result);
    const status = result.isError === true ? 'failed' : 'finished';
    return { run: { ...run, status, ...truncateResult(items) }, imagePaths };
  }

  async function callTool(run: ToolRun, { signal }: { signal: AbortSignal }) {
    const startTime = Date.now();
    const outcome = await executeRun(run, signal).catch((error: unknown) =>
      createFailedOutcome(run, error)
    );
    progressByRunId.delete(run.id);
    return { ...outcome, run: { ...outcome.run, durationMs: Date.now() - startTime } };
  }

  async function disconnectServer(serverId: string): Promise<void> {
    const attempt = attemptsByServerId.get(serverId);
    attempt?.controller.abort();
    clientPool.closeClient(serverId);
    await attempt?.completion;
  }

  return {
    connectServer,
    callTool,
    disconnectServer,
    async stopAll() {
      await Promise.all(
        [...attemptsByServerId.keys(), ...clientPool.listServerIds()].map(disconnectServer)
      );
    },
    isConnecting: serverId => attemptsByServerId.has(serverId),
    getProgress: runId => progressByRunId.get(runId),
    subscribe: changes.subscribe,
  };
}

function createFailedOutcome(run: ToolRun, cause: unknown): ToolCallOutcome {
  const error = toErrorInfo(cause);
  return {
    run: { ...run, status: statusesByErrorCode[error.code] ?? 'failed', error },
    imagePaths: [],
  };
}
