import { getDayOfYear } from 'date-fns/getDayOfYear';
import { getISODay } from 'date-fns/getISODay';
import { getISOWeek } from 'date-fns/getISOWeek';
import { getISOWeekYear } from 'date-fns/getISOWeekYear';
import { getQuarter } from 'date-fns/getQuarter';
import { getWeek } from 'date-fns/getWeek';
import { getWeekYear } from 'date-fns/getWeekYear';
import {
  formatOrdinal,
  MONTH_NAMES,
  WEEKDAY_NAMES,
} from '../dates/calendarNames';
import { padNumber } from '../dates/isoDate';

export type Formatter = (date: Date) => string | number;

function getMonthName(date: Date): string {
  return MONTH_NAMES[date.getMonth()] ?? '';
}

function getWeekdayName(date: Date): string {
  return WEEKDAY_NAMES[getISODay(date) - 1] ?? '';
}

/** The plain, ordinal and zero-padded tokens of one unit, such as `w`, `wo`, `ww`. */
function createNumberFormatters(
  letter: string,
  getValue: (date: Date) => number,
): Record<string, Formatter> {
  return {
    [letter]: getValue,
    [`${letter}o`]: date => formatOrdinal(getValue(date)),
    [letter + letter]: date => padNumber(getValue(date)),
  };
}

function createYearFormatters(
  letter: string,
  getYear: (date: Date) => number,
): Record<string, Formatter> {
  return {
    [letter.repeat(2)]: date => padNumber(getYear(date) % 100),
    [letter.repeat(4)]: date => padNumber(getYear(date), 4),
  };
}

// date-fns's own `format` reads `YYYY`, `DD` and `dd` differently from Moment,
// and rejects the letters that Moment copies.
export const FORMATTERS: Record<string, Formatter> = {
  ...createYearFormatters('Y', date => date.getFullYear()),
  ...createYearFormatters('g', getWeekYear),
  ...createYearFormatters('G', getISOWeekYear),
  ...createNumberFormatters('M', date => date.getMonth() + 1),
  ...createNumberFormatters('D', date => date.getDate()),
  ...createNumberFormatters('w', getWeek),
  ...createNumberFormatters('W', getISOWeek),
  Y: date => date.getFullYear(),
  // The year of the era, which is never shortened.
  y: date => date.getFullYear(),
  yy: date => date.getFullYear(),
  yyyy: date => date.getFullYear(),
  N: () => 'AD',
  Q: getQuarter,
  Qo: date => formatOrdinal(getQuarter(date)),
  MMM: date => getMonthName(date).slice(0, 3),
  MMMM: getMonthName,
  DDD: getDayOfYear,
  DDDo: date => formatOrdinal(getDayOfYear(date)),
  DDDD: date => padNumber(getDayOfYear(date), 3),
  d: date => date.getDay(),
  do: date => formatOrdinal(date.getDay()),
  dd: date => getWeekdayName(date).slice(0, 2),
  ddd: date => getWeekdayName(date).slice(0, 3),
  dddd: getWeekdayName,
  e: date => date.getDay(),
  E: getISODay,
  H: date => date.getHours(),
  HH: date => padNumber(date.getHours()),
  h: date => date.getHours() % 12 || 12,
  hh: date => padNumber(date.getHours() % 12 || 12),
  k: date => date.getHours() || 24,
  kk: date => padNumber(date.getHours() || 24),
  m: date => date.getMinutes(),
  mm: date => padNumber(date.getMinutes()),
  s: date => date.getSeconds(),
  ss: date => padNumber(date.getSeconds()),
  SSS: date => padNumber(date.getMilliseconds(), 3),
  a: date => (date.getHours() < 12 ? 'am' : 'pm'),
  A: date => (date.getHours() < 12 ? 'AM' : 'PM'),
  Z: date => formatUtcOffset(date, ':'),
  ZZ: date => formatUtcOffset(date, ''),
  X: date => Math.floor(date.getTime() / 1000),
  x: date => date.getTime(),
};

function formatUtcOffset(date: Date, separator: string): string {
  const offset = -date.getTimezoneOffset();
  const hours = padNumber(Math.floor(Math.abs(offset) / 60));
  const minutes = padNumber(Math.abs(offset) % 60);
  return `${offset < 0 ? '-' : '+'}${hours}${separator}${minutes}`;
}

/** Moment's localized tokens in its default locale. */
export const LOCALIZED_PATTERNS: Record<string, string> = {
  LT: 'h:mm A',
  LTS: 'h:mm:ss A',
  L: 'MM/DD/YYYY',
  l: 'M/D/YYYY',
  LL: 'MMMM D, YYYY',
  ll: 'MMM D, YYYY',
  LLL: 'MMMM D, YYYY h:mm A',
  lll: 'MMM D, YYYY h:mm A',
  LLLL: 'dddd, MMMM D, YYYY h:mm A',
  llll: 'ddd, MMM D, YYYY h:mm A',
};
