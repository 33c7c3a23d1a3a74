import { parseDateRange } from '../../../src/core/query/parseDateRange';
import { TODAY } from '../../../test/FakeClock';

test.each([
  ['Tomorrow', '2027-01-13'],
  ['2028-02-29', '2028-02-29'],
  ['in 3 days', '2027-01-15'],
  ['in a week', '2027-01-19'],
  ['2  weeks ago', '2026-12-29'],
  ['in three weeks', '2027-02-02'],
  ['in 2 months', '2027-03-12'],
  ['saturday', '2027-01-09'],
  ['friday', '2027-01-15'],
  ['this sunday', '2027-01-10'],
  ['last Fri', '2027-01-08'],
  ['next sunday', '2027-01-17'],
  ['next monday', '2027-01-18'],
  ['20th December', '2026-12-20'],
  ['March 3, 2028', '2028-03-03'],
])('%j is %s', (text, date) => {
  expect(parseDateRange(text, TODAY)).toEqual({ start: date, end: date });
});

test('a month from the 31st ends on the last day of the next month', () => {
  expect(parseDateRange('in 1 month', '2027-01-31').start).toBe('2027-02-28');
});

test.each([
  ['this week', '2027-01-11', '2027-01-17'],
  ['last month', '2026-12-01', '2026-12-31'],
  ['next month', '2027-02-01', '2027-02-28'],
  ['last quarter', '2026-10-01', '2026-12-31'],
  ['next year', '2028-01-01', '2028-12-31'],
  ['2028-02', '2028-02-01', '2028-02-29'],
  ['2027-Q3', '2027-07-01', '2027-09-30'],
  ['2026-W53', '2026-12-28', '2027-01-03'],
  ['2025', '2025-01-01', '2025-12-31'],
  ['2027-03-09 2027-03-01', '2027-03-01', '2027-03-09'],
  ['between today and tomorrow', '2027-01-12', '2027-01-13'],
])('%j is %s to %s', (text, start, end) => {
  expect(parseDateRange(text, TODAY)).toEqual({ start, end });
});

test.each([
  '',
  'someday',
  '2027-02-30',
  '2027-13',
  '2027-W53',
  '2027-W00',
  'befor friday',
  'not today',
  'in 99999 years',
  'today '.repeat(50),
])('%j is not a date', text => {
  expect(parseDateRange(text, TODAY)).toBeNull();
});
