import { findInlineSpans } from '../markdown/inlineSpans';
import { getFirstDate } from '../recurrence/getFirstDate';
import { parseRecurrence } from '../recurrence/parseRecurrence';
import { formatField, type FieldName } from '../tasks/fieldSyntax';
import { findFields } from '../tasks/findFields';
import type { TaskContext } from '../tasks/types';
import { buildDescription } from './buildDescription';
import type { ParsedCapture } from './parseCapture';
import type { CaptureDraft } from './types';

/** The Markdown line for `draft`, with fields in the Tasks plugin's order. */
export function buildTaskLine(
  draft: CaptureDraft,
  capture: ParsedCapture,
  context: TaskContext,
): string {
  const { globalFilter, defaultFormat, today } = context;
  const description = buildDescription(draft, capture.tokens);
  const typedFieldNames = findFields(
    description,
    findInlineSpans(description),
  ).map(field => field.name);
  const { recurrence } = capture;
  // A repeating task needs a date for its next occurrence to count from.
  const rule = parseRecurrence(recurrence ?? '');
  const hasOtherDate = typedFieldNames.some(
    name => name === 'scheduled' || name === 'start',
  );
  const firstDate = rule && !hasOtherDate ? getFirstDate(rule, today) : null;
  const needsCreatedDate =
    context.setCreatedDate === true && !typedFieldNames.includes('created');

  const fields: [FieldName, string | null][] = [
    ['priority', capture.priority],
    ['recurrence', recurrence],
    ['created', needsCreatedDate ? today : null],
    ['due', capture.due ?? firstDate],
  ];
  // As a whole word, so that a shared title or "#tasks" does not stand in for it.
  const hasFilter = ` ${description} `.includes(` ${globalFilter} `);
  return [
    '- [ ]',
    !hasFilter && globalFilter,
    description,
    ...fields.map(
      ([name, value]) =>
        value !== null && formatField(name, value, defaultFormat),
    ),
  ]
    .filter(Boolean)
    .join(' ');
}
