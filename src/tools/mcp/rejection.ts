import { AppError, type ErrorValues, type JsonObject, type ToolErrorCode } from '../../core';
import { isHtmlResponse, isSuccessStatus, type TextResponse } from '../../http';
import { parseMessages, rpcErrorCodes, type JsonRpcError, type JsonRpcMessage } from './jsonRpc';
import type { McpEndpoint } from './types';

const MAX_MESSAGE_LENGTH = 500;
/** What a server answers to a request of a transport that it does not implement. */
export const WRONG_TRANSPORT_STATUSES = [400, 404, 405];

/** The server answered, but not with a result. */
export class RejectionError extends AppError {
  /** The HTTP status, or `null` for a JSON-RPC error in a successful response. */
  readonly status: number | null;
  readonly rpcError: JsonRpcError | undefined;

  constructor(
    code: ToolErrorCode,
    message: string,
    status: number | null,
    rpcError: JsonRpcError | undefined
  ) {
    const values: ErrorValues = status === null ? { message } : { message, status };
    super(code, status === null ? message : `HTTP ${status}: ${message}`, values);
    this.status = status;
    this.rpcError = rpcError;
  }
}

/** The server did not process the request, so it is safe to repeat it in a new session. */
export class SessionExpiredError extends AppError {
  constructor() {
    super('tool_session_expired', 'the server does not accept the session');
  }
}

export function hasRpcErrorCode(error: unknown, code: number): boolean {
  return error instanceof RejectionError && error.rpcError?.code === code;
}

export function hasHttpStatus(error: unknown, statuses: number[]): boolean {
  return error instanceof RejectionError && statuses.some(status => status === error.status);
}

export function readResult(endpoint: McpEndpoint, response: JsonRpcMessage): JsonObject {
  const { result, error } = response;
  if (error) {
    const message = sanitizeMessage(endpoint, error.message);
    throw new RejectionError('tool_request_rejected', message, null, error);
  }
  if (!result) throw new AppError('tool_server_invalid_response', 'response has no result');
  return result;
}

export function createHttpRejection(endpoint: McpEndpoint, response: TextResponse): RejectionError {
  const rpcError = parseMessages(response.text)[0]?.error ?? undefined;
  const body = isHtmlResponse(response) ? 'the body is an HTML page' : response.text;
  const message = sanitizeMessage(endpoint, rpcError?.message ?? body);
  return new RejectionError(
    classifyRejection(response, rpcError),
    message,
    response.status,
    rpcError
  );
}

/** The specification says 404. The reference servers answer 400, with code -32000 or plain text. */
export function isUnknownSessionRejection(error: unknown): boolean {
  if (!(error instanceof RejectionError)) return false;
  const namesSession =
    hasRpcErrorCode(error, rpcErrorCodes.serverError) || /session/i.test(error.message);
  return error.status === 404 || (error.status === 400 && namesSession);
}

function classifyRejection(
  { status, headers }: TextResponse,
  rpcError: JsonRpcError | undefined
): ToolErrorCode {
  if (status === 401 && headers['www-authenticate']?.includes('resource_metadata')) {
    return 'tool_server_sign_in_required';
  }
  if (status === 401 || status === 403) return 'tool_server_auth_refused';
  if (rpcError) return 'tool_request_rejected';
  const isUnknownEndpoint = isSuccessStatus(status) || WRONG_TRANSPORT_STATUSES.includes(status);
  return isUnknownEndpoint ? 'tool_server_not_mcp' : 'tool_server_http_error';
}

function sanitizeMessage({ httpClient }: McpEndpoint, message: string): string {
  return httpClient.redactSecrets(message).slice(0, MAX_MESSAGE_LENGTH);
}
