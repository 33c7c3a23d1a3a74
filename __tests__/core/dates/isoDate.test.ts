import fc from 'fast-check';
import { formatOrdinal } from '../../../src/core/dates/calendarNames';
import {
  addDays,
  addMonths,
  getDayDifference,
  getStartOfDayTime,
  isValidIsoDate,
  toIsoDate,
} from '../../../src/core/dates/isoDate';
import { getRescheduleDate } from '../../../src/core/dates/rescheduleDate';

test('toIsoDate uses the local calendar, not UTC', () => {
  expect(toIsoDate(Date.parse('2027-03-11T03:00:00Z'))).toBe('2027-03-10');
});

test('the day on which daylight saving starts has 23 hours', () => {
  expect(
    getStartOfDayTime('2027-03-15') - getStartOfDayTime('2027-03-14'),
  ).toBe(23 * 3_600_000);
});

test('getDayDifference is the inverse of addDays', () => {
  fc.assert(
    fc.property(fc.integer({ min: -40_000, max: 40_000 }), dayCount => {
      expect(
        getDayDifference(addDays('2027-03-10', dayCount), '2027-03-10'),
      ).toBe(dayCount);
    }),
  );
});

test.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2027-11-15', 2, '2028-01-15'],
  ['2027-03-31', -4, '2026-11-30'],
])('addMonths(%s, %i) is %s', (date, monthCount, expected) => {
  expect(addMonths(date, monthCount)).toBe(expected);
});

test.each([
  ['2028-02-29', true],
  ['2027-12-31', true],
  ['2100-02-29', false],
  ['2027-04-31', false],
  ['2027-00-10', false],
  ['2027-3-1', false],
  ['', false],
])('isValidIsoDate("%s") is %s', (text, expected) => {
  expect(isValidIsoDate(text)).toBe(expected);
});

test.each(['2027-03-08', '2027-03-10', '2027-03-14'])(
  'next week from %s is the following Monday',
  today => {
    expect(getRescheduleDate('next_week', today)).toBe('2027-03-15');
  },
);

test('formatOrdinal treats the teens as exceptions', () => {
  expect([1, 2, 3, 4, 11, 13, 22, 31].map(formatOrdinal).join(' ')).toBe(
    '1st 2nd 3rd 4th 11th 13th 22nd 31st',
  );
});
