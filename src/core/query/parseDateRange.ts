import { casual } from 'chrono-node/en';
import {
  addDays,
  addMonths,
  createIsoDate,
  getDateParts,
  getStartOfDayTime,
  getStartOfWeek,
  isValidIsoDate,
  toIsoDate,
} from '../dates/isoDate';
import type { IsoDate } from '../dates/types';
import type { DateRange } from '../views/filters';
import {
  MONTH_COUNTS,
  parseSingleDate,
  PERIOD_OFFSETS,
} from './parseSingleDate';
import { MAXIMUM_DATE_TEXT_LENGTH } from './queryLimits';

const NOON_OFFSET = 12 * 60 * 60 * 1000;

const RELATIVE_PERIOD_PATTERN =
  /^(?:the )?(last|this|next) (week|month|quarter|year)$/;
const NUMBERED_PERIOD_PATTERN = /^(\d{4})(?:-(\d\d)|-Q([1-4])|-W(\d\d))?$/i;
/** Words that can stand around a date without changing its meaning. */
const FILLER_PATTERN = /\b(?:date|is|on|in|the|between|and|from)\b|[\s,."']/gi;

function createWeekRange(date: IsoDate): DateRange {
  const start = getStartOfWeek(date);
  return { start, end: addDays(start, 6) };
}

/** `monthOffset` counts from January of `year`, and can lie outside that year. */
function createMonthRange(
  year: number,
  monthOffset: number,
  monthCount: number,
): DateRange {
  const start = addMonths(
    createIsoDate({ year, month: 1, day: 1 }),
    monthOffset,
  );
  return { start, end: addDays(addMonths(start, monthCount), -1) };
}

function parseRelativePeriod(text: string, today: IsoDate): DateRange | null {
  const [, direction, unit] = RELATIVE_PERIOD_PATTERN.exec(text) ?? [];
  if (!direction || !unit) return null;
  const offset = PERIOD_OFFSETS[direction] ?? 0;
  const monthCount = MONTH_COUNTS[unit];
  if (!monthCount) return createWeekRange(addDays(today, 7 * offset));
  const { year, month } = getDateParts(today);
  const periodIndex = Math.floor((month - 1) / monthCount) + offset;
  return createMonthRange(year, periodIndex * monthCount, monthCount);
}

function parseNumberedPeriod(text: string): DateRange | null {
  const [, yearText, month, quarter, week] =
    NUMBERED_PERIOD_PATTERN.exec(text) ?? [];
  if (!yearText) return null;
  const year = Number(yearText);
  if (week) {
    // ISO week 1 contains 4 January, and a week belongs to the year of its Thursday.
    const range = createWeekRange(
      addDays(`${yearText}-01-04`, 7 * (Number(week) - 1)),
    );
    return addDays(range.start, 3).startsWith(yearText) ? range : null;
  }
  if (quarter) return createMonthRange(year, (Number(quarter) - 1) * 3, 3);
  if (!month) return createMonthRange(year, 0, 12);
  return isValidIsoDate(`${text}-01`)
    ? createMonthRange(year, Number(month) - 1, 1)
    : null;
}

/** Unlike the Tasks plugin, refuses unread words: "befor friday" is not "friday". */
function parseNaturalRange(text: string, today: IsoDate): DateRange | null {
  const results = casual.parse(
    text,
    new Date(getStartOfDayTime(today) + NOON_OFFSET),
  );
  const unreadText = results
    .reduce((rest, result) => rest.replace(result.text, ' '), text)
    .replace(FILLER_PATTERN, '');
  const dates = results
    .flatMap(({ start, end }) => (end ? [start, end] : [start]))
    .map(components => toIsoDate(components.date().getTime()))
    .sort();
  const [start, end = start] = dates;
  const isValid = unreadText === '' && dates.length <= 2;
  return isValid && start && end ? { start, end } : null;
}

/** Reads a date, two dates or a calendar period. Returns `null` for other text. */
export function parseDateRange(
  input: string,
  today: IsoDate,
): DateRange | null {
  if (input.length > MAXIMUM_DATE_TEXT_LENGTH) return null;
  const text = input.trim().replace(/\s+/g, ' ');
  const date = parseSingleDate(text, today);
  const range = date
    ? { start: date, end: date }
    : (parseRelativePeriod(text, today) ??
      parseNumberedPeriod(text) ??
      parseNaturalRange(text, today));
  return range && isValidIsoDate(range.start) && isValidIsoDate(range.end)
    ? range
    : null;
}
