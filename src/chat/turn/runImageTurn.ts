import type { ImageBatchRequest, Message } from '../../core';
import { generateBatch, getRequestedModel } from '../../images';
import { getChatDirectory } from '../chatTable';
import { createPendingReply, messageTable } from '../messageTable';
import { getFailureState } from './generateReply';
import type { TurnContext } from './turnContext';
import { addMessage } from './turnMessages';

export async function addImageReply(
  turn: TurnContext,
  imageRequest: ImageBatchRequest,
  parentId: string | null
): Promise<void> {
  const model = await getRequestedModel(turn.database, imageRequest);
  const reply = await addMessage(turn, {
    ...createPendingReply(turn.chatId, model, parentId),
    imageRequest,
  });
  await runImageTurn(turn, reply, imageRequest);
}

/** Requests the images that a failed or stopped reply lacks. */
export async function resumeImageReply(
  turn: TurnContext,
  reply: Message,
  imageRequest: ImageBatchRequest
): Promise<void> {
  await updateReply(turn, reply.id, { state: 'pending', error: null });
  await runImageTurn(turn, reply, imageRequest);
}

/** Adds each image to `reply` as it arrives. A failure or Stop is stored on the reply. */
async function runImageTurn(turn: TurnContext, reply: Message, request: ImageBatchRequest) {
  let outcome: Partial<Message> = { state: 'done', finishReason: 'stop' };
  try {
    await generateBatch(turn, {
      batchId: reply.id,
      request,
      savedCount: reply.images.length,
      chatId: turn.chatId,
      outputDirectory: getChatDirectory(turn.chatId),
      signal: turn.signal,
      async writeRelatedRows(transaction, { path }) {
        const { images } = await messageTable.get(transaction, reply.id);
        await messageTable.update(transaction, reply.id, { images: [...images, path] });
      },
      onImageSaved: () => publishReply(turn, reply.id),
    });
  } catch (error) {
    outcome = getFailureState(error);
  }
  await updateReply(turn, reply.id, outcome);
  turn.notifyDataChanged(['ChatList']);
}

/** Writes only `changes`, because the user can delete one of the reply's images during the turn. */
async function updateReply(turn: TurnContext, messageId: string, changes: Partial<Message>) {
  await messageTable.update(turn.database, messageId, { ...changes, updatedAt: Date.now() });
  await publishReply(turn, messageId);
}

async function publishReply(turn: TurnContext, messageId: string) {
  const message = await messageTable.get(turn.database, messageId);
  turn.emit({ type: 'message_changed', chatId: turn.chatId, message });
}
