import { createRemoteModel } from './remoteModel';

test.each([
  ['a-model-released-next-year', ['chat', 'tools']],
  ['qwen3-vl-8b', ['chat', 'vision', 'tools']],
  ['acme-search-preview', ['chat', 'tools', 'search']],
  ['acme-deep-research', ['chat', 'tools']],
  ['nomic-embed-text', ['embedding']],
  ['BAAI/bge-m3', ['embedding']],
  ['black-forest-labs/FLUX.1-schnell', ['image']],
  ['whisper-1', []],
])('guesses that %s has the capabilities %j', (remoteId, caps) => {
  expect(createRemoteModel(remoteId).caps).toEqual(caps);
});

test('prefers a listed flag to the guess', () => {
  const flags = { vision: false, tools: false };

  expect(createRemoteModel('llava', { flags }).caps).toEqual(['chat']);
});

test('names a model file without its directory and extension', () => {
  expect(createRemoteModel('C:\\models\\Qwen3-4B.gguf').displayName).toBe('Qwen3-4B');
});
