import { createTestChat } from '../../../test/support/createTestChat';
import type { ChatSeed } from '../../../test/support/seedChat';
import { createImageRequest } from '../../../test/support/seedImages';
import { imageTable } from '../../images';
import { getChatDirectory } from '../chatTable';
import { deleteGeneratedImage } from '../deleteGeneratedImage';
import { deleteMessages } from '../deleteMessages';
import { deleteChats } from '../management';
import { messageTable } from '../messageTable';
import { recoverTurns } from './recoverTurns';
import {
  continueReply,
  editMessage,
  regenerateReply,
  retryReply,
  sendImagePrompt,
} from './turnActions';

async function createImageChat(seed?: Partial<ChatSeed>) {
  const chat = await createTestChat(seed);
  const { database, fileSystem } = chat.services;
  return {
    ...chat,
    sendPrompt: (count = 1) =>
      chat.runTurn(turn => sendImagePrompt(turn, createImageRequest(chat.imageModel, { count }))),
    readReply: async () => (await chat.readBranch()).at(-1),
    listImages: () => imageTable.select(database, 'ORDER BY rowid'),
    listFiles: () => fileSystem.listDirectory(getChatDirectory(chat.chatId)),
  };
}

/** Stops a turn for two images after the first has been saved. */
async function createStoppedChat() {
  const chat = await createImageChat();
  const { chatTurns } = chat.services;
  chat.server.holdRequest('image');
  const unsubscribe = chatTurns.subscribe(event => {
    if (event.type === 'message_changed' && event.message.images.length === 1)
      void chatTurns.stopAll();
  });
  await chat.sendPrompt(2);
  unsubscribe();
  return chat;
}

test('the reply lists the path of each GeneratedImage row', async () => {
  const { sendPrompt, readReply, listImages } = await createImageChat();

  await sendPrompt(2);

  const [first, second] = await listImages();
  expect(await readReply()).toMatchObject({ state: 'done', images: [first.path, second.path] });
});

test('generates although the model of the chat is missing', async () => {
  const { sendPrompt, listFiles } = await createImageChat({ modelId: 'deleted-model' });

  await sendPrompt();

  expect(await listFiles()).toHaveLength(1);
});

test('eight large images are files, and add no image data to the message rows', async () => {
  const { sendPrompt, readBranch, listFiles } = await createImageChat();

  await sendPrompt(4);
  await sendPrompt(4);

  expect(await listFiles()).toHaveLength(8);
  expect(JSON.stringify(await readBranch()).length).toBeLessThan(5000);
});

test('Stop keeps the images that arrived', async () => {
  const { readReply } = await createStoppedChat();

  expect(await readReply()).toMatchObject({ state: 'cancelled', images: [expect.any(String)] });
});

test('Continue adds the missing images to a stopped reply', async () => {
  const { runTurn, readReply } = await createStoppedChat();
  const { id } = await readReply();

  await runTurn(turn => continueReply(turn, id));

  expect((await readReply()).images).toHaveLength(2);
});

test('Retry requests only the missing images of the same reply', async () => {
  const { server, sendPrompt, runTurn, readReply } = await createImageChat();
  server.queueError({ status: 429 });
  await sendPrompt(2);
  const { id } = await readReply();

  await runTurn(turn => retryReply(turn, id));

  expect(await readReply()).toMatchObject({ id, state: 'done', error: null });
  expect(server.getRequests('image')).toHaveLength(3);
});

test('Retry completes a reply that a kill interrupted', async () => {
  const { services, runTurn, readReply } = await createStoppedChat();
  const { id } = await readReply();
  await messageTable.update(services.database, id, { state: 'pending' });
  await recoverTurns(services.database, services.chatTurns);

  await runTurn(turn => retryReply(turn, id));

  expect((await readReply()).images).toHaveLength(2);
});

test('Regenerate adds a sibling with a new image', async () => {
  const { sendPrompt, runTurn, readReply, listImages } = await createImageChat();
  await sendPrompt();
  const { id, parentId } = await readReply();

  await runTurn(turn => regenerateReply(turn, id));

  const [, secondImage] = await listImages();
  expect(await readReply()).toMatchObject({ parentId, images: [secondImage.path] });
});

test('editing a prompt generates from the new text', async () => {
  const { server, sendPrompt, runTurn, readReply } = await createImageChat();
  await sendPrompt();
  const { parentId } = await readReply();

  await runTurn(turn => editMessage(turn, parentId, 'A windmill'));

  expect(server.getRequests('image')[1].body.prompt).toBe('A windmill');
});

test('a later text request contains no generated image', async () => {
  const { server, sendPrompt, sendText } = await createImageChat();
  await sendPrompt();

  await sendText('Thanks');

  expect(JSON.stringify(server.getRequests('chat')[0].body)).not.toContain('base64');
});

test('deleting the reply deletes its image rows and files', async () => {
  const { services, chatId, sendPrompt, readReply, listImages, listFiles } =
    await createImageChat();
  await sendPrompt();

  await deleteMessages(services, chatId, [(await readReply()).id]);

  expect(await listImages()).toEqual([]);
  expect(await listFiles()).toEqual([]);
});

test('deleting the chat deletes its image rows and files', async () => {
  const { services, chatId, sendPrompt, listImages } = await createImageChat();
  await sendPrompt();
  const [{ path }] = await listImages();

  await deleteChats(services, [chatId]);

  expect(await listImages()).toEqual([]);
  expect(await services.fileSystem.hasPath(path)).toBe(false);
});

test('deleting an image deletes its row, its file and its path in the reply', async () => {
  const { services, sendPrompt, readReply, listImages, listFiles } = await createImageChat();
  await sendPrompt(2);
  const [deletedImage, remainingImage] = await listImages();

  await deleteGeneratedImage(services, deletedImage);

  expect(await listImages()).toEqual([remainingImage]);
  expect(await listFiles()).toHaveLength(1);
  expect((await readReply()).images).toEqual([remainingImage.path]);
});
