import { isValidIsoDate } from '../dates/isoDate';
import type { InlineSpan } from '../markdown/inlineSpans';
import { findRecurrenceText } from '../recurrence/parseRecurrence';
import {
  FIELD_EMOJI,
  FIELD_SYNTAX,
  type FieldName,
  isDateField,
  PRIORITY_EMOJI,
} from './fieldSyntax';
import type { DateField, TaskFormat } from './types';

export interface TaskField {
  name: FieldName;
  format: TaskFormat;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  /** As written, except that a priority emoji gives the priority's name. */
  value: string;
  /** The value is an impossible date, such as 30 February, or is not a rule. */
  isInvalid: boolean;
}

interface FieldReader {
  name: FieldName;
  /** Sticky; captures the value. Null for a date or a priority emoji. */
  valuePattern: RegExp | null;
  /** The value of a marker that takes none. */
  fixedValue?: string;
}

// In "⛔ Do not enter" and "🏁 delete old files" the emoji is decoration.
const NOT_PROSE = String.raw`(?![a-z]+\s+[a-z])`;
const VALUE_PATTERNS: Record<Exclude<FieldName, DateField>, string> = {
  id: String.raw`${NOT_PROSE}([\w-]+)`,
  dependsOn: String.raw`${NOT_PROSE}([\w-]+(?:\s*,\s*[\w-]+)*)`,
  priority: `(${Object.keys(PRIORITY_EMOJI).join('|')})`,
  recurrence: String.raw`([a-z\d](?:[a-z\d\s,!-]*[a-z\d,!])?)`,
  onCompletion: String.raw`${NOT_PROSE}(keep|delete)\b`,
};

/** Keyed by emoji and by lower-case Dataview key. */
const READERS = new Map<string, FieldReader>();
for (const name of Object.keys(FIELD_SYNTAX) as FieldName[]) {
  const { emoji, dataviewKey } = FIELD_SYNTAX[name];
  const valuePattern = isDateField(name)
    ? null
    : new RegExp(String.raw`\s*${VALUE_PATTERNS[name]}`, 'iy');
  for (const key of [...emoji, dataviewKey.toLowerCase()])
    READERS.set(key, { name, valuePattern });
}
for (const [fixedValue, emoji] of Object.entries(PRIORITY_EMOJI)) {
  READERS.set(emoji, { name: 'priority', valuePattern: null, fixedValue });
}

/** Exists in every year, so that most dates need no further validation. */
const COMMON_MONTH_AND_DAY = String.raw`(?:0[1-9]|1[0-2])-(?:0[1-9]|1\d|2[0-8])`;
const DATE = String.raw`\d{4}-\d\d-\d\d`;
const TIME = String.raw`(?:T\d\d:\d\d(?::\d\d)?)`;
/** Right-to-left text has direction marks beside a date. */
const GAP = String.raw`[\s\u200E\u200F]*`;
/**
 * An emoji or a Dataview key, with the plain or linked date after it, if any.
 * Most fields are dates, and without a JIT a second match costs as much as this.
 */
const MARKER_PATTERN = new RegExp(
  String.raw`(?:(${FIELD_EMOJI.join('|')})[\uFE0E\uFE0F]?|[[(]\s*([A-Za-z]+)::)` +
    String.raw`(?:${GAP}(?:(?:(\d{4}-${COMMON_MONTH_AND_DAY})|(${DATE}))${TIME}?(?!\d)|\[\[(${DATE})\]\]))?`,
  'g',
);
const SQUARE_BRACKET_END_PATTERN = /\s*\](?:\s*,)?/y;
const ROUND_BRACKET_END_PATTERN = /\s*\)(?:\s*,)?/y;

/** The index after the bracket that closes a Dataview field, or -1. */
function findBracketEnd(
  body: string,
  startIndex: number,
  valueEndIndex: number,
): number {
  const pattern =
    body[startIndex] === '['
      ? SQUARE_BRACKET_END_PATTERN
      : ROUND_BRACKET_END_PATTERN;
  pattern.lastIndex = valueEndIndex;
  return pattern.test(body) ? pattern.lastIndex : -1;
}

/** Text may follow a rule. After an emoji, that text belongs to the description. */
function excludeTextAfterRule(
  field: TaskField,
  body: string,
): TaskField | null {
  const ruleText = findRecurrenceText(field.value);
  if (ruleText !== null) {
    if (field.format === 'emoji')
      field.endIndex -= field.value.length - ruleText.length;
    field.value = ruleText;
    return field;
  }
  const isDecoration =
    field.format === 'emoji' &&
    !/^every\b/i.test(field.value) &&
    (field.startIndex === 0 || /^\p{L}/u.test(body.charAt(field.endIndex)));
  return isDecoration ? null : { ...field, isInvalid: true };
}

function readField(body: string, marker: RegExpExecArray): TaskField | null {
  const emoji = marker[1];
  const reader = READERS.get(emoji ?? marker[2]?.toLowerCase() ?? '');
  if (!reader) return null;
  const { name, valuePattern, fixedValue } = reader;
  const startIndex = marker.index;
  let endIndex = startIndex + marker[0].length;
  const unvalidatedDate = marker[4] ?? marker[5];
  let value = marker[3] ?? unvalidatedDate;

  if (fixedValue) {
    // A date after a priority emoji is text.
    if (value) endIndex = startIndex + marker[0].search(/[\s\d[]/);
    value = fixedValue;
  } else if (valuePattern) {
    valuePattern.lastIndex = value ? body.indexOf(value, startIndex) : endIndex;
    value = valuePattern.exec(body)?.[1];
    endIndex = valuePattern.lastIndex;
  }
  if (value === undefined) return null;
  if (!emoji) endIndex = findBracketEnd(body, startIndex, endIndex);
  if (endIndex === -1) return null;

  const field: TaskField = {
    name,
    format: emoji ? 'emoji' : 'dataview',
    startIndex,
    endIndex,
    value,
    isInvalid:
      unvalidatedDate !== undefined && !isValidIsoDate(unvalidatedDate),
  };

  return name === 'recurrence' ? excludeTextAfterRule(field, body) : field;
}

/** The fields of a task's `body` that start outside `spans`, in order. */
export function findFields(
  body: string,
  spans: readonly InlineSpan[],
): TaskField[] {
  const fields: TaskField[] = [];
  let spanIndex = 0;
  let span = spans.length > 0 ? spans[0] : undefined;
  let bodyIndex = 0;
  while (bodyIndex < body.length) {
    MARKER_PATTERN.lastIndex = bodyIndex;
    const marker = MARKER_PATTERN.exec(body);
    if (!marker) break;
    while (span && span.endIndex <= marker.index) span = spans[++spanIndex];
    const field =
      span && span.startIndex <= marker.index ? null : readField(body, marker);
    if (field) fields.push(field);
    bodyIndex = field ? field.endIndex : marker.index + 1;
  }
  return fields;
}
