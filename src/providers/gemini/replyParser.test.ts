import { readReply } from '../../../test/support/readReply';
import { createReplyParser } from './replyParser';

function readCandidates(...candidates: object[]) {
  return readReply(
    createReplyParser(),
    candidates.map(candidate => ({ candidates: [candidate] }))
  );
}

test.each([
  ['STOP', 'stop'],
  ['MAX_TOKENS', 'length'],
  ['CONTINUATION', 'length'],
  ['SAFETY', 'content_filter'],
  ['RECITATION', 'content_filter'],
])('reads the finish reason %s of a candidate without content as %s', (finishReason, expected) => {
  expect(readCandidates({ finishReason }).finishReason).toBe(expected);
});

test('fails on a malformed function call', () => {
  expect(() => readCandidates({ finishReason: 'MALFORMED_FUNCTION_CALL' })).toThrow(
    'finish reason is MALFORMED_FUNCTION_CALL'
  );
});

test('reports a blocked prompt', () => {
  expect(() =>
    readReply(createReplyParser(), [{ promptFeedback: { blockReason: 'OTHER' } }])
  ).toThrow(expect.objectContaining({ code: 'content_blocked' }));
});

test('counts thoughts as output tokens', () => {
  const usageMetadata = { promptTokenCount: 3, candidatesTokenCount: 10, thoughtsTokenCount: 200 };

  expect(readReply(createReplyParser(), [{ usageMetadata }]).usage).toEqual({
    tokensIn: 3,
    tokensOut: 210,
  });
});

test('reads citation offsets as UTF-8 bytes of the answer, without the thoughts', () => {
  const parts = [
    { text: 'Hm.', thought: true },
    { text: '北京晴🙂。' },
    { text: '上海有雨。再见' },
  ];
  const groundingMetadata = {
    groundingChunks: [
      { web: { uri: 'https://example.org' } },
      { web: { uri: 'https://example.com' } },
    ],
    groundingSupports: [
      { segment: { endIndex: 16 }, groundingChunkIndices: [0] },
      { segment: { startIndex: 16, endIndex: 31 }, groundingChunkIndices: [0, 1] },
    ],
  };

  const reply = readCandidates(
    { content: { parts }, groundingMetadata: {} },
    { finishReason: 'STOP', groundingMetadata }
  );

  expect(reply.content).toBe('北京晴🙂。[1]上海有雨。[1][2]再见');
});

test('turns search queries into suggestions', () => {
  const reply = readCandidates({
    finishReason: 'STOP',
    groundingMetadata: { webSearchQueries: ['fish & chips'] },
  });

  expect(reply.searchSuggestions).toEqual([
    { query: 'fish & chips', url: 'https://www.google.com/search?q=fish%20%26%20chips' },
  ]);
});
