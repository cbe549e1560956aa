import type { ToolErrorCode } from '../../../core';
import type { ErrorTexts } from '../../errorTexts';

export const toolErrors: ErrorTexts<ToolErrorCode> = {
  tool_server_auth_refused: {
    title: 'Access refused',
    description: 'The server needs a valid auth header. Check its name and value.',
  },
  tool_server_sign_in_required: {
    title: 'Sign-in not supported',
    description:
      'This server asks you to sign in with OAuth, which Keyfold doesn’t support. If it offers access tokens, enter a valid one as the auth header.',
  },
  tool_server_not_mcp: {
    title: 'Not a tool server',
    description:
      'This address doesn’t speak the Model Context Protocol. Check its path, which often ends in /mcp or /sse.',
  },
  tool_server_version_unsupported: {
    title: 'Version not supported',
    description: 'This server needs protocol version {{version}}, which Keyfold doesn’t support.',
  },
  tool_server_invalid_response: {
    title: 'Unreadable answer',
    description: 'The server’s answer doesn’t follow the Model Context Protocol.',
  },
  tool_server_http_error: {
    title: 'Server error',
    description: 'The server answered with status {{status}}. Try again later.',
  },
  tool_server_timeout: {
    title: 'Timed out',
    description: 'The server didn’t answer within {{seconds}} seconds.',
  },
  tool_session_expired: {
    title: 'Session ended',
    description:
      'The server keeps ending the session. Nothing was run. Restart the server, then reconnect.',
  },
  tool_request_rejected: { title: 'Request refused', description: 'The server said: {{message}}' },
  tool_input_unsupported: {
    title: 'Tool needs more input',
    description: 'The tool asked a question of its own, which Keyfold can’t show.',
  },
  tool_definitions_too_long: {
    title: 'Too many tools for this model',
    description:
      'With its tools, this needs about {{tokenCount, number}} tokens, but only {{tokenBudget, number}} fit. Turn some off in Settings → Tool servers, or raise the context limit.',
  },
  tool_unavailable: {
    title: 'Tool not available',
    description: 'This tool doesn’t exist, was changed or is turned off. Nothing was run.',
  },
  tool_arguments_invalid: {
    title: 'Invalid arguments',
    description: 'The model’s arguments don’t fit this tool. Nothing was run.',
  },
};
