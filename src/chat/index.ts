export { activateBranch, findNewestLeafId, listBranchMessages, type BranchEntry } from './branch';
export {
  getBranchPage,
  type BranchPage,
  type BranchPageRequest,
  type MessageGroup,
} from './branchPage';
export { getChatDetails, type ChatDetails } from './chatDetails';
export { getOverridesForModel } from './chatOverrides';
export { chatTable, updateChat } from './chatTable';
export { deriveTitle } from './chatTitle';
export { countContextTokens, type Context, type RetrievedChunks } from './context/buildContext';
export { joinSections, type ContextMessage } from './context/contextMessage';
export {
  previewContext,
  type ContextPreview,
  type ContextPreviewRequest,
} from './context/previewContext';
export { getReplyReserve, getTokenBudget } from './context/tokenCounts';
export { createChat, deleteUnusedChats, type NewChat } from './createChat';
export { deleteGeneratedImage } from './deleteGeneratedImage';
export { deleteMessages } from './deleteMessages';
export { isDraftEmpty, pickPhotos, type MessageDraft } from './messageDraft';
export {
  createMessage,
  isUnfinished,
  listMessages,
  listUnfinishedMessages,
  messageTable,
} from './messageTable';
export { createChatTurns, type ChatTurns } from './turn/chatTurns';
export { markInterrupted, recoverTurns } from './turn/recoverTurns';
export {
  answerLastMessage,
  continueReply,
  editMessage,
  regenerateReply,
  retryReply,
  sendImagePrompt,
  sendMessage,
} from './turn/turnActions';
export type { StreamedText, TurnContext, TurnEvent } from './turn/turnContext';
export { listChatChanges } from './turn/turnMessages';
export * from './management';
