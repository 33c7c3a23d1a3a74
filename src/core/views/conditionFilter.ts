import type { IsoDate } from '../dates/types';
import { removeNoteExtension } from '../paths';
import { parseDateRange } from '../query/parseDateRange';
import { isTaskOpen } from '../tasks/taskDate';
import { PRIORITIES, type Task } from '../tasks/types';
import type { TaskFilter } from './CompiledView';
import {
  createDateFilter,
  createPriorityFilter,
  createTextMatcher,
  negateFilter,
  type DateRange,
} from './filters';
import { InstructionError } from './InstructionError';
import { isOneOf } from './isOneOf';
import { createDateGetter } from './taskProperties';
import {
  CONDITION_FIELDS,
  type Condition,
  type ConditionField,
  type ConditionOperator,
} from './types';

export const DATE_CONDITION_FIELDS = [
  'date',
  'due',
  'scheduled',
  'start',
  'done',
] as const;

export const STATUS_VALUES = [
  'open',
  'todo',
  'in_progress',
  'done',
  'cancelled',
] as const;

const DATE_OPERATORS = [
  'is',
  'before',
  'after',
  'between',
  'has',
  'lacks',
] as const;

/** For priority, `before` means higher and `after` means lower. */
export const OPERATORS_BY_FIELD: Record<
  ConditionField,
  readonly [ConditionOperator, ...ConditionOperator[]]
> = {
  date: DATE_OPERATORS,
  due: DATE_OPERATORS,
  scheduled: DATE_OPERATORS,
  start: DATE_OPERATORS,
  done: DATE_OPERATORS,
  status: ['is', 'excludes'],
  tag: ['includes', 'excludes', 'is', 'has', 'lacks'],
  priority: ['is', 'excludes', 'before', 'after', 'has', 'lacks'],
  path: ['includes', 'excludes', 'is'],
  heading: ['includes', 'excludes', 'is', 'has', 'lacks'],
  text: ['includes', 'excludes', 'is'],
};

function isEqual(text: string, pattern: string): boolean {
  return text === pattern;
}

function isTagOrNestedTag(tag: string, pattern: string): boolean {
  return tag === pattern || tag.startsWith(`${pattern}/`);
}

function getRequiredText(value: Condition['value']): string {
  const text = typeof value === 'string' ? value.trim() : '';
  if (text === '') throw new InstructionError('missing_value', '');
  return text;
}

function getRequiredRange(
  value: Condition['value'],
  today: IsoDate,
): DateRange {
  const text = getRequiredText(value);
  const range = parseDateRange(text.toLowerCase(), today);
  if (!range) throw new InstructionError('invalid_date', text);
  return range;
}

function getSpanningRange(
  value: Condition['value'],
  today: IsoDate,
): DateRange {
  if (typeof value === 'string') return getRequiredRange(value, today);
  const first = getRequiredRange(value[0], today);
  const second = getRequiredRange(value[1], today);
  return {
    start: first.start < second.start ? first.start : second.start,
    end: first.end > second.end ? first.end : second.end,
  };
}

function createStatusFilter(text: string): TaskFilter {
  const status = text.toLowerCase();
  if (!isOneOf(STATUS_VALUES, status)) {
    throw new InstructionError('invalid_status', text);
  }
  return status === 'open' ? isTaskOpen : task => task.status === status;
}

/** A value that ends in `/` names a directory from the top of the vault. */
function createPathFilter(text: string, isExact: boolean): TaskFilter {
  const isDirectory = text.endsWith('/');
  const matchesPath = createTextMatcher(text, (path, pattern) => {
    if (isDirectory) return path.startsWith(pattern);
    if (!isExact) return path.includes(pattern);
    return removeNoteExtension(path) === removeNoteExtension(pattern);
  });
  return task => matchesPath(task.path);
}

function createTextFilter(
  getText: (task: Task) => string,
  text: string,
  isExact: boolean,
): TaskFilter {
  const matchesText = createTextMatcher(text, isExact ? isEqual : undefined);
  return task => matchesText(getText(task));
}

/** Treats `excludes` as `includes`, and `lacks` as `has`. */
function createPositiveFilter(
  field: ConditionField,
  { operator, value }: Condition,
  today: IsoDate,
): TaskFilter {
  const isPresenceTest = operator === 'has' || operator === 'lacks';
  const isExact = operator === 'is';
  if (isOneOf(DATE_CONDITION_FIELDS, field)) {
    const getDate = createDateGetter(field);
    if (isPresenceTest) return task => getDate(task) !== null;
    const comparison =
      operator === 'before' || operator === 'after' ? operator : 'in';
    return createDateFilter(
      getDate,
      comparison,
      getSpanningRange(value, today),
    );
  }
  if (isPresenceTest && value === '') {
    if (field === 'tag') return task => task.tags.length > 0;
    if (field === 'heading') return task => Boolean(task.heading);
    return task => task.priority !== 'none';
  }
  const text = getRequiredText(value);
  switch (field) {
    case 'status':
      return createStatusFilter(text);
    case 'priority': {
      const priority = text.toLowerCase();
      if (!isOneOf(PRIORITIES, priority)) {
        throw new InstructionError('invalid_priority', text);
      }
      if (operator === 'before') return createPriorityFilter('above', priority);
      if (operator === 'after') return createPriorityFilter('below', priority);
      return createPriorityFilter('is', priority);
    }
    case 'tag': {
      const tag = text.startsWith('#') ? text : `#${text}`;
      const matchesTag = createTextMatcher(
        tag,
        isExact ? isEqual : isTagOrNestedTag,
      );
      return task => task.tags.some(matchesTag);
    }
    case 'path':
      return createPathFilter(text, isExact);
    case 'heading':
      return createTextFilter(task => task.heading ?? '', text, isExact);
    case 'text':
      return createTextFilter(task => task.text, text, isExact);
  }
}

export function compileCondition(
  condition: Condition,
  today: IsoDate,
): TaskFilter {
  const { field, operator } = condition;
  if (
    !isOneOf(CONDITION_FIELDS, field) ||
    !OPERATORS_BY_FIELD[field].includes(operator)
  ) {
    throw new InstructionError('unsupported_condition', `${field} ${operator}`);
  }
  const filter = createPositiveFilter(field, condition, today);
  const isNegative = operator === 'excludes' || operator === 'lacks';
  return isNegative ? negateFilter(filter) : filter;
}
