import fc from 'fast-check';

import { createVersion2Card, createVersion3Card } from '../../../test/fixtures/cards';
import type { JsonObject } from '../../core';
import { emptyCharacterFields } from '../characterFields';
import { cardDataSchema } from './cardSchema';
import { parseCard } from './parseCard';

const dataKeys = Object.keys(cardDataSchema.shape);

function parseFields(data: JsonObject) {
  return parseCard(createVersion2Card(data))?.fields;
}

function parseEntries(entries: unknown) {
  return parseFields({ character_book: { entries } })?.characterBook?.entries;
}

test('maps every field of a card', () => {
  const data = Object.fromEntries(dataKeys.map(key => [key, key]));

  expect(parseFields(data)).toEqual({
    name: 'name',
    nickname: 'nickname',
    description: 'description',
    personality: 'personality',
    scenario: 'scenario',
    firstMes: 'first_mes',
    mesExample: 'mes_example',
    systemPrompt: 'system_prompt',
    postHistoryInstructions: 'post_history_instructions',
    creatorNotes: 'creator_notes',
    altGreetings: ['alternate_greetings'],
    tags: ['tags'],
    characterBook: null,
  });
});

test('maps a version 1 card with a warning', () => {
  expect(parseCard({ name: 'Maren', first_mes: 'Come in.' })).toMatchObject({
    spec: 'v1',
    warnings: ['version_1'],
    fields: { name: 'Maren', firstMes: 'Come in.', description: '' },
  });
});

test('maps the Pygmalion field names', () => {
  const card = {
    char_name: 'Maren',
    char_persona: 'A keeper.',
    world_scenario: 'A storm.',
    char_greeting: 'Come in.',
    example_dialogue: 'Hello.',
  };

  expect(parseCard(card)?.fields).toMatchObject({
    name: 'Maren',
    description: 'A keeper.',
    scenario: 'A storm.',
    firstMes: 'Come in.',
    mesExample: 'Hello.',
  });
});

test('prefers a version 1 field to its Pygmalion alias', () => {
  const card = { name: 'Maren', first_mes: 'New', char_greeting: 'Old' };

  expect(parseCard(card)?.fields.firstMes).toBe('New');
});

test('prefers data to the version 1 fields beside it', () => {
  const card = { ...createVersion2Card({ first_mes: 'New' }), name: 'Maren', first_mes: 'Old' };

  expect(parseCard(card)?.fields.firstMes).toBe('New');
});

test('imports a card whose character_book is null as a card without a lorebook', () => {
  expect(parseFields({ character_book: null })?.characterBook).toBeNull();
});

test.each([undefined, null, false, []])('uses the default for fields that are %p', value => {
  const data = Object.fromEntries(dataKeys.map(key => [key, value]));

  expect(parseFields(data)).toEqual(emptyCharacterFields);
});

test.each([
  [{ name: 9 }, { name: '9' }],
  [{ personality: ['Dry', 'Kind'] }, { personality: 'Dry\nKind' }],
  [{ alternate_greetings: 'Hello, you.' }, { altGreetings: ['Hello, you.'] }],
  [{ alternate_greetings: ['Hello', null, ''] }, { altGreetings: ['Hello'] }],
  [{ tags: 'Story, Mystery，中文' }, { tags: ['Story', 'Mystery', '中文'] }],
  [{ tags: ['Story', 'Story', 1920, {}] }, { tags: ['Story', '1920'] }],
])('converts %j', (data, expectedFields) => {
  expect(parseFields(data)).toMatchObject(expectedFields);
});

test('truncates a name to 200 characters', () => {
  expect(parseFields({ name: 'a'.repeat(201) })?.name).toHaveLength(200);
});

test('completes a lorebook entry that has only content', () => {
  expect(parseEntries([{ content: 'Skarra' }, null])).toEqual([
    { content: 'Skarra', keys: [], enabled: true, insertion_order: 0, extensions: {} },
  ]);
});

test('converts the oddly typed fields of a lorebook entry', () => {
  const entry = {
    keys: 'lamp, /a{1,2}/i',
    enabled: 'false',
    insertion_order: '5',
    constant: 1,
    position: 0,
  };

  expect(parseEntries([entry])).toMatchObject([
    {
      keys: ['lamp', '/a{1,2}/i'],
      enabled: false,
      insertion_order: 5,
      constant: true,
      position: 'before_char',
    },
  ]);
});

test('reads lorebook entries that are keyed by id', () => {
  expect(parseEntries({ 7: { content: 'Skarra' } })).toMatchObject([{ content: 'Skarra' }]);
});

test('warns that assets are not imported', () => {
  const card = createVersion3Card({ assets: [{ uri: 'https://cards.example/smile.png' }] });

  expect(parseCard(card)?.warnings).toEqual(['assets_ignored']);
});

test.each([
  ['needs lookahead', ['/lamp(?!post)/']],
  [
    'is beyond the instruction limit',
    Array.from({ length: 1000 }, (_, index) => `/room ${index}/`),
  ],
])('warns of a lorebook pattern that %s', (_name, keys) => {
  const card = createVersion2Card({ character_book: { entries: [{ keys }] } });

  expect(parseCard(card)?.warnings).toEqual(['patterns_ignored']);
});

test('does not warn about the default asset, which is the image of the card', () => {
  expect(parseCard(createVersion3Card({ assets: [{ uri: 'ccdefault:' }] }))?.warnings).toEqual([]);
});

test.each([
  ['an array', [createVersion2Card()]],
  ['a package.json', { name: 'keyfold', description: 'An app' }],
  ['a standalone lorebook', { spec: 'lorebook_v3', data: { name: 'Skarra', entries: [] } }],
  ['a version 2 header without data', { spec: 'chara_card_v2' }],
])('returns null for %s', (_name, value) => {
  expect(parseCard(value)).toBeNull();
});

test('accepts any JSON value in any field', () => {
  fc.assert(
    fc.property(fc.dictionary(fc.constantFrom(...dataKeys), fc.jsonValue()), data => {
      expect(parseCard(createVersion2Card(data))?.spec).toBe('chara_card_v2');
    })
  );
});
