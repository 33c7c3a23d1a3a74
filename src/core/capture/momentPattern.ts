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

/** For a token's name, the text that it formats. The first matching row counts. */
const TOKEN_TEXT_PATTERNS: [RegExp, RegExp][] = [
  [/^(Y|YYYY|y+|gggg|GGGG)$/, /^\d{4}/],
  [/^MMMM$/, new RegExp(`^(${MONTH_NAMES.join('|')})`, 'i')],
  [/^dddd$/, /^[a-z]{3,6}day/],
  [/^(MMM|ddd)$/, /^[a-z]{3}/],
  [/^(dd|a|A|N)$/, /^[a-z]{2}/],
  [/o$/, /^\d+[a-z]{2}/],
  [/^DDD/, /^\d{1,3}/],
  [/^[deEQ]$/, /^\d/],
];
const DEFAULT_TEXT_PATTERN = /^\d\d?/;
const DATE_TOKEN_PATTERN = /^(Y+|y+|M+o?|DD?|Do)$/;

/** The text of the year, month and day tokens, keyed by `Y`, `M` and `D`. */
function readDateTexts(pattern: string, text: string): Record<string, string> {
  const textsByUnit: Record<string, string> = {};
  let index = 0;
  for (const part of splitPattern(pattern)) {
    if ('literal' in part) {
      index += part.literal.length;
      continue;
    }
    const { token } = part;
    const textPattern =
      TOKEN_TEXT_PATTERNS.find(([name]) => name.test(token))?.[1] ??
      DEFAULT_TEXT_PATTERN;
    const tokenText = textPattern.exec(text.slice(index))?.[0];
    if (tokenText === undefined) return {};
    if (DATE_TOKEN_PATTERN.test(token))
      textsByUnit[token.charAt(0).toUpperCase()] = tokenText;
    index += tokenText.length;
  }
  return textsByUnit;
}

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
  const { Y: year, M: month, D: day } = readDateTexts(pattern, lowerText);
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
