import {
  findNameIndex,
  MONTH_NAMES,
  WEEKDAY_NAMES,
} from '../dates/calendarNames';
import {
  addDays,
  addMonths,
  createIsoDate,
  getDateParts,
  getWeekdayIndex,
  isValidIsoDate,
} from '../dates/isoDate';
import { getRescheduleDate } from '../dates/rescheduleDate';
import type { IsoDate } from '../dates/types';

export interface DatePhrase {
  date: IsoDate;
  length: number;
  /** The phrase is also ordinary English, as "sun" and "2 may" are. */
  isAmbiguous: boolean;
}

interface PhraseRule {
  pattern: RegExp;
  getDate(groups: string[], today: IsoDate): IsoDate | null;
}

const NUMBER_WORDS = 'one two three four five six seven eight nine ten'.split(
  ' ',
);
const SHORT_WEEKDAY = 'mon|tues?|weds?|thu(?:rs?)?|fri|sat|sun';
const WEEKDAY = `(${WEEKDAY_NAMES.join('|')}|${SHORT_WEEKDAY})`;
const MONTH = `(${MONTH_NAMES.flatMap(name => [name, name.slice(0, 3)]).join('|')}|sept)`;
const DAY = String.raw`(\d\d?)(?:st|nd|rd|th)?`;
const YEAR = String.raw`(?:,? (20\d\d))?`;
const PREPOSITION = '(?:on |by )?';
const AMBIGUOUS_PATTERN = new RegExp(
  String.raw`^(?:${SHORT_WEEKDAY}|\d+\s+may|may\s+\d+)$`,
  'i',
);
/** The next 29 February is at most this many years away. */
const MAX_YEAR_OFFSET = 8;

/** What may follow a recognized word: "Friday's" and "today-only" stay text. */
export const WORD_END = String.raw`(?=[,.!?:;]*(?:\s|$))`;

/** "15 jan" or "jan 15". */
export const DAY_OF_YEAR = String.raw`(?:${DAY}\s+(?:of\s+)?${MONTH}|${MONTH}\s+${DAY})${WORD_END}`;

/** The first day with the weekday `name` on or after `firstDate`. */
function getWeekdayDate(name: string | undefined, firstDate: IsoDate): IsoDate {
  const offset =
    findNameIndex(WEEKDAY_NAMES, name) - getWeekdayIndex(firstDate);
  return addDays(firstDate, (offset + 7) % 7);
}

/** Without `year`, the first such date on or after `today`. */
function getCalendarDate(
  [dayText, monthName, yearText]: (string | undefined)[],
  today: IsoDate,
): IsoDate | null {
  const day = Number(dayText);
  const month = findNameIndex(MONTH_NAMES, monthName) + 1;
  if (yearText) return createIsoDate({ year: Number(yearText), month, day });
  for (let offset = 0; offset <= MAX_YEAR_OFFSET; offset++) {
    const year = getDateParts(today).year + offset;
    const date = createIsoDate({ year, month, day });
    if (date >= today && isValidIsoDate(date)) return date;
  }
  return null;
}

function getOffsetDate([countText = '', unit]: string[], today: IsoDate) {
  const count = /\d/.test(countText)
    ? Number(countText)
    : Math.max(NUMBER_WORDS.indexOf(countText) + 1, 1);
  if (unit === 'day') return addDays(today, count);
  if (unit === 'week') return addDays(today, count * 7);
  return addMonths(today, unit === 'month' ? count : count * 12);
}

function createRule(
  source: string,
  getDate: PhraseRule['getDate'],
): PhraseRule {
  const spacedSource = source.replaceAll(' ', String.raw`\s+`);
  return { pattern: new RegExp(spacedSource + WORD_END, 'iy'), getDate };
}

const PHRASE_RULES = [
  createRule('today', (_, today) => today),
  createRule('tomorrow', (_, today) => addDays(today, 1)),
  createRule('next week', (_, today) => getRescheduleDate('next_week', today)),
  createRule('next month', (_, today) =>
    addMonths(`${today.slice(0, 8)}01`, 1),
  ),
  createRule(`next ${WEEKDAY}`, ([name], today) =>
    getWeekdayDate(name, getRescheduleDate('next_week', today)),
  ),
  createRule(`this ${WEEKDAY}`, ([name], today) => getWeekdayDate(name, today)),
  createRule(
    String.raw`in (\d{1,3}|a|${NUMBER_WORDS.join('|')}) (day|week|month|year)s?`,
    getOffsetDate,
  ),
  createRule(String.raw`(\d{4}-\d\d-\d\d)`, ([date]) => date ?? null),
  createRule(
    `${PREPOSITION}(?:${WEEKDAY},? )?${DAY} (?:of )?${MONTH}${YEAR}`,
    ([, ...parts], today) => getCalendarDate(parts, today),
  ),
  createRule(
    `${PREPOSITION}(?:${WEEKDAY},? )?${MONTH} ${DAY}${YEAR}`,
    ([, month, day, year], today) => getCalendarDate([day, month, year], today),
  ),
  createRule(PREPOSITION + WEEKDAY, ([name], today) =>
    getWeekdayDate(name, addDays(today, 1)),
  ),
];

/** Reads the date phrase that starts at `startIndex` of `text`, if one does. */
export function readDatePhrase(
  text: string,
  startIndex: number,
  today: IsoDate,
): DatePhrase | null {
  for (const rule of PHRASE_RULES) {
    rule.pattern.lastIndex = startIndex;
    const match = rule.pattern.exec(text);
    if (!match) continue;
    const groups = match.slice(1).map(group => group?.toLowerCase());
    const date = rule.getDate(groups, today);
    if (date === null || !isValidIsoDate(date)) return null;
    const [phrase] = match;
    return {
      date,
      length: phrase.length,
      isAmbiguous: AMBIGUOUS_PATTERN.test(phrase.replace(/^(on|by)\s+/i, '')),
    };
  }
  return null;
}
