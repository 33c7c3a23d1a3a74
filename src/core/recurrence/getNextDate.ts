import {
  addDays,
  addMonths,
  createIsoDate,
  getDateParts,
  getDaysInMonth,
  getStartOfWeek,
  getWeekdayIndex,
  isValidIsoDate,
} from '../dates/isoDate';
import type { IsoDate } from '../dates/types';
import type { MonthDay, RecurrenceRule } from './types';

/** The rarest date, a fifth weekday of February, recurs within 40 years. */
const MAXIMUM_PERIOD_COUNT = 48;

function getNextWeeklyDate(
  { interval, weekdayIndexes }: RecurrenceRule,
  referenceDate: IsoDate,
): IsoDate {
  const referenceIndex = getWeekdayIndex(referenceDate);
  const dayOffset =
    weekdayIndexes.find(index => index > referenceIndex) ??
    interval * 7 + (weekdayIndexes[0] ?? referenceIndex);
  return addDays(getStartOfWeek(referenceDate), dayOffset);
}

/** Undefined if the month lacks the day. */
function findDateInMonth(
  year: number,
  month: number,
  { ordinal, weekdayIndex }: MonthDay,
): IsoDate | undefined {
  const firstWeekdayIndex = getWeekdayIndex(
    createIsoDate({ year, month, day: 1 }),
  );
  const day = Array.from(
    { length: getDaysInMonth(year, month) },
    (_, index) => index + 1,
  )
    .filter(
      candidate =>
        weekdayIndex === null ||
        (firstWeekdayIndex + candidate - 1) % 7 === weekdayIndex,
    )
    .at(ordinal > 0 ? ordinal - 1 : ordinal);
  return day === undefined ? undefined : createIsoDate({ year, month, day });
}

function getNextMonthDayDate(
  rule: RecurrenceRule,
  referenceDate: IsoDate,
  monthsPerPeriod: number,
): IsoDate | null {
  const monthDays =
    rule.monthDays.length > 0
      ? rule.monthDays
      : [{ ordinal: getDateParts(referenceDate).day, weekdayIndex: null }];
  for (
    let periodIndex = 0;
    periodIndex <= MAXIMUM_PERIOD_COUNT;
    periodIndex++
  ) {
    const periodDate = addMonths(referenceDate, periodIndex * monthsPerPeriod);
    if (!isValidIsoDate(periodDate)) break;
    const period = getDateParts(periodDate);
    const [nextDate] = (rule.months.length > 0 ? rule.months : [period.month])
      .flatMap(month =>
        monthDays.flatMap(
          monthDay => findDateInMonth(period.year, month, monthDay) ?? [],
        ),
      )
      .filter(date => date > referenceDate)
      .sort();
    if (nextDate) return nextDate;
  }
  return null;
}

function calculateNextDate(
  rule: RecurrenceRule,
  referenceDate: IsoDate,
): IsoDate | null {
  if (rule.unit === 'day') return addDays(referenceDate, rule.interval);
  if (rule.unit === 'week') return getNextWeeklyDate(rule, referenceDate);
  const monthsPerPeriod = rule.interval * (rule.unit === 'year' ? 12 : 1);
  return rule.months.length + rule.monthDays.length === 0
    ? addMonths(referenceDate, monthsPerPeriod)
    : getNextMonthDayDate(rule, referenceDate, monthsPerPeriod);
}

/**
 * The first date of `rule` after `referenceDate`, or null if it has none, as
 * with "every February on the 30th". Intervals count from the week, month or
 * year that contains `referenceDate`.
 */
export function getNextDate(
  rule: RecurrenceRule,
  referenceDate: IsoDate,
): IsoDate | null {
  const nextDate = calculateNextDate(rule, referenceDate);
  return nextDate !== null && isValidIsoDate(nextDate) ? nextDate : null;
}
