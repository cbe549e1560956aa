import type { ChatErrorCode } from '../../../core';
import type { ErrorTexts } from '../../errorTexts';

export const chatErrors: ErrorTexts<ChatErrorCode> = {
  model_missing: {
    title: 'Model missing',
    description: 'Its provider was deleted, or the model was removed. Messages are kept.',
  },
  message_too_long: {
    title: 'Too long for this model',
    description:
      'This needs about {{tokenCount, number}} tokens, but only {{tokenBudget, number}} fit. Shorten the message or the system prompt, or raise the context limit.',
  },
  too_many_images: {
    title: 'Too many photos',
    description: 'A message can have up to {{maxCount}} photos.',
  },
  reply_in_progress: {
    title: 'A reply is still coming',
    description: 'Wait for it to finish, or stop it first.',
  },
  reply_interrupted: {
    title: 'Reply interrupted',
    description: 'Keyfold was closed before this reply finished.',
  },
  reply_empty: {
    title: 'Empty reply',
    description: 'The model finished without writing anything. Try again or switch model.',
  },
};
