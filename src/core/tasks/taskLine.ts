import { findInlineSpans, type InlineSpan } from '../markdown/inlineSpans';
import type { ChecklistItemBlock } from '../markdown/types';
import type { FieldName } from './fieldSyntax';
import { findFields, type TaskField } from './findFields';
import type { DateField, TaskFormat } from './types';

/** A task's line in parts. `formatTaskLine` joins them to the same text. */
export interface TaskLine {
  prefix: string;
  statusSymbol: string;
  /** The whitespace after the checkbox. */
  separator: string;
  /** The description and the fields. */
  body: string;
  /** The block id with the whitespace before it, or the empty string. */
  blockId: string;
  trailingWhitespace: string;
  /** Their indexes, like those of `spans`, refer to `body`. */
  fields: TaskField[];
  spans: readonly InlineSpan[];
}

const BLOCK_ID_PATTERN = /\s\^[A-Za-z\d-]+$/;
const DATE_FIELDS = new Set<FieldName>([
  'due',
  'scheduled',
  'start',
  'created',
  'done',
  'cancelled',
]);
const NO_SPANS: readonly InlineSpan[] = [];

export function isDateField(name: FieldName): name is DateField {
  return DATE_FIELDS.has(name);
}

function findBodySpans(body: string): readonly InlineSpan[] {
  // Most bodies have none, and these searches cost far less than the scan.
  const mayHaveSpans =
    body.includes('[[') ||
    body.includes('](') ||
    body.includes('/') ||
    body.includes('`') ||
    body.includes('<');
  return mayHaveSpans ? findInlineSpans(body) : NO_SPANS;
}

export function parseTaskLine(
  line: string,
  { prefix, statusSymbol }: Pick<ChecklistItemBlock, 'prefix' | 'statusSymbol'>,
): TaskLine {
  const afterCheckbox = line.slice(prefix.length + statusSymbol.length + 2);
  const trimmedText = afterCheckbox.trimEnd();
  const blockIdIndex = trimmedText.includes('^')
    ? trimmedText.search(BLOCK_ID_PATTERN)
    : -1;
  const paddedBody =
    blockIdIndex === -1
      ? trimmedText
      : trimmedText.slice(0, blockIdIndex).trimEnd();
  const body = paddedBody.trimStart();
  const spans = findBodySpans(body);
  return {
    prefix,
    statusSymbol,
    separator: paddedBody.slice(0, paddedBody.length - body.length),
    body,
    blockId: trimmedText.slice(paddedBody.length),
    trailingWhitespace: afterCheckbox.slice(trimmedText.length),
    fields: findFields(body, spans),
    spans,
  };
}

export function formatTaskLine(line: TaskLine): string {
  const body = line.body && (line.separator || ' ') + line.body;
  return `${line.prefix}[${line.statusSymbol}]${body}${line.blockId}${line.trailingWhitespace}`;
}

/** Of duplicate fields the leftmost counts. */
export function getField(
  line: TaskLine,
  name: FieldName,
): TaskField | undefined {
  return line.fields.find(field => field.name === name);
}

/** The format of the due date, else of another date, else of any field. */
export function getTaskFormat(
  { fields }: TaskLine,
  defaultFormat: TaskFormat,
): TaskFormat {
  const field =
    fields.find(({ name }) => name === 'due') ??
    fields.find(({ name }) => isDateField(name)) ??
    fields[0];
  return field?.format ?? defaultFormat;
}
