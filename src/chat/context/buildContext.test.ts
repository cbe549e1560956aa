import fc from 'fast-check';

import { hasErrorCode, type DocumentCitation } from '../../core';
import { buildContext, countContextTokens, type Context, type ContextInput } from './buildContext';
import { createContextMessage, type ContextMessage } from './contextMessage';
import { normalizeMessages } from './normalizeMessages';

const createUser = (content: string) => createContextMessage('user', content);
const createAssistant = (content: string) => createContextMessage('assistant', content);
const createCall = (...ids: string[]): ContextMessage => ({
  ...createAssistant(''),
  toolCalls: ids.map(id => ({ id, name: 'lookup', argumentsJson: '{}' })),
});
const createResult = (toolCallId: string, content: string): ContextMessage => ({
  ...createContextMessage('tool', content),
  toolCallId,
});
const createChunk = (text: string): DocumentCitation => ({
  kind: 'document',
  documentId: 'd',
  documentName: 'a.txt',
  pageNumber: null,
  chunkOrdinal: 0,
  similarity: 1,
  text,
});
const fortyTokens = 'word'.repeat(40);

function createInput(fields: Partial<ContextInput>): ContextInput {
  return {
    tokenBudget: 100,
    systemPrompt: '',
    exampleDialogues: [],
    tools: [],
    retrieval: null,
    messages: [createUser('new')],
    ...fields,
  };
}

function listSentMessages({ history, currentTurn }: Context) {
  return normalizeMessages([...history, ...currentTurn]);
}

function listSentTexts(fields: Partial<ContextInput>) {
  return listSentMessages(buildContext(createInput(fields))).map(({ content }) => content);
}

test('drops the oldest turn as a whole', () => {
  const messages = [
    createUser(fortyTokens),
    createAssistant('old'),
    createUser('recent'),
    createAssistant('ok'),
    createUser('new'),
  ];

  expect(listSentTexts({ tokenBudget: 40, messages })).toEqual(['recent', 'ok', 'new']);
});

test('drops history before any chunk', () => {
  const retrieval = { template: '{{context}}', citations: [createChunk(fortyTokens)] };
  const messages = [createUser(fortyTokens), createAssistant('old'), createUser('new')];

  expect(buildContext(createInput({ tokenBudget: 70, retrieval, messages }))).toMatchObject({
    history: [],
    citations: retrieval.citations,
  });
});

test('drops the lowest-ranked chunk first', () => {
  const citations = [createChunk(`best ${fortyTokens}`), createChunk(`worst ${fortyTokens}`)];

  const context = buildContext(
    createInput({ tokenBudget: 70, retrieval: { template: '{{context}}', citations } })
  );

  expect(context.citations).toEqual([citations[0]]);
});

test('drops example dialogue before any history', () => {
  const messages = [createUser(fortyTokens), createAssistant('old'), createUser('new')];

  const context = buildContext(
    createInput({
      tokenBudget: 70,
      systemPrompt: 'Be brief.',
      exampleDialogues: [fortyTokens],
      messages,
    })
  );

  expect(context).toMatchObject({ systemPrompt: 'Be brief.', isHistoryTrimmed: false });
});

test('throws message_too_long when the new message alone does not fit', () => {
  const input = createInput({ tokenBudget: 30, messages: [createUser(fortyTokens)] });

  expect(() => buildContext(input)).toThrow('tokenCount is 44, expected at most 30');
});

test('names the tools as the cause when they are most of a request that does not fit', () => {
  const tools = [{ name: 'lookup', description: fortyTokens, inputSchema: {} }];

  expect(() => buildContext(createInput({ tokenBudget: 30, tools }))).toThrow(
    expect.objectContaining({ code: 'tool_definitions_too_long' })
  );
});

test('shortens a tool result of the current turn that does not fit', () => {
  const messages = [createUser('new'), createCall('a'), createResult('a', 'x'.repeat(50_000))];

  expect(listSentTexts({ tokenBudget: 1000, messages }).at(-1)).toMatch(/^x{3000,}\n\[The rest/);
});

test('puts a placeholder user message before a greeting', () => {
  expect(listSentTexts({ messages: [createAssistant('Hello'), createUser('new')] })).toEqual([
    '[Start of the conversation]',
    'Hello',
    'new',
  ]);
});

test('merges the user messages around an empty reply', () => {
  expect(
    listSentTexts({ messages: [createUser('first'), createAssistant(''), createUser('new')] })
  ).toEqual(['first\n\nnew']);
});

test('answers a call that has no result', () => {
  const messages = [createUser('first'), createCall('a'), createUser('new')];

  expect(listSentTexts({ messages })).toEqual(['first', '', 'The tool was not called.', 'new']);
});

describe('for any history and budget', () => {
  const text = fc.string({ unit: fc.constantFrom('a', ' ', '汉'), maxLength: 80, size: 'max' });
  const callId = fc.constantFrom('a', 'b');
  const messageRun = fc.oneof(
    text.map(content => [createUser(content)]),
    text.map(content => [createAssistant(content)]),
    text.map(content => [
      createCall('a', 'b'),
      createResult('a', content),
      createResult('b', content),
    ]),
    callId.map(id => [createCall(id)]),
    fc.tuple(callId, text).map(([id, content]) => [createResult(id, content)])
  );
  const inputs = fc.record({
    tokenBudget: fc.integer({ min: 0, max: 900 }),
    systemPrompt: text,
    exampleDialogues: fc.array(text, { maxLength: 3 }),
    retrieval: fc
      .array(text.map(createChunk), { maxLength: 3 })
      .map(citations => ({ template: '{{context}}', citations })),
    messages: fc
      .array(messageRun, { maxLength: 20 })
      .map(runs => [...runs.flat(), createUser('NEW')]),
  });

  function assertForAnyContext(assertContext: (context: Context, tokenBudget: number) => void) {
    fc.assert(
      fc.property(inputs, fields => {
        try {
          assertContext(buildContext(createInput(fields)), fields.tokenBudget);
        } catch (error) {
          fc.pre(!hasErrorCode(error, 'message_too_long'));
          throw error;
        }
      })
    );
  }

  test('the request is within the budget', () => {
    assertForAnyContext((context, tokenBudget) => {
      const tokenCount = Object.values(countContextTokens(context)).reduce(
        (sum, count) => sum + count
      );
      expect(tokenCount).toBeLessThanOrEqual(tokenBudget);
    });
  });

  test('tool calls and results match one to one', () => {
    assertForAnyContext(context => {
      const messages = listSentMessages(context);
      const callIds = messages.flatMap(({ toolCalls }) => toolCalls.map(({ id }) => id));
      expect(messages.flatMap(({ toolCallId }) => toolCallId ?? [])).toEqual(callIds);
    });
  });

  test('the request ends with the new message', () => {
    assertForAnyContext(context =>
      expect(listSentMessages(context).at(-1)?.content).toMatch(/NEW$/)
    );
  });

  test('roles alternate, starting with the user', () => {
    assertForAnyContext(context => {
      const roleInitials = listSentMessages(context)
        .map(({ role }) => role[0])
        .join('');
      expect(roleInitials).not.toMatch(/^[^u]|uu|aa|ut/);
    });
  });
});
