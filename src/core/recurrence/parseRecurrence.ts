import {
  findNameIndex,
  MONTH_NAMES,
  WEEKDAY_NAMES,
} from '../dates/calendarNames';
import type { MonthDay, RecurrenceRule } from './types';

const WEEKDAY = String.raw`(?:mo(?:n(?:days?)?)?|tu(?:e(?:s(?:days?)?)?)?|we(?:d(?:nesdays?)?)?|th(?:u(?:r(?:s(?:days?)?)?)?)?|fr(?:i(?:days?)?)?|sa(?:t(?:urdays?)?)?|su(?:n(?:days?)?)?)\b`;
const WEEKDAY_OR_WEEKDAYS = String.raw`(?:weekdays\b|${WEEKDAY})`;
const MONTH = String.raw`(?:${MONTH_NAMES.map(name => `${name}|${name.slice(0, 3)}`).join('|')}|sept)\b`;
const ORDINAL_WORDS = ['first', 'second', 'third', 'fourth', 'fifth'];
const ORDINAL = String.raw`(?:(?:3[01]|[12]\d|0?[1-9])(?:st|nd|rd|th)|${ORDINAL_WORDS.join('|')})\b`;
const MONTH_DAY = String.raw`(?:the\s+)?(?:${ORDINAL}(?:\s+last\b)?|last\b)(?:\s+(?:day\b|${WEEKDAY}))?`;
const SEPARATOR = String.raw`(?:\s*,\s*(?:and\s+)?|\s+and\s+)`;
const INTERVAL = String.raw`(?:([1-9]\d{0,3})\s+)?`;

function createListPattern(item: string): string {
  return `(${item}(?:${SEPARATOR}${item})*)`;
}

// In "every 15 January" the number is not an interval.
const RULE_PATTERN = new RegExp(
  String.raw`^every\s+(?!\d+\s+${MONTH})${INTERVAL}(?:` +
    [
      String.raw`(day|year|weekday)s?\b`,
      String.raw`weeks?\b(?:\s+on\s+${createListPattern(WEEKDAY_OR_WEEKDAYS)})?`,
      createListPattern(WEEKDAY),
      String.raw`(?:(month)s?\b|${createListPattern(MONTH)})(?:\s+on\s+${createListPattern(MONTH_DAY)})?`,
    ].join('|') +
    String.raw`)(\s+when\s+done\b)?`,
  'i',
);

/** Text after a rule that would change its meaning, so that it cannot be ignored. */
const RULE_CONTINUATION_PATTERN = new RegExp(
  String.raw`^[\s,-]*(?:(?:and|or|in|of|the|for)\s+){0,2}(?:\d|${ORDINAL}|${MONTH}|(?=\w{3})${WEEKDAY}|(?:on|until|till|through|to\s+${WEEKDAY}|except|but|starting|from|every|last|weekends?|weekdays?)\b)|\bwhen\s+done\b`,
  'i',
);
const WORKING_WEEKDAY_INDEXES = [0, 1, 2, 3, 4];

/** The rule that `text` starts with, as written, or null. Other text may follow it. */
export function findRecurrenceText(text: string): string | null {
  const ruleText = RULE_PATTERN.exec(text)?.[0];
  if (ruleText === undefined) return null;
  if (ruleText === text) return text;
  return RULE_CONTINUATION_PATTERN.test(text.slice(ruleText.length))
    ? null
    : ruleText;
}

function splitList(list: string | undefined): string[] {
  return (
    list
      ?.split(/,|\band\b/)
      .map(item => item.trim())
      .filter(Boolean) ?? []
  );
}

function parseNameList(
  names: readonly string[],
  list: string | undefined,
): number[] {
  const indexes = splitList(list).flatMap(word =>
    word === 'weekdays' ? WORKING_WEEKDAY_INDEXES : findNameIndex(names, word),
  );
  return [...new Set(indexes)];
}

function parseMonthDay(text: string): MonthDay {
  const words = text.split(/\s+/).filter(word => word !== 'the');
  const [firstWord = ''] = words;
  const count =
    firstWord === 'last'
      ? 1
      : parseInt(firstWord, 10) || ORDINAL_WORDS.indexOf(firstWord) + 1;
  const weekdayIndex = findNameIndex(WEEKDAY_NAMES, words.at(-1) ?? '');
  return {
    ordinal: words.includes('last') ? -count : count,
    weekdayIndex: weekdayIndex === -1 ? null : weekdayIndex,
  };
}

/** Null unless all of `text` is a rule. */
export function parseRecurrence(text: string): RecurrenceRule | null {
  const ruleText = text.trim().toLowerCase();
  const match = RULE_PATTERN.exec(ruleText);
  if (match?.[0] !== ruleText) return null;
  const [
    ,
    interval,
    unitWord,
    weekdaysOfWeek,
    weekdays,
    monthWord,
    months,
    monthDays,
    whenDone,
  ] = match;
  let unit: RecurrenceRule['unit'] = 'week';
  if (unitWord === 'day') unit = 'day';
  else if (monthWord) unit = 'month';
  else if (unitWord === 'year' || months) unit = 'year';
  return {
    unit,
    interval: Number(interval ?? 1),
    weekdayIndexes:
      unitWord === 'weekday'
        ? WORKING_WEEKDAY_INDEXES
        : parseNameList(WEEKDAY_NAMES, weekdaysOfWeek ?? weekdays).sort(
            (left, right) => left - right,
          ),
    months: parseNameList(MONTH_NAMES, months).map(index => index + 1),
    monthDays: splitList(monthDays).map(parseMonthDay),
    isBasedOnCompletion: whenDone !== undefined,
  };
}
