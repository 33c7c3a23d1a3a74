import { findInlineSpans } from '../markdown/inlineSpans';
import type { ChecklistItemBlock } from '../markdown/types';
import { type FieldName, isDateField } from './fieldSyntax';
import { findFields, type TaskField } from './findFields';
import type { TaskFormat } from './types';

/** A task's line in parts. `formatTaskLine` joins them to the same text. */
export interface TaskLine {
  prefix: string;
  statusSymbol: string;
  /** The whitespace between the checkbox and the body. */
  separator: string;
  /** The description and the fields. */
  body: string;
  /** The block id with the whitespace before it, or the empty string. */
  blockId: string;
  trailingWhitespace: string;
  /** Their indexes refer to `body`. */
  fields: TaskField[];
}

const SPAN_END_PATTERN = /`|\)|>|\][\](]/g;
const NO_SPANS = [] as const;
const BLOCK_ID_PATTERN = /\s\^[A-Za-z\d-]+$/;

/** Fields usually follow every link and code span, so that the scan for those can be skipped. */
function findBodyFields(body: string): TaskField[] {
  const fields = findFields(body, NO_SPANS);
  const firstIndex = fields[0]?.startIndex;
  if (firstIndex === undefined) return fields;
  SPAN_END_PATTERN.lastIndex = firstIndex;
  return SPAN_END_PATTERN.test(body)
    ? findFields(body, findInlineSpans(body))
    : fields;
}

export function parseTaskLine(
  line: string,
  { prefix, statusSymbol }: Pick<ChecklistItemBlock, 'prefix' | 'statusSymbol'>,
): TaskLine {
  const checkboxEndIndex = prefix.length + statusSymbol.length + '[]'.length;
  const trimmedLine = line.trimEnd();
  const blockIdIndex = line.includes('^')
    ? trimmedLine.search(BLOCK_ID_PATTERN)
    : -1;
  const lineToBodyEnd =
    blockIdIndex === -1 ? trimmedLine : line.slice(0, blockIdIndex).trimEnd();
  const bodyEndIndex = lineToBodyEnd.length;
  const body = line.slice(checkboxEndIndex, bodyEndIndex).trimStart();
  return {
    prefix,
    statusSymbol,
    separator: line.slice(checkboxEndIndex, bodyEndIndex - body.length),
    body,
    blockId: blockIdIndex === -1 ? '' : trimmedLine.slice(bodyEndIndex),
    trailingWhitespace:
      trimmedLine === line ? '' : line.slice(trimmedLine.length),
    fields: findBodyFields(body),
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
  let dateFormat: TaskFormat | undefined;
  for (let index = 0, field; (field = fields[index]); index++) {
    if (field.name === 'due') return field.format;
    if (!dateFormat && isDateField(field.name)) dateFormat = field.format;
  }
  return dateFormat ?? fields[0]?.format ?? defaultFormat;
}
