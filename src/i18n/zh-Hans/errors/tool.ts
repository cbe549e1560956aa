import type { ToolErrorCode } from '../../../core';
import type { ErrorTexts } from '../../errorTexts';

export const toolErrors: ErrorTexts<ToolErrorCode> = {
  tool_server_auth_refused: {
    title: '访问被拒绝',
    description: '服务器需要有效的认证请求头。请检查它的名称和值。',
  },
  tool_server_sign_in_required: {
    title: '不支持登录',
    description:
      '此服务器要求通过 OAuth 登录，Keyfold 不支持这种方式。如果它提供访问令牌，请在认证请求头中填入有效的令牌。',
  },
  tool_server_not_mcp: {
    title: '不是工具服务器',
    description: '该地址不支持模型上下文协议（MCP）。请检查路径，它通常以 /mcp 或 /sse 结尾。',
  },
  tool_server_version_unsupported: {
    title: '不支持此版本',
    description: '此服务器需要协议版本 {{version}}，Keyfold 不支持该版本。',
  },
  tool_server_invalid_response: {
    title: '无法读取响应',
    description: '服务器的响应不符合模型上下文协议（MCP）。',
  },
  tool_server_http_error: {
    title: '服务器错误',
    description: '服务器返回了状态码 {{status}}。请稍后重试。',
  },
  tool_server_timeout: { title: '已超时', description: '服务器在 {{seconds}} 秒内没有响应。' },
  tool_session_expired: {
    title: '会话已结束',
    description: '服务器不断结束会话，工具没有运行。请重启服务器后重新连接。',
  },
  tool_request_rejected: { title: '请求被拒绝', description: '服务器提示：{{message}}' },
  tool_input_unsupported: {
    title: '工具需要更多输入',
    description: '该工具发起了追问，Keyfold 无法显示。',
  },
  tool_definitions_too_long: {
    title: '工具太多，超出模型上限',
    description:
      '加上工具约需 {{tokenCount, number}} 个 token，但只能容纳 {{tokenBudget, number}} 个。请在“设置 → 工具服务器”中关闭部分工具，或调高上下文上限。',
  },
  tool_unavailable: {
    title: '工具不可用',
    description: '该工具不存在、已变更或已关闭，因此没有运行。',
  },
  tool_arguments_invalid: {
    title: '参数无效',
    description: '模型给出的参数不符合该工具的要求，因此没有运行。',
  },
};
