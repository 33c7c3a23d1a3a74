import {
  formatDayAndMonth,
  formatLongDate,
  formatMonthAndYear,
  formatRelativeDate,
  formatShortDate,
} from '../../src/i18n/dateLabels';

test.each([
  ['2027-03-08', '8 Mar'],
  ['2027-03-09', 'Yesterday'],
  ['2027-03-10', 'Today'],
  ['2027-03-11', 'Tomorrow'],
  ['2027-03-16', 'Tue'],
  ['2027-03-17', '17 Mar'],
  ['2026-12-31', '31 Dec 2026'],
])('on Wednesday 10 March, %s is "%s"', (date, expected) => {
  expect(formatRelativeDate(date, '2027-03-10')).toBe(expected);
});

test.each([
  ['14 Mar', formatDayAndMonth],
  ['Sun 14 Mar', formatShortDate],
  ['Sunday, 14 March', formatLongDate],
  ['March 2027', formatMonthAndYear],
])('formats "%s"', (expected, formatDate) => {
  expect(formatDate('2027-03-14')).toBe(expected);
});
