import { toIsoDate } from '../dates/isoDate';
import { MONTH_NAMES } from '../dates/calendarNames';
import type { IsoDate } from '../dates/types';
import { FORMATTERS, type Formatter, LOCALIZED_PATTERNS } from './momentTokens';

const TOKEN_ALTERNATIVES = Object.keys({ ...FORMATTERS, ...LOCALIZED_PATTERNS })
  .sort((first, second) => second.length - first.length)
  .join('|');
const PART_PATTERN = new RegExp(
  `\\[([^[]*)\\]|\\\\(${TOKEN_ALTERNATIVES}|.)|(${TOKEN_ALTERNATIVES})|[^]`,
  'g',
);

type PatternPart = { token: string; format: Formatter } | { literal: string };

function splitPattern(pattern: string): PatternPart[] {
  return [...pattern.matchAll(PART_PATTERN)].flatMap(
    ([character, bracketed, escaped, token]): PatternPart[] => {
      if (!token) return [{ literal: bracketed ?? escaped ?? character }];
      const format = FORMATTERS[token];
      return format
        ? [{ token, format }]
        : splitPattern(LOCALIZED_PATTERNS[token] ?? '');
    },
  );
}

/** Formats as Moment does in English, which is how Obsidian names daily notes. */
export function formatMomentPattern(pattern: string, date: Date): string {
  return splitPattern(pattern)
    .map(part => ('token' in part ? part.format(date) : part.literal))
    .join('');
}

/** Regular expressions for the tokens that determine a date. */
const DATE_TOKEN_SOURCES: Record<string, string> = {
  YYYY: '\\d{4}',
  YY: '\\d\\d',
  Y: '\\d{4}',
  MMMM: '[a-z]{3,9}',
  MMM: '[a-z]{3}',
  MM: '\\d\\d',
  Mo: '\\d\\d?[a-z]{2}',
  M: '\\d\\d?',
  DD: '\\d\\d',
  Do: '\\d\\d?[a-z]{2}',
  D: '\\d\\d?',
};

function parseMonthIndex(text: string): number {
  return /^\d/.test(text)
    ? parseInt(text, 10) - 1
    : MONTH_NAMES.findIndex(name => name.toLowerCase().startsWith(text));
}

function parseYear(text: string): number {
  const year = Number(text);
  if (text.length > 2) return year;
  // Moment's pivot for two-digit years.
  return year + (year > 68 ? 1900 : 2000);
}

/**
 * The date that `pattern` formats as `text`, in any letter case. `null` if
 * there is none, or if `pattern` lacks a year, a month or a day.
 */
export function parseMomentPattern(
  pattern: string,
  text: string,
): IsoDate | null {
  const lowerText = text.toLowerCase();
  const units: string[] = [];
  const sources = splitPattern(pattern).map(part => {
    if ('literal' in part) return `[^]{${part.literal.length}}`;
    if (!(part.token in DATE_TOKEN_SOURCES)) return '\\w{1,9}?';
    units.push(part.token.charAt(0));
    return `(${DATE_TOKEN_SOURCES[part.token]})`;
  });
  const values = new RegExp(`^${sources.join('')}$`).exec(lowerText)?.slice(1);
  const [year, month, day] = ['Y', 'M', 'D'].map(
    unit => values?.[units.indexOf(unit)],
  );
  if (!year || !month || !day) return null;

  const date = new Date(
    parseYear(year),
    parseMonthIndex(month),
    parseInt(day, 10),
  );
  // The round trip checks literals, names and impossible dates at once.
  return formatMomentPattern(pattern, date).toLowerCase() === lowerText
    ? toIsoDate(date.getTime())
    : null;
}
