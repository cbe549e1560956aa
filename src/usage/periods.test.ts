import { getPeriodStart, splitPeriod } from './periods';

const now = Date.parse('2027-01-08T15:30');

test.each([
  ['today', '2027-01-08T00:00'],
  ['week', '2027-01-02T00:00'],
  ['month', '2026-12-10T00:00'],
  ['year', '2026-02-01T00:00'],
] as const)('the period %s starts at the local time %s', (period, expected) => {
  expect(getPeriodStart(period, now)).toBe(Date.parse(expected));
});

test('a week has seven days, also at midnight', () => {
  expect(splitPeriod('week', 'day', Date.parse('2027-01-08T00:00'))).toHaveLength(7);
});

test('a year skips no month when today is the 31st', () => {
  const intervals = splitPeriod('year', 'month', Date.parse('2027-01-31T12:00'));

  const months = intervals.map(({ startTime }) => new Date(startTime).getMonth() + 1);
  expect(months).toEqual([2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 1]);
});

test('every day of a year starts at local midnight', () => {
  const intervals = splitPeriod('year', 'day', now);

  const hours = intervals.map(({ startTime }) => new Date(startTime).getHours());
  expect([...new Set(hours)]).toEqual([0]);
});
