import { getPreset } from './presets';
import { canCombineSearchWithTools, getSupportedCapabilities } from './providerInfo';

test.each([
  ['gemini', ['chat', 'vision', 'tools', 'search', 'image', 'embedding']],
  ['custom', ['chat', 'vision', 'tools', 'search', 'image', 'embedding']],
  ['hugging_face', ['chat', 'vision', 'tools', 'image', 'embedding']],
  ['ollama', ['chat', 'vision', 'tools', 'embedding']],
  ['llama_cpp', ['chat', 'vision', 'tools', 'embedding']],
  ['deepseek', ['chat', 'vision', 'tools']],
])('%s offers the capabilities %j', (presetId, caps) => {
  expect(getSupportedCapabilities(getPreset(presetId))).toEqual(caps);
});

test.each([
  ['gemini-2.5-pro', false],
  ['gemini-3-flash', true],
  ['gemini-12.5-pro', true],
  ['gemini-flash-latest', true],
])('%s can combine search with tools: %s', (remoteId, expected) => {
  expect(canCombineSearchWithTools(getPreset('gemini'), { remoteId })).toBe(expected);
});
