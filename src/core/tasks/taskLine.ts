import type { FieldName } from './fieldSyntax';
import type { TaskField } from './findFields';
import {
  type Checkbox,
  findBodyFields,
  getBody,
  getTextAfterCheckbox,
} from './taskBody';

/** A task's line in parts. `formatTaskLine` joins them to the same text. */
export interface TaskLine extends Checkbox {
  /** The whitespace between the checkbox and the body. */
  separator: string;
  body: string;
  /** The block id with the whitespace before it, or the empty string. */
  blockId: string;
  trailingWhitespace: string;
  /** Their indexes refer to `body`. */
  fields: TaskField[];
}

export function parseTaskLine(line: string, checkbox: Checkbox): TaskLine {
  const text = getTextAfterCheckbox(line, checkbox);
  const body = getBody(text);
  const bodyIndex = text.indexOf(body);
  const endIndex = text.trimEnd().length;
  return {
    prefix: checkbox.prefix,
    statusSymbol: checkbox.statusSymbol,
    separator: text.slice(0, bodyIndex),
    body,
    blockId: text.slice(bodyIndex + body.length, endIndex),
    trailingWhitespace: text.slice(endIndex),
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
