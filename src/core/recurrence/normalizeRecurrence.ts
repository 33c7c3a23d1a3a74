import {
  formatOrdinal,
  MONTH_NAMES,
  WEEKDAY_NAMES,
} from '../dates/calendarNames';
import { parseRecurrence } from './parseRecurrence';
import type { MonthDay, RecurrenceRule } from './types';

function formatList(items: readonly (string | undefined)[]): string {
  return [items.slice(0, -1).join(', '), items.at(-1)]
    .filter(Boolean)
    .join(' and ');
}

function formatMonthDay({ ordinal, weekdayIndex }: MonthDay): string {
  return [
    ordinal !== -1 && formatOrdinal(Math.abs(ordinal)),
    ordinal < 0 && 'last',
    weekdayIndex !== null && WEEKDAY_NAMES[weekdayIndex],
  ]
    .filter(Boolean)
    .join(' ');
}

/** Days from the start ascend, then those from the end. Weekdays keep their order. */
function compareMonthDays(left: MonthDay, right: MonthDay): number {
  if (left.weekdayIndex !== null || right.weekdayIndex !== null) return 0;
  return (
    Math.sign(right.ordinal) - Math.sign(left.ordinal) ||
    Math.abs(left.ordinal) - Math.abs(right.ordinal)
  );
}

function formatPeriod({ unit, interval, months }: RecurrenceRule): string {
  const monthList = formatList(months.map(month => MONTH_NAMES[month - 1]));
  if (interval === 1) return monthList || unit;
  return `${interval} ${unit}s`;
}

function formatSchedule(rule: RecurrenceRule): string {
  const { interval, weekdayIndexes, monthDays } = rule;
  const period = formatPeriod(rule);
  if (monthDays.length > 0) {
    return `${period} on the ${formatList([...monthDays].sort(compareMonthDays).map(formatMonthDay))}`;
  }
  if (weekdayIndexes.length === 0) return period;
  if (weekdayIndexes.length === 7 && interval === 1) return 'day';
  if (weekdayIndexes.join() === '0,1,2,3,4') {
    return interval === 1 ? 'weekday' : `${period} on weekdays`;
  }
  return `${period} on ${weekdayIndexes.map(index => WEEKDAY_NAMES[index]).join(', ')}`;
}

/** The Tasks plugin's wording of a rule: "every monday" is "every week on Monday". */
export function normalizeRecurrence(text: string): string {
  const rule = parseRecurrence(text);
  if (!rule) return text;
  return `every ${formatSchedule(rule)}${rule.isBasedOnCompletion ? ' when done' : ''}`;
}
