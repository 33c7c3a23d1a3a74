import { WEEKDAY_NAMES } from '../dates/calendarNames';
import {
  addDays,
  addMonths,
  getWeekdayIndex,
  isValidIsoDate,
} from '../dates/isoDate';
import type { IsoDate } from '../dates/types';

export const PERIOD_OFFSETS: Record<string, number> = {
  last: -1,
  this: 0,
  next: 1,
};
export const MONTH_COUNTS: Record<string, number> = {
  month: 1,
  quarter: 3,
  year: 12,
};

const NAMED_DAYS = ['yesterday', 'today', 'tomorrow'];
const NUMBER_WORDS =
  'zero one two three four five six seven eight nine ten eleven twelve'.split(
    ' ',
  );

const OFFSET_PATTERN =
  /^(?:(in) )?(\d{1,4}|[a-z]+) (day|week|month|quarter|year)s?( ago)?$/;
const WEEKDAY_PATTERN = /^(?:(last|this|next) )?([a-z]{3,9})$/;

function parseCount(text: string): number | null {
  if (text === 'a') return 1;
  const count = /\d/.test(text) ? Number(text) : NUMBER_WORDS.indexOf(text);
  return count >= 0 ? count : null;
}

function parseOffset(text: string, today: IsoDate): IsoDate | null {
  const [, inWord, countText = '', unit, agoWord] =
    OFFSET_PATTERN.exec(text) ?? [];
  const count = parseCount(countText);
  if (count === null || !unit || (inWord && agoWord)) return null;
  const offset = agoWord ? -count : count;
  const monthCount = MONTH_COUNTS[unit];
  if (monthCount) return addMonths(today, offset * monthCount);
  return addDays(today, unit === 'week' ? offset * 7 : offset);
}

/** A weekday alone is the nearest one. `last`, `this` and `next` count weeks from Sunday. */
function parseWeekday(text: string, today: IsoDate): IsoDate | null {
  const [, direction, name] = WEEKDAY_PATTERN.exec(text) ?? [];
  if (!name) return null;
  const weekdayIndex = WEEKDAY_NAMES.findIndex(weekday =>
    weekday.toLowerCase().startsWith(name),
  );
  if (weekdayIndex < 0) return null;
  const dayOffset =
    ((weekdayIndex + 1) % 7) - ((getWeekdayIndex(today) + 1) % 7);
  const weekOffset = direction
    ? (PERIOD_OFFSETS[direction] ?? 0)
    : -Math.round(dayOffset / 7);
  return addDays(today, dayOffset + 7 * weekOffset);
}

/**
 * Reads the dates that chrono must not: its first call takes 50 ms without a
 * JIT, and its weekdays and month ends differ from the Tasks plugin's.
 */
export function parseSingleDate(input: string, today: IsoDate): IsoDate | null {
  const text = input.toLowerCase();
  if (isValidIsoDate(text)) return text;
  if (NAMED_DAYS.includes(text))
    return addDays(today, NAMED_DAYS.indexOf(text) - 1);
  return parseOffset(text, today) ?? parseWeekday(text, today);
}
