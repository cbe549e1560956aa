export {
  countChatsByFolder,
  findLastUsedModelId,
  getChatSummary,
  listChatSummaries,
  listFolderChats,
  type ChatSummary,
  type CountedChatSummary,
} from './chatSummaries';
export { deleteChats } from './deleteChats';
export { duplicateChat } from './duplicateChat';
export { exportChat, type ChatFileFormat } from './exportChat';
export { suggestTitle } from './suggestTitle';
