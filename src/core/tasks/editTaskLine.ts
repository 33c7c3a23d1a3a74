import { getRescheduleDate } from '../dates/rescheduleDate';
import type { IsoDate } from '../dates/types';
import { removeFields, setDateField } from './editFields';
import { createNextOccurrence } from './nextOccurrence';
import {
  getStatusDefinition,
  getStatusSymbol,
  TASK_STATUS_BY_TYPE,
  type WritableStatusType,
} from './statuses';
import { isTaskOpen } from './taskDate';
import { getTaskFormat } from './taskBody';
import { getField, type TaskLine } from './taskLine';
import type { TaskAction, TaskContext } from './types';

export type TaskActionWarning = 'unreadable_recurrence';

export interface TaskLineEdit {
  /** The lines that replace the task's line. */
  lines: TaskLine[];
  nextOccurrenceDate?: IsoDate | null;
  warning?: TaskActionWarning;
}

function getStampedField(
  type: WritableStatusType,
  context: TaskContext,
): 'done' | 'cancelled' | null {
  if (type === 'DONE' && context.setDoneDate !== false) return 'done';
  if (type === 'CANCELLED' && context.setCancelledDate !== false)
    return 'cancelled';
  return null;
}

function setStatus(
  line: TaskLine,
  type: WritableStatusType,
  context: TaskContext,
): TaskLine {
  const stampedField = getStampedField(type, context);
  const staleFields = (['done', 'cancelled'] as const).filter(
    name => name !== stampedField,
  );
  const statusSymbol = getStatusSymbol(type, context.customStatuses);
  const editedLine = removeFields({ ...line, statusSymbol }, staleFields);
  return stampedField
    ? setDateField(
        editedLine,
        stampedField,
        context.today,
        getTaskFormat(line.fields, context.defaultFormat),
      )
    : editedLine;
}

function completeTask(
  line: TaskLine,
  context: TaskContext,
  hasChildren: boolean,
): TaskLineEdit {
  const completedLine = setStatus(line, 'DONE', context);
  const isDeleted =
    getField(line, 'onCompletion')?.value.toLowerCase() === 'delete';
  const keptLines = isDeleted ? [] : [completedLine];
  const recurrence = getField(line, 'recurrence');
  // Without their parent, indented lines would turn into code or join another task.
  if (!recurrence) return { lines: hasChildren ? [completedLine] : keptLines };

  const next = createNextOccurrence(line, recurrence.value, context);
  // Deleting the line would lose a task that was meant to recur.
  if (!next)
    return { lines: [completedLine], warning: 'unreadable_recurrence' };
  return {
    lines: context.recurrenceOnNextLine
      ? [...keptLines, next.line]
      : [next.line, ...keptLines],
    nextOccurrenceDate: next.date,
  };
}

export function editTaskLine(
  line: TaskLine,
  action: TaskAction,
  context: TaskContext,
  hasChildren: boolean,
): TaskLineEdit {
  const { type } = getStatusDefinition(
    line.statusSymbol,
    context.customStatuses,
  );
  switch (action.kind) {
    case 'complete':
      return type === 'DONE'
        ? { lines: [line] }
        : completeTask(line, context, hasChildren);
    case 'cancel':
      return {
        lines: [
          type === 'CANCELLED' ? line : setStatus(line, 'CANCELLED', context),
        ],
      };
    case 'reopen': {
      const isOpen = isTaskOpen({ status: TASK_STATUS_BY_TYPE[type] });
      return { lines: [isOpen ? line : setStatus(line, 'TODO', context)] };
    }
    case 'reschedule': {
      const date =
        action.target === 'date'
          ? action.date
          : getRescheduleDate(action.target, context.today);
      return {
        lines: [
          setDateField(
            line,
            'due',
            date,
            getTaskFormat(line.fields, context.defaultFormat),
          ),
        ],
      };
    }
  }
}
