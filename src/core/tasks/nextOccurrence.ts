import { addDays, getDayDifference, isValidIsoDate } from '../dates/isoDate';
import type { IsoDate } from '../dates/types';
import { getNextDate } from '../recurrence/getNextDate';
import { parseRecurrence } from '../recurrence/parseRecurrence';
import { removeFields, setDateField } from './editFields';
import { getStatusSymbol } from './statuses';
import { getTaskFormat } from './taskBody';
import { getField, type TaskLine } from './taskLine';
import type { DateField, TaskContext } from './types';

export interface NextOccurrence {
  line: TaskLine;
  /** The new reference date. Null if the task recurs without dates. */
  date: IsoDate | null;
}

/** The dates that move; the first that the line has is its reference date. */
function getMovingDateFields(context: TaskContext): DateField[] {
  return context.removeScheduledDateOnRecurrence
    ? ['due', 'start', 'scheduled']
    : ['due', 'scheduled', 'start'];
}

function copyAsNewTask(line: TaskLine, context: TaskContext): TaskLine {
  const statusSymbol = getStatusSymbol('TODO', context.customStatuses);
  let copy = removeFields({ ...line, statusSymbol, blockId: '' }, [
    'id',
    'dependsOn',
    'done',
    'cancelled',
  ]);
  if (
    context.removeScheduledDateOnRecurrence &&
    (getField(line, 'due') ?? getField(line, 'start'))
  ) {
    copy = removeFields(copy, ['scheduled']);
  }
  return context.setCreatedDate
    ? setDateField(
        copy,
        'created',
        context.today,
        getTaskFormat(line.fields, context.defaultFormat),
      )
    : removeFields(copy, ['created']);
}

/** Null if `ruleText` is not a rule, or if no next date follows from it. */
export function createNextOccurrence(
  line: TaskLine,
  ruleText: string,
  context: TaskContext,
): NextOccurrence | null {
  const rule = parseRecurrence(ruleText);
  if (!rule) return null;
  let nextLine = copyAsNewTask(line, context);
  const names = getMovingDateFields(context);
  const referenceDate = names
    .map(name => getField(line, name)?.value)
    .find(Boolean);
  if (referenceDate === undefined) return { line: nextLine, date: null };
  if (!isValidIsoDate(referenceDate)) return null;

  const nextDate = getNextDate(
    rule,
    rule.isBasedOnCompletion ? context.today : referenceDate,
  );
  if (nextDate === null) return null;
  const dayOffset = getDayDifference(nextDate, referenceDate);
  for (const name of names) {
    const field = getField(nextLine, name);
    if (!field || field.isInvalid) continue;
    const movedDate = addDays(field.value, dayOffset);
    if (!isValidIsoDate(movedDate)) return null;
    nextLine = setDateField(nextLine, name, movedDate, field.format);
  }
  return { line: nextLine, date: nextDate };
}
