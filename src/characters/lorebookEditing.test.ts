import { createLorebookEntry } from '../../test/fixtures/cards';
import type { LorebookEntry } from '../core';
import {
  applyEntryForm,
  entryFormSchema,
  filterEntries,
  findUnsupportedKey,
  toEntryForm,
  type EntryForm,
} from './lorebookEditing';

function editEntry(properties: Partial<LorebookEntry>, changes: Partial<EntryForm>) {
  const entry = createLorebookEntry(properties);
  return applyEntryForm(entry, { ...toEntryForm(entry), ...changes });
}

test('keeps the extensions of an edited entry', () => {
  expect(editEntry({ extensions: { depth: 4 } }, { content: 'New' }).extensions).toEqual({
    depth: 4,
  });
});

test('keeps an unedited key that contains a comma', () => {
  expect(editEntry({ keys: ['Holt, Maren'] }, { content: 'New' }).keys).toEqual(['Holt, Maren']);
});

test('splits typed keys at commas outside patterns', () => {
  expect(editEntry({}, { keys: ' oil lamp,, /a{1,2}/i，灯塔、and/or' }).keys).toEqual([
    'oil lamp',
    '/a{1,2}/i',
    '灯塔',
    'and/or',
  ]);
});

test('makes an entry with secondary keys selective', () => {
  expect(editEntry({}, { secondaryKeys: 'oil' }).selective).toBe(true);
});

test.each([
  [{ keys: ' , ', isConstant: false }, false],
  [{ keys: '', isConstant: true }, true],
])('the validity of %j is %p', (changes, expectedValidity) => {
  const form = { ...toEntryForm(createLorebookEntry()), ...changes };

  expect(entryFormSchema.safeParse(form).success).toBe(expectedValidity);
});

test('finds a pattern key that needs lookahead', () => {
  expect(findUnsupportedKey('lamp, /lamps?/, /lamp(?=s)/')).toBe('/lamp(?=s)/');
});

test('gives a filtered entry its index in the lorebook', () => {
  const entries = [createLorebookEntry(), createLorebookEntry({ keys: ['Lamp'] })];

  expect(filterEntries({ entries }, 'lamp')).toMatchObject([{ entryIndex: 1 }]);
});
