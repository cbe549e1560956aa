import { createFormatters } from './formatters';

const formatters = createFormatters('en');

test.each([
  ['formatCompactNumber', 416_400, '416K'],
  ['formatCompactNumber', 999_900, '1M'],
  ['formatByteCount', 0, '0 B'],
  ['formatByteCount', 8_808_038, '8.4 MB'],
  ['formatCost', 0.00512, '$0.0051'],
  ['formatCost', 1.419, '$1.42'],
  ['formatDuration', 3420, '3.4 s'],
  ['formatDuration', 125_000, '2 min 5 s'],
] as const)('%s(%d) is %j', (name, value, expected) => {
  expect(formatters[name](value)).toBe(expected);
});

test.each([
  ['2027-01-07T23:59', 'Yesterday'],
  ['2027-01-05T12:00', 'Tue'],
  ['2027-01-01T12:00', 'Jan 1'],
  ['2026-12-12T12:00', 'Dec 12, 2026'],
])('on 8 January 2027, %s reads %j', (time, expected) => {
  expect(formatters.formatRecentTime(Date.parse(time), Date.parse('2027-01-08T00:01'))).toBe(
    expected
  );
});
