import type { IsoDate } from '../dates/types';
import { FIELD_SYNTAX, type FieldName, formatField } from './fieldSyntax';
import {
  formatTaskLine,
  getField,
  parseTaskLine,
  type TaskLine,
} from './taskLine';
import type { DateField, TaskFormat } from './types';

function replaceBody(line: TaskLine, body: string): TaskLine {
  return parseTaskLine(formatTaskLine({ ...line, body }), line);
}

/** Fills a template's `[due:: ]`. Dataview would read a second field as a list. */
function fillEmptyField(
  line: TaskLine,
  name: DateField,
  date: IsoDate,
): TaskLine | null {
  const { dataviewKey } = FIELD_SYNTAX[name];
  const pattern = new RegExp(String.raw`[[(]${dataviewKey}::\s*(?=[\])])`, 'i');
  const filledLine = replaceBody(
    line,
    line.body.replace(pattern, key => `${key.trimEnd()} ${date}`),
  );
  return getField(filledLine, name) ? filledLine : null;
}

/** Changes only the digits of an existing field, or appends one in `format`. */
export function setDateField(
  line: TaskLine,
  name: DateField,
  date: IsoDate,
  format: TaskFormat,
): TaskLine {
  const { body } = line;
  const field = getField(line, name);
  if (!field) {
    return (
      fillEmptyField(line, name, date) ??
      replaceBody(
        line,
        `${body} ${formatField(name, date, format)}`.trimStart(),
      )
    );
  }
  const valueIndex = body.indexOf(field.value, field.startIndex);
  return replaceBody(
    line,
    body.slice(0, valueIndex) +
      date +
      body.slice(valueIndex + field.value.length),
  );
}

/** Removes each field in `names`, with the whitespace that separated it. */
export function removeFields(
  line: TaskLine,
  names: readonly FieldName[],
): TaskLine {
  let body = '';
  let bodyIndex = 0;
  for (const { name, startIndex, endIndex } of line.fields) {
    if (!names.includes(name)) continue;
    const precedingText = line.body.slice(bodyIndex, startIndex);
    const needsSeparator = /[^\s.,;:!?]/.test(line.body.charAt(endIndex));
    body += needsSeparator ? precedingText : precedingText.trimEnd();
    bodyIndex = endIndex;
  }
  return replaceBody(line, (body + line.body.slice(bodyIndex)).trim());
}
