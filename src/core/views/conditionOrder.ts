import type { IsoDate } from '../dates/types';
import { isTaskOpen } from '../tasks/taskDate';
import type { TaskContext } from '../tasks/types';
import type { Grouper, SortKey } from './CompiledView';
import { createDateGrouper, createGrouperTable } from './groupers';
import { InstructionError } from './InstructionError';
import { isOneOf } from './isOneOf';
import {
  createDateSortKey,
  createSortKeyTable,
  createTextSortKey,
} from './sortKeys';
import { createDateGetter, getDirectory, getNoteName } from './taskProperties';
import type { SortRule } from './types';

export const MAXIMUM_SORT_RULE_COUNT = 3;

export const CONDITION_GROUP_KEYS = [
  'date',
  'due',
  'scheduled',
  'start',
  'done',
  'priority',
  'note',
  'folder',
  'heading',
  'tag',
] as const;

export const CONDITION_SORT_KEYS = [
  ...CONDITION_GROUP_KEYS,
  'text',
  'created',
  'urgency',
] as const;
export type ConditionSortKey = (typeof CONDITION_SORT_KEYS)[number];

/** Sorts before every date. */
const OVERDUE_VALUE = '';

function createSortKey(key: ConditionSortKey, context: TaskContext): SortKey {
  switch (key) {
    case 'date':
      return createDateSortKey(key);
    case 'note':
      return createTextSortKey(getNoteName);
    case 'folder':
      return createTextSortKey(getDirectory);
    case 'heading':
      return createTextSortKey(task => task.heading || null);
    case 'tag':
      return createTextSortKey(task => task.tags[0]?.toLowerCase() ?? null);
    case 'text':
      return createSortKeyTable(context).description;
    default:
      return createSortKeyTable(context)[key];
  }
}

/** Tasks that lack the value come last in both directions. */
export function compileSortRule(
  { key, dir }: SortRule,
  context: TaskContext,
): SortKey[] {
  if (!isOneOf(CONDITION_SORT_KEYS, key)) {
    throw new InstructionError('unknown_sort_key', key);
  }
  const sortKey = createSortKey(key, context);
  if (dir === 'asc') return [sortKey];
  return [
    { getValue: task => (sortKey.getValue(task) === null ? 1 : 0) },
    { ...sortKey, isReversed: true },
  ];
}

/** Open tasks with a past date form one group. */
function createOverdueGrouper(
  property: 'date' | 'due',
  today: IsoDate,
): Grouper {
  const getDate = createDateGetter(property);
  const dateGrouper = createDateGrouper(property);
  return {
    getValue: task =>
      (getDate(task) ?? today) < today && isTaskOpen(task)
        ? OVERDUE_VALUE
        : dateGrouper.getValue(task),
    getLabel: (task, value) =>
      value === OVERDUE_VALUE
        ? { kind: 'overdue' }
        : dateGrouper.getLabel(task, value),
  };
}

export function compileGroupKey(key: string, context: TaskContext): Grouper {
  if (!isOneOf(CONDITION_GROUP_KEYS, key)) {
    throw new InstructionError('unknown_group_key', key);
  }
  const groupers = createGrouperTable(context);
  switch (key) {
    case 'date':
    case 'due':
      return createOverdueGrouper(key, context.today);
    case 'done':
      return { ...groupers.done, isReversed: true };
    case 'note':
      // The path separates notes that have the same name.
      return {
        ...groupers.filename,
        getValue: task => `${getNoteName(task)}\t${task.path}`,
      };
    case 'heading':
      return { ...groupers.heading, getValue: task => task.heading || null };
    case 'tag':
      return {
        ...groupers.tags,
        getValue: ({ tags }) =>
          tags.length === 0
            ? null
            : [...new Set(tags.map(tag => tag.toLowerCase()))],
      };
    default:
      return groupers[key];
  }
}
