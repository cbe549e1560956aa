import { replaceMacros, splitAtMacros, type MacroContext } from './macros';

function expandText(text: string, overrides: Partial<MacroContext> = {}): string {
  const character = { name: 'Maren', nickname: '' };
  return replaceMacros(text, { character, userName: 'Sam', seed: 'seed', ...overrides });
}

function collectResults(text: string, variedSeed: 'seed' | 'turnSeed'): string[] {
  const results = Array.from({ length: 100 }, (_, index) =>
    expandText(text, { [variedSeed]: String(index) })
  );
  return [...new Set(results)].sort();
}

test.each([
  ['{{char}} {{CHAR}} <BOT> <char>', 'Maren Maren Maren Maren'],
  ['{{user}} {{ User }} <USER>', 'Sam Sam Sam'],
  ['a{{// note}}b{{comment: note}}c{{hidden_key:lamp}}', 'abc'],
  ['{{reverse:ab🌙}}', '🌙ba'],
  ['{{reverse:{{user}}}}', 'maS'],
  ['{{unknown}} {{roll:many}} {{', '{{unknown}} {{roll:many}} {{'],
  ['{{random:}}', ''],
])('replaces %j with %j', (text, expectedText) => {
  expect(expandText(text)).toBe(expectedText);
});

test('uses the nickname instead of the name', () => {
  expect(expandText('{{char}}', { character: { name: 'Maren', nickname: 'Keeper' } })).toBe(
    'Keeper'
  );
});

test('inserts a name that contains replacement syntax literally', () => {
  expect(expandText('{{user}}', { userName: "$& $' {{char}}" })).toBe("$& $' {{char}}");
});

test.each([
  ['{{random:a, b}}', ['a', 'b']],
  ['{{random:a\\,b,c}}', ['a,b', 'c']],
  ['{{pick::a,b::c}}', ['a,b', 'c']],
  ['{{roll:3}}', ['1', '2', '3']],
  ['{{roll:d2}}', ['1', '2']],
  ['{{roll:2d2+1}}', ['3', '4', '5']],
  ['{{pick:a,b}}{{pick:a,b}}', ['aa', 'ab', 'ba', 'bb']],
])('%s gives each of %j for some seed', (text, expectedResults) => {
  expect(collectResults(text, 'seed')).toEqual(expectedResults);
});

test('keeps {{pick}} the same in every turn', () => {
  expect(collectResults('{{pick:a,b}}', 'turnSeed')).toHaveLength(1);
});

test('varies {{random}} between turns', () => {
  expect(collectResults('{{random:a,b}}', 'turnSeed')).toEqual(['a', 'b']);
});

test('splits text so that macros are at the odd indices', () => {
  expect(splitAtMacros('{{char}} sees <USER>.')).toEqual(['', '{{char}}', ' sees ', '<USER>', '.']);
});
