import {
  answerLastMessage,
  messageTable,
  pickPhotos,
  retryReply,
  sendImagePrompt,
  sendMessage,
  updateChat,
  type TurnContext,
} from '../../src/chat';
import type { Message } from '../../src/core';
import { createPng } from '../fixtures/imageFiles';
import type { TestServices } from '../support/createTestServices';
import { readActiveBranch } from '../support/seedChat';
import { createImageRequest } from '../support/seedImages';
import type { Scenario } from './interruptEveryWrite';
import type { Seeded } from './seedFaultTests';

const SEEDED_MESSAGE_COUNT = 2;

export function createPhotoScenario({ chatId }: Seeded): Scenario {
  return createTurnScenario(chatId, {
    async startTurn(turn, services) {
      services.platform.device.filesToPick = [{ name: 'photo.png', contents: createPng() }];
      const imagePaths = await pickPhotos(services, 'library', 0);
      await sendMessage(turn, { text: 'Is this the deposit?', imagePaths });
    },
    verifyMessages(messages) {
      expect(messages).toMatchObject([
        { content: 'Is this the deposit?', images: [expect.any(String)] },
        { role: 'assistant', state: 'done' },
      ]);
    },
  });
}

export function createToolRoundScenario({ chatId, toolServer }: Seeded): Scenario {
  const previousCallCount = toolServer.calls.length;
  return createTurnScenario(chatId, {
    async startTurn(turn) {
      await updateChat(turn.database, chatId, { toolsOn: true, ragOn: false });
      await sendMessage(turn, { text: 'List events on 2027-05-01', imagePaths: [] });
    },
    verifyMessages(messages) {
      const callCount = toolServer.calls.length - previousCallCount;
      const status = messages.at(-2)?.toolRun?.status;
      expect([
        { status: 'finished', callCount: 1 },
        { status: 'interrupted', callCount: 1 },
        { status: 'interrupted', callCount: 0 },
        // The fault came before the call got its message.
        { status: undefined, callCount: 0 },
      ]).toContainEqual({ status, callCount });
      expect(messages[1]?.toolCalls).toHaveLength(1);
      expect(messages.at(-1)).toMatchObject({ state: 'done', finishReason: 'stop' });
    },
  });
}

export function createImageReplyScenario({ chatId, imageModel }: Seeded): Scenario {
  return createTurnScenario(chatId, {
    startTurn: turn => sendImagePrompt(turn, createImageRequest(imageModel, { count: 2 })),
    verifyMessages(messages) {
      expect(messages).toMatchObject([
        { content: 'A lighthouse' },
        { state: 'done', images: [expect.any(String), expect.any(String)] },
      ]);
    },
  });
}

interface TurnSteps {
  startTurn: (turn: TurnContext, services: TestServices) => Promise<void>;
  /** Receives the messages of the turn, once the user has completed it after the relaunch. */
  verifyMessages: (messages: Message[]) => void;
}

function createTurnScenario(chatId: string, { startTurn, verifyMessages }: TurnSteps): Scenario {
  const confirmedMessages: Message[] = [];
  const readTurnMessages = async (services: TestServices) =>
    (await readActiveBranch(services, chatId)).slice(SEEDED_MESSAGE_COUNT);

  /** Presses the button that the chat offers: Send, Retry, Get reply or Continue. */
  async function completeTurn(turn: TurnContext, services: TestServices) {
    const lastMessage = (await readTurnMessages(services)).at(-1);
    if (!lastMessage) await startTurn(turn, services);
    else if (lastMessage.state === 'error') await retryReply(turn, lastMessage.id);
    else if (lastMessage.finishReason !== 'stop') await answerLastMessage(turn);
  }

  return {
    async runOperation(services) {
      services.chatTurns.subscribe(event => {
        if (event.type === 'message_changed' && event.message.state === 'done') {
          confirmedMessages.push(event.message);
        }
      });
      await services.chatTurns.runTurn(chatId, turn => startTurn(turn, services));
    },
    async verifyRecovery(services) {
      const storedMessages = await messageTable.select(services.database);
      expect(storedMessages).toEqual(expect.arrayContaining(confirmedMessages));

      await services.chatTurns.runTurn(chatId, turn => completeTurn(turn, services));
      verifyMessages(await readTurnMessages(services));
    },
  };
}
