import { getMonthGrid } from '../../../src/components/calendar/monthGrid';

test('the first day is in the column of its weekday, Monday first', () => {
  expect(getMonthGrid('2027-01-01')[0]!.indexOf('2027-01-01')).toBe(4);
});

test.each([
  ['2028-02-01', 29],
  ['2027-08-01', 31],
])('the month from %s has %d days', (monthStart, expectedDayCount) => {
  expect(getMonthGrid(monthStart).flat().filter(Boolean)).toHaveLength(
    expectedDayCount,
  );
});
