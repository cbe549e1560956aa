import type { BranchEntry } from '../../../chat';
import { splitAfterTexts } from './replySections';

const [call, result, answer] = [
  { id: 'call', role: 'assistant' },
  { id: 'result', role: 'tool' },
  { id: 'answer', role: 'assistant' },
] as BranchEntry[];

test('a tool round without text shares the section of the answer', () => {
  const sections = splitAfterTexts([call, result, answer], [{ id: 'call', content: '' }]);

  expect(sections).toEqual([{ entries: [call, result, answer], bodyId: 'answer' }]);
});

test('text before a tool call ends its section', () => {
  const sections = splitAfterTexts([call, result], [{ id: 'call', content: 'Let me look.' }]);

  expect(sections).toEqual([
    { entries: [call], bodyId: 'call' },
    { entries: [result], bodyId: null },
  ]);
});
