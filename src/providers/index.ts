export type * from './chatProvider';
export { createEmptyReply, reduceReply, type ChatReply } from './chatReply';
