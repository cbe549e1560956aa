import { createCharacterDraft, createLorebookEntry } from '../../../test/fixtures/cards';
import type { CharacterFields, LorebookEntry } from '../../core';
import { buildCharacterPrompt, type CharacterPromptInput } from './buildCharacterPrompt';

function buildPrompt(
  fields: Partial<CharacterFields>,
  overrides: Partial<CharacterPromptInput> = {}
) {
  return buildCharacterPrompt({
    character: createCharacterDraft({ systemPrompt: 'Card.', ...fields }),
    userName: 'Sam',
    userDescription: '',
    modelPrompt: null,
    recentMessages: [],
    seed: 'chat',
    ...overrides,
  });
}

function createConstantLorebook(...entries: Partial<LorebookEntry>[]) {
  return { entries: entries.map(entry => createLorebookEntry({ constant: true, ...entry })) };
}

test('names both speakers when the card has no system prompt', () => {
  expect(buildPrompt({ systemPrompt: '' }).systemPrompt).toBe('You are Maren, talking with Sam.');
});

test('orders the character, the user and then the model prompt', () => {
  const { systemPrompt } = buildPrompt(
    { description: '{{char}} keeps\r\nthe light.', personality: 'Dry', scenario: 'A storm' },
    { userDescription: 'A sailor', modelPrompt: 'Model.' }
  );

  expect(systemPrompt.split('\n\n')).toEqual([
    'Card.',
    'Maren keeps\nthe light.',
    'Personality of Maren: Dry',
    'Scenario: A storm',
    'About Sam: A sailor',
    'Model.',
  ]);
});

test('moves the model prompt to {{original}}', () => {
  const { systemPrompt } = buildPrompt(
    { systemPrompt: 'A {{Original}} B' },
    { modelPrompt: 'Pay $&.' }
  );

  expect(systemPrompt).toBe('A Pay $&. B');
});

test('sends neither creator notes nor tags', () => {
  expect(buildPrompt({ creatorNotes: 'Notes', tags: ['Story'] })).toEqual({
    systemPrompt: 'Card.',
    exampleDialogues: [],
    postHistoryInstructions: '',
  });
});

test('inserts lorebook entries before and after the character', () => {
  const characterBook = createConstantLorebook(
    { content: 'After {{user}}', position: 'after_char' },
    { content: 'Before', position: 'before_char' }
  );

  const { systemPrompt } = buildPrompt({ description: 'Keeper', characterBook });

  expect(systemPrompt).toBe('Card.\n\nBefore\n\nKeeper\n\nAfter Sam');
});

test('removes decorator lines from a lorebook entry', () => {
  const characterBook = createConstantLorebook({ content: '@@depth 4\r\n@@@role user\nSkarra' });

  expect(buildPrompt({ characterBook }).systemPrompt).toBe('Card.\n\nSkarra');
});

test('omits a lorebook entry that exceeds 40% of contextLimit', () => {
  const characterBook = createConstantLorebook({ content: '灯'.repeat(41) }, { content: 'Skarra' });

  expect(buildPrompt({ characterBook }, { contextLimit: 100 }).systemPrompt).toBe(
    'Card.\n\nSkarra'
  );
});

test('splits the example dialogue at <START>', () => {
  const { exampleDialogues } = buildPrompt({
    mesExample: '{{user}}: Hi\n<START>\n<start>\n{{char}}: Bye',
  });

  expect(exampleDialogues).toEqual(['Example dialogue:\nSam: Hi', 'Example dialogue:\nMaren: Bye']);
});

test('replaces the macros of the post-history instructions', () => {
  const prompt = buildPrompt({ postHistoryInstructions: '{{original}} Stay {{char}}.' });

  expect(prompt.postHistoryInstructions).toBe('Stay Maren.');
});
