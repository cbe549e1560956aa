import { createLorebookEntry } from '../../../test/fixtures/cards';
import type { Lorebook, LorebookEntry } from '../../core';
import { activateLorebook } from './activateLorebook';

function getActiveContents(
  entries: Partial<LorebookEntry>[],
  recentMessages: string[],
  settings: Partial<Lorebook> = {}
): string[] {
  const lorebook = { ...settings, entries: entries.map(createLorebookEntry) };
  const macroContext = { character: { name: 'Maren', nickname: '' }, userName: 'Sam', seed: '' };
  return activateLorebook(lorebook, { recentMessages, macroContext, maxTokenCount: Infinity }).map(
    entry => entry.content
  );
}

type ActivationCase = [string, Partial<LorebookEntry>, string];

test.each<ActivationCase>([
  ['a key in another case', { keys: ['boat', 'lamp'] }, 'The LAMP'],
  ['a Chinese key inside a sentence', { keys: ['灯塔'] }, '这座灯塔很高'],
  ['a key that is a macro', { keys: ['{{user}}'] }, 'I am Sam'],
  ['no key when it is constant', { constant: true, use_regex: true }, 'Hello'],
  [
    'a key and a secondary key',
    { keys: ['lamp'], selective: true, secondary_keys: ['oil'] },
    'lamp oil',
  ],
  [
    'a key when it is selective without secondary keys',
    { keys: ['lamp'], selective: true, secondary_keys: [] },
    'lamp',
  ],
  [
    'a key when it has secondary keys but is not selective',
    { keys: ['lamp'], secondary_keys: ['oil'] },
    'lamp',
  ],
  ['a literal key in spite of use_regex', { keys: ['C++'], use_regex: true }, 'I write C++'],
  ['a pattern key', { keys: ['/\\blamps?\\b/i'] }, 'Two Lamps'],
  ['a pattern with capitals and the i flag', { keys: ['/Old\\W[A-Z]om/i'] }, 'OLD tom'],
  ['a pattern that contains a macro', { keys: ['/^{{user}}:/'] }, 'Sam: Hello'],
])('activates an entry by %s', (_name, entry, message) => {
  expect(getActiveContents([entry], [message])).toEqual(['entry']);
});

test.each<ActivationCase>([
  ['is disabled', { constant: true, enabled: false }, 'lamp'],
  ['has no key in the text', { keys: ['boat'] }, 'lamp'],
  ['has a blank key', { keys: ['', ' '] }, 'the lamp'],
  [
    'has a key in another case and is case-sensitive',
    { keys: ['Lamp'], case_sensitive: true },
    'lamp',
  ],
  [
    'has no secondary key in the text',
    { keys: ['lamp'], selective: true, secondary_keys: ['oil'] },
    'lamp',
  ],
  ['has a pattern in another case without the i flag', { keys: ['/lamp/'] }, 'Lamp'],
  ['has an invalid pattern', { keys: ['/(lamp/'] }, '/(lamp/'],
  [
    'has a pattern on which RegExp backtracks exponentially',
    { keys: ['/^(a+)+$/'] },
    `${'a'.repeat(200)}!`,
  ],
  [
    'has a pattern that compiles to a large program',
    { keys: [`/(${'a?'.repeat(20)}){900}/`] },
    'a',
  ],
])('does not activate an entry that %s', (_name, entry, message) => {
  expect(getActiveContents([entry], [message])).toEqual([]);
});

describe('a lorebook with 1,000 pattern keys', () => {
  const entries = Array.from({ length: 1000 }, (_, index) => ({
    keys: [`/\\broom ${index}\\b/i`],
    content: `Room ${index}`,
  }));

  test('matches the patterns within the instruction limit', () => {
    expect(getActiveContents(entries, ['Room 0, room 200'])).toEqual(['Room 0', 'Room 200']);
  });

  test('matches only literal keys after the instruction limit', () => {
    const literalEntry = { keys: ['room 999'], content: 'literal' };

    expect(getActiveContents([...entries, literalEntry], ['room 999'])).toEqual(['literal']);
  });
});

test.each([
  [undefined, ['b', 'c']],
  [3, ['a', 'b', 'c']],
  [0, []],
])('with scan_depth %p, scans the messages %j', (scanDepth, expectedContents) => {
  const messages = ['a', 'b', 'c'];
  const entries = messages.map(key => ({ keys: [key], content: key }));

  expect(getActiveContents(entries, messages, { scan_depth: scanDepth })).toEqual(expectedContents);
});

test('orders entries by insertion_order', () => {
  const entries = [
    { constant: true, content: 'second', insertion_order: 10 },
    { constant: true, content: 'first', insertion_order: 9 },
  ];

  expect(getActiveContents(entries, [])).toEqual(['first', 'second']);
});

test('drops the lowest priority when the entries exceed token_budget', () => {
  const entries = [
    { constant: true, content: 'mid', priority: 2 },
    { constant: true, content: 'low', priority: 1 },
    { constant: true, content: 'high', priority: 3 },
  ];

  expect(getActiveContents(entries, [], { token_budget: 2 })).toEqual(['mid', 'high']);
});

describe('entries that mention each other', () => {
  const entries = [
    { keys: ['lamp'], content: '{{hidden_key:oil}}' },
    { keys: ['oil'], content: 'For the lamp' },
  ];

  test('do not activate each other by default', () => {
    expect(getActiveContents(entries, ['lamp'])).toEqual(['{{hidden_key:oil}}']);
  });

  test('activate each other once with recursive_scanning', () => {
    expect(getActiveContents(entries, ['lamp'], { recursive_scanning: true })).toEqual([
      '{{hidden_key:oil}}',
      'For the lamp',
    ]);
  });
});
