import type { IsoDate } from './types';

// The arithmetic runs in UTC, where every day has the same length.
const MILLISECONDS_PER_DAY = 86_400_000;
const ISO_DATE_PATTERN = /^\d{4}-(?:0[1-9]|1[0-2])-(?:0[1-9]|[12]\d|3[01])$/;

export interface DateParts {
  year: number;
  /** 1 for January to 12 for December. */
  month: number;
  day: number;
}

export function getDateParts(date: IsoDate): DateParts {
  return {
    year: Number(date.slice(0, 4)),
    month: Number(date.slice(5, 7)),
    day: Number(date.slice(8, 10)),
  };
}

export function padNumber(value: number, length = 2): string {
  return String(value).padStart(length, '0');
}

/** Does not validate: pass the result to `isValidIsoDate` if the parts are input. */
export function createIsoDate({ year, month, day }: DateParts): IsoDate {
  return `${padNumber(year, 4)}-${padNumber(month)}-${padNumber(day)}`;
}

/** The date in the device's time zone at `time`, in epoch milliseconds. */
export function toIsoDate(time: number): IsoDate {
  const date = new Date(time);
  return createIsoDate({
    year: date.getFullYear(),
    month: date.getMonth() + 1,
    day: date.getDate(),
  });
}

/** The first instant of `date` in the device's time zone, in epoch milliseconds. */
export function getStartOfDayTime(date: IsoDate): number {
  const { year, month, day } = getDateParts(date);
  return new Date(year, month - 1, day).getTime();
}

export function getDaysInMonth(year: number, month: number): number {
  return new Date(Date.UTC(year, month, 0)).getUTCDate();
}

export function isValidIsoDate(text: string): boolean {
  if (!ISO_DATE_PATTERN.test(text)) return false;
  const { year, month, day } = getDateParts(text);
  return day <= 28 || day <= getDaysInMonth(year, month);
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  const result = new Date(Date.parse(date) + dayCount * MILLISECONDS_PER_DAY);
  return createIsoDate({
    year: result.getUTCFullYear(),
    month: result.getUTCMonth() + 1,
    day: result.getUTCDate(),
  });
}

/** Clamps to the end of the month: 31 January plus one month is 28 February. */
export function addMonths(date: IsoDate, monthCount: number): IsoDate {
  const parts = getDateParts(date);
  const monthOffset = parts.month - 1 + monthCount;
  const yearOffset = Math.floor(monthOffset / 12);
  const year = parts.year + yearOffset;
  const month = monthOffset - yearOffset * 12 + 1;
  const day = Math.min(parts.day, getDaysInMonth(year, month));
  return createIsoDate({ year, month, day });
}

/** `date` minus `baseDate` in days: positive when `date` is the later one. */
export function getDayDifference(date: IsoDate, baseDate: IsoDate): number {
  return (Date.parse(date) - Date.parse(baseDate)) / MILLISECONDS_PER_DAY;
}

/** 0 for Monday to 6 for Sunday. */
export function getWeekdayIndex(date: IsoDate): number {
  return (new Date(date).getUTCDay() + 6) % 7;
}

/** The Monday on or before `date`. */
export function getStartOfWeek(date: IsoDate): IsoDate {
  return addDays(date, -getWeekdayIndex(date));
}
