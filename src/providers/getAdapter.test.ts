import {
  createToolRound,
  openTestProvider,
  weatherTool,
} from '../../test/support/openTestProvider';
import { readImageInfo } from '../imageFiles';
import type { ImageResult } from './chatProvider';

const weatherCalls = [
  { name: 'get_weather', arguments: { city: 'Porto' } },
  { name: 'get_weather', arguments: { city: '北京' } },
];

describe.each([
  'gemini',
  'deepseek',
  'hugging_face',
  'ollama',
  'lm_studio',
  'llama_cpp',
  'custom',
] as const)('the %s adapter', presetId => {
  test('lists the chat models with their capabilities', async () => {
    const { chatProvider } = await openTestProvider(presetId);

    const models = await chatProvider.listModels();

    expect(models.filter(model => model.caps.includes('tools'))).toMatchObject([
      { remoteId: 'demo-chat' },
      { remoteId: 'demo-reasoner' },
    ]);
  });

  test('streams reasoning, content and usage', async () => {
    const { server, sendChat } = await openTestProvider(presetId);
    const usage = { tokensIn: 12, tokensOut: 34 };
    server.queueReply({ reasoning: 'A greeting.', content: 'Hello, 世界!', usage });

    expect(await sendChat({ systemPrompt: 'Be brief.' })).toMatchObject({
      reasoning: 'A greeting.',
      content: 'Hello, 世界!',
      usage: { tokensIn: 12, tokensOut: 34 },
      finishReason: 'stop',
    });
  });

  test('sends a message that has only an image', async () => {
    const { sendChat } = await openTestProvider(presetId);
    const images = [{ mimeType: 'image/png', base64: 'AAAA' }];

    const reply = await sendChat({ messages: [{ role: 'user', content: '', images }] });

    expect(reply.content).toBe('I received 1 image.');
  });

  test('reports a reply that maxTokens cut off', async () => {
    const { server, sendChat, chatModel } = await openTestProvider(presetId);
    server.queueReply({ content: 'one two three' });

    const reply = await sendChat({ model: { ...chatModel, maxTokens: 2 } });

    expect(reply).toMatchObject({ content: 'one two', finishReason: 'length' });
  });

  test('collects parallel tool calls', async () => {
    const { server, sendChat } = await openTestProvider(presetId);
    server.queueReply({ toolCalls: weatherCalls });

    expect(await sendChat({ tools: [weatherTool] })).toMatchObject({
      toolCalls: [
        { name: 'get_weather', argumentsJson: '{"city":"Porto"}' },
        { name: 'get_weather', argumentsJson: '{"city":"北京"}' },
      ],
      finishReason: 'tool_calls',
    });
  });

  test('continues a tool round from its stored form', async () => {
    const { server, sendChat } = await openTestProvider(presetId);
    server.queueReply({ reasoning: 'Two cities.', toolCalls: weatherCalls });
    const storedReply = JSON.parse(JSON.stringify(await sendChat({ tools: [weatherTool] })));

    const reply = await sendChat({ tools: [weatherTool], messages: createToolRound(storedReply) });

    expect(reply.content).toBe('The tool answered:\n\n> Sunny\n\nThe tool answered:\n\n> Sunny');
  });

  test('continues a tool round that another model started', async () => {
    const { sendChat, reasoningModel } = await openTestProvider(presetId);
    const foreignReply = await sendChat({ model: reasoningModel, tools: [weatherTool] });

    const reply = await sendChat({ tools: [weatherTool], messages: createToolRound(foreignReply) });

    expect(reply.content).toBe('The tool answered:\n\n> Sunny');
  });

  test('continues after a call whose arguments are invalid JSON', async () => {
    const { sendChat } = await openTestProvider(presetId);
    const toolCalls = [{ id: 'call_1', name: 'get_weather', argumentsJson: '{"city":' }];

    const reply = await sendChat({ messages: createToolRound({ toolCalls }) });

    expect(reply.finishReason).toBe('stop');
  });

  test('gets no tool call when toolChoice is none', async () => {
    const { sendChat } = await openTestProvider(presetId);

    const reply = await sendChat({ tools: [weatherTool], toolChoice: 'none' });

    expect(reply).toMatchObject({ toolCalls: [], finishReason: 'stop' });
  });

  test('reports a cut connection and does not repeat the request', async () => {
    const { server, sendChat } = await openTestProvider(presetId);
    void server.holdReply({ content: 'Half a' }).cut();

    await expect(sendChat()).rejects.toMatchObject({ code: 'connection_lost' });
    expect(server.requests).toHaveLength(1);
  });

  test('reports a rejected key', async () => {
    const { server, sendChat } = await openTestProvider(presetId);
    server.queueError({ status: 401 });

    await expect(sendChat()).rejects.toMatchObject({ code: 'key_rejected' });
  });
});

test.each(['gemini', 'hugging_face', 'ollama', 'lm_studio', 'llama_cpp', 'custom'] as const)(
  'the %s adapter returns one vector per text',
  async presetId => {
    const { chatProvider, embeddingModel: model } = await openTestProvider(presetId);

    const { vectors } = await chatProvider.createEmbeddings({
      model,
      texts: ['deposit', 'notice period'],
      purpose: 'document',
    });

    expect(vectors.map(vector => vector.length)).toEqual([768, 768]);
  }
);

test.each(['gemini', 'hugging_face', 'custom'] as const)(
  'the %s adapter generates an image of the requested size',
  async presetId => {
    const { chatProvider, imageModel: model } = await openTestProvider(presetId);
    const size = { width: 1536, height: 1024 };

    const results = await chatProvider.generateImages({ model, prompt: 'Hills', size });

    expect(results.map(readResultInfo)).toMatchObject([{ width: 1536, height: 1024 }]);
  }
);

test.each(['gemini', 'custom'] as const)('the %s adapter cites web sources', async presetId => {
  const { sendChat } = await openTestProvider(presetId);

  expect(await sendChat({ searchOn: true })).toMatchObject({
    content:
      'A guide covers “hello” step by step.[1] A recent article adds what changed this year.[2]',
    citations: [
      { kind: 'web', url: 'https://example.org/guide', title: 'example.org' },
      { kind: 'web', url: 'https://example.com/news', title: 'example.com' },
    ],
  });
});

test('a provider without embeddings refuses them without a request', async () => {
  const { server, chatProvider, embeddingModel: model } = await openTestProvider('deepseek');

  const result = chatProvider.createEmbeddings({ model, texts: ['a'], purpose: 'query' });

  await expect(result).rejects.toMatchObject({ code: 'embeddings_unsupported' });
  expect(server.requests).toEqual([]);
});

function readResultInfo(result: ImageResult) {
  if (result.type === 'url') return null;
  return readImageInfo(
    result.type === 'bytes' ? result.bytes : Buffer.from(result.base64, 'base64')
  );
}
