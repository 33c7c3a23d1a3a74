import {
  getDateParts,
  getDayDifference,
  getWeekdayIndex,
} from '../core/dates/isoDate';
import type { IsoDate } from '../core/dates/types';
import { t } from './index';

type NameLength = 'long' | 'short';

/** Within this many days, a weekday alone names one date. */
const WEEKDAY_LABEL_DAY_COUNT = 6;

function getNameList(
  key: 'months' | 'shortMonths' | 'weekdays' | 'shortWeekdays',
): readonly string[] {
  return t(`dates.${key}`, { returnObjects: true });
}

/** Monday first. */
export function getWeekdayNames(length: NameLength): readonly string[] {
  return getNameList(length === 'long' ? 'weekdays' : 'shortWeekdays');
}

function getMonthName(month: number, length: NameLength): string {
  return (
    getNameList(length === 'long' ? 'months' : 'shortMonths')[month - 1] ?? ''
  );
}

function formatWeekday(date: IsoDate, length: NameLength): string {
  return getWeekdayNames(length)[getWeekdayIndex(date)] ?? '';
}

function formatCalendarDate(
  date: IsoDate,
  today: IsoDate,
  length: NameLength,
): string {
  const { year, month, day } = getDateParts(date);
  const values = { year, month: getMonthName(month, length), day };
  return year === getDateParts(today).year
    ? t('dates.dayAndMonth', values)
    : t('dates.dayMonthAndYear', values);
}

/** "12 Jan". Like the other labels, it adds a year that is not that of `today`. */
export function formatDayAndMonth(
  date: IsoDate,
  today: IsoDate = date,
): string {
  return formatCalendarDate(date, today, 'short');
}

/** "Fri 15 Jan". */
export function formatShortDate(date: IsoDate, today: IsoDate = date): string {
  return t('dates.shortDate', {
    weekday: formatWeekday(date, 'short'),
    date: formatDayAndMonth(date, today),
  });
}

/** "Tuesday, 12 January". */
export function formatLongDate(date: IsoDate, today: IsoDate = date): string {
  return t('dates.longDate', {
    weekday: formatWeekday(date, 'long'),
    date: formatCalendarDate(date, today, 'long'),
  });
}

/** "January 2027". */
export function formatMonthAndYear(date: IsoDate): string {
  const { year, month } = getDateParts(date);
  return t('dates.monthAndYear', { month: getMonthName(month, 'long'), year });
}

/** "Yesterday", "Fri" or "24 Jan"; with the length `long`, "Friday" or "24 January". */
export function formatRelativeDate(
  date: IsoDate,
  today: IsoDate,
  length: NameLength = 'short',
): string {
  const dayDifference = getDayDifference(date, today);
  if (dayDifference === -1) return t('dates.yesterday');
  if (dayDifference === 0) return t('dates.today');
  if (dayDifference === 1) return t('dates.tomorrow');
  return dayDifference > 0 && dayDifference <= WEEKDAY_LABEL_DAY_COUNT
    ? formatWeekday(date, length)
    : formatCalendarDate(date, today, length);
}
