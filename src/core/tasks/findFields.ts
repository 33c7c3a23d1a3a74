import type { InlineSpan } from '../markdown/inlineSpans';
import { findRecurrenceText } from '../recurrence/parseRecurrence';
import {
  FIELD_EMOJI,
  FIELD_SYNTAX,
  type FieldName,
  PRIORITY_EMOJI,
} from './fieldSyntax';
import type { TaskFormat } from './types';

export interface TaskField {
  name: FieldName;
  format: TaskFormat;
  startIndex: number;
  /** Exclusive. */
  endIndex: number;
  /** As written, except that a priority emoji gives the priority's name. */
  value: string;
}

interface FieldReader {
  name: FieldName;
  /** Sticky. It matches from the end of the marker and captures the value. */
  pattern: RegExp;
  /** The value of a marker that takes none. */
  fixedValue?: string;
}

const VARIATION_SELECTOR = String.raw`[\uFE0E\uFE0F]?`;
const ID = String.raw`[\w-]+`;
const DATE = String.raw`\d{4}-\d\d-\d\d`;
const TIME = String.raw`T\d\d:\d\d(?::\d\d)?`;
// In "⛔ Do not enter" and "🏁 delete old files" the emoji is decoration.
const NOT_PROSE = String.raw`(?![a-z]+\s+[a-z])`;
const DATE_VALUE = String.raw`(?=(?:\[\[)?(${DATE}))(?:${DATE}(?:${TIME})?(?!\d)|\[\[${DATE}\]\])`;

const VALUE_PATTERNS: Record<FieldName, string> = {
  id: `${NOT_PROSE}(${ID})`,
  dependsOn: String.raw`${NOT_PROSE}(${ID}(?:\s*,\s*${ID})*)`,
  priority: `(${Object.keys(PRIORITY_EMOJI).join('|')})`,
  recurrence: String.raw`([a-z\d](?:[a-z\d\s,!-]*[a-z\d,!])?)`,
  onCompletion: String.raw`${NOT_PROSE}(keep|delete)\b`,
  created: DATE_VALUE,
  start: DATE_VALUE,
  scheduled: DATE_VALUE,
  due: DATE_VALUE,
  cancelled: DATE_VALUE,
  done: DATE_VALUE,
};

const EMOJI_READERS = new Map<string, FieldReader>();
/** Keyed by the opening bracket and the lower-case key, such as `[due`. */
const DATAVIEW_READERS = new Map<string, FieldReader>();

function createReader(name: FieldName, source: string): FieldReader {
  return { name, pattern: new RegExp(source, 'iy') };
}

for (const name of Object.keys(FIELD_SYNTAX) as FieldName[]) {
  const { emoji, dataviewKey } = FIELD_SYNTAX[name];
  const value = String.raw`\s*${VALUE_PATTERNS[name]}`;
  const key = dataviewKey.toLowerCase();
  const emojiReader = createReader(name, VARIATION_SELECTOR + value);
  for (const marker of emoji) EMOJI_READERS.set(marker, emojiReader);
  DATAVIEW_READERS.set(
    `[${key}`,
    createReader(name, String.raw`${value}\s*\](?:\s*,)?`),
  );
  DATAVIEW_READERS.set(
    `(${key}`,
    createReader(name, String.raw`${value}\s*\)(?:\s*,)?`),
  );
}
for (const [priority, marker] of Object.entries(PRIORITY_EMOJI)) {
  EMOJI_READERS.set(marker, {
    ...createReader('priority', VARIATION_SELECTOR),
    fixedValue: priority,
  });
}

const MARKER_PATTERN = new RegExp(
  String.raw`${FIELD_EMOJI.join('|')}|[[(]\s*([A-Za-z]+)::`,
  'g',
);

/** An emoji rule has no closing bracket, so its end depends on its words. */
function trimEmojiRecurrence(field: TaskField, body: string): TaskField | null {
  const ruleText = findRecurrenceText(field.value);
  if (ruleText !== null) {
    return {
      ...field,
      value: ruleText,
      endIndex: field.endIndex - field.value.length + ruleText.length,
    };
  }
  if (/^every\b/i.test(field.value)) return field;
  const isDecoration =
    field.startIndex === 0 || /^\p{L}/u.test(body.charAt(field.endIndex));
  return isDecoration ? null : field;
}

function readField(body: string, marker: RegExpExecArray): TaskField | null {
  const { 0: markerText, 1: key, index: startIndex } = marker;
  const reader =
    key === undefined
      ? EMOJI_READERS.get(markerText)
      : DATAVIEW_READERS.get(markerText.charAt(0) + key.toLowerCase());
  if (!reader) return null;
  const { name, pattern, fixedValue } = reader;
  pattern.lastIndex = startIndex + markerText.length;
  const match = pattern.exec(body);
  if (!match) return null;
  const field: TaskField = {
    name,
    format: key === undefined ? 'emoji' : 'dataview',
    startIndex,
    endIndex: pattern.lastIndex,
    value: fixedValue ?? match[1] ?? '',
  };
  return name === 'recurrence' && key === undefined
    ? trimEmojiRecurrence(field, body)
    : field;
}

/** The fields of a task's `body` that start outside `spans`, in order. */
export function findFields(
  body: string,
  spans: readonly InlineSpan[],
): TaskField[] {
  const fields: TaskField[] = [];
  let spanIndex = 0;
  MARKER_PATTERN.lastIndex = 0;
  for (let marker; (marker = MARKER_PATTERN.exec(body));) {
    while ((spans[spanIndex]?.endIndex ?? Infinity) <= marker.index)
      spanIndex++;
    if ((spans[spanIndex]?.startIndex ?? Infinity) <= marker.index) continue;
    const field = readField(body, marker);
    if (!field) continue;
    fields.push(field);
    MARKER_PATTERN.lastIndex = field.endIndex;
  }
  return fields;
}
