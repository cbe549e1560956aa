import { splitCodeSections } from './codeSections';

const code = 'const total = 1;\n\n'.repeat(200) + 'end';

test('keeps finished code in one section', () => {
  expect(splitCodeSections(code, false)).toEqual([code]);
});

test('splits streaming code without losing a line', () => {
  const sections = splitCodeSections(code, true);

  expect(sections).toHaveLength(3);
  expect(sections.join('\n')).toBe(code);
});

test('changes only the last section when code is appended', () => {
  const finishedSections = splitCodeSections(code, true).slice(0, 2);

  expect(splitCodeSections(code + code, true).slice(0, 2)).toEqual(finishedSections);
});
