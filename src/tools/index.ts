export { isAutoApproved, rememberApproval, type ToolApprovalDecision } from './approval';
export {
  createToolServer,
  deleteToolServer,
  loadToolServerForm,
  updateToolServer,
} from './editToolServer';
export { formatToolResult, isOutcomeUnknown, MAX_RESULT_LENGTH } from './formatToolResult';
export { indentJson } from './jsonText';
export { listOfferedTools, type OfferedTool } from './offeredTools';
export { resolveToolCall } from './resolveToolCall';
export {
  listServerTools,
  setToolAutoApprove,
  setToolsEnabled,
  type ToolSummary,
} from './storedTools';
export { createToolConnections, type ToolConnections } from './toolConnections';
export * from './toolServerForm';
export { listToolServers, type ToolServerSummary } from './toolServers';
