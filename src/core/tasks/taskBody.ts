import { findInlineSpans } from '../markdown/inlineSpans';
import type { ChecklistItemBlock } from '../markdown/types';
import { isDateField } from './fieldSyntax';
import { findFields, type TaskField } from './findFields';
import type { TaskFormat } from './types';

export type Checkbox = Pick<ChecklistItemBlock, 'prefix' | 'statusSymbol'>;

const BLOCK_ID_PATTERN = /(?:^|\s)\^[A-Za-z\d-]+$/;
const SPAN_END_PATTERN = /[`)>]|\][\](]/g;
const NO_SPANS = [] as const;

export function getTextAfterCheckbox(
  line: string,
  { prefix, statusSymbol }: Checkbox,
): string {
  return line.slice(prefix.length + statusSymbol.length + '[]'.length);
}

/** The description and the fields, without a block id. */
export function getBody(textAfterCheckbox: string): string {
  const text = textAfterCheckbox.trim();
  return text.includes('^')
    ? text.replace(BLOCK_ID_PATTERN, '').trimEnd()
    : text;
}

/** The fields outside code and links. Most follow them, which saves their scan. */
export function findBodyFields(body: string): TaskField[] {
  const fields = findFields(body, NO_SPANS);
  const firstField = fields[0];
  if (!firstField) return fields;
  SPAN_END_PATTERN.lastIndex = firstField.startIndex;
  return SPAN_END_PATTERN.test(body)
    ? findFields(body, findInlineSpans(body))
    : fields;
}

function getMixedFormat(fields: readonly TaskField[]): TaskFormat | undefined {
  return (
    fields.find(({ name }) => name === 'due') ??
    fields.find(({ name }) => isDateField(name))
  )?.format;
}

/** The format of the due date, else of another date, else of any field. */
export function getTaskFormat(
  fields: readonly TaskField[],
  defaultFormat: TaskFormat,
): TaskFormat {
  const format = fields[0]?.format ?? defaultFormat;
  for (let index = 1; index < fields.length; index++) {
    if (fields[index]?.format !== format)
      return getMixedFormat(fields) ?? format;
  }
  return format;
}
