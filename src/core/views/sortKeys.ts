import { hashText } from '../hash';
import { isTaskOpen } from '../tasks/taskDate';
import {
  PRIORITIES,
  type StatusType,
  type Task,
  type TaskContext,
} from '../tasks/types';
import type { SortKey } from './CompiledView';
import {
  createDateGetter,
  getQueryDescription,
  getFileName,
  hasInvalidDate,
} from './taskProperties';
import type { DateProperty } from './types';
import { createUrgencyGetter } from './urgency';

const STATUS_TYPE_RANKS: Record<StatusType, number> = {
  IN_PROGRESS: 1,
  TODO: 2,
  ON_HOLD: 3,
  DONE: 4,
  CANCELLED: 5,
  NON_TASK: 6,
};

/** Sorts before every valid date. */
export const INVALID_DATE_VALUE = '0';

const LEADING_LINK_PATTERN = /^\[\[?(?:[^\]|]*\|)?([^\]]*)\]\]?/;
const LEADING_EMPHASIS_PATTERNS = [
  /^\*\*([^*]+)\*\*/,
  /^\*([^*]+)\*/,
  /^==([^=]+)==/,
  /^__([^_]+)__/,
  /^_([^_]+)_/,
];

function removeLeadingMarkup(text: string): string {
  if (!'[*=_'.includes(text.charAt(0))) return text;
  return [LEADING_LINK_PATTERN, ...LEADING_EMPHASIS_PATTERNS].reduce(
    (result, pattern) => result.replace(pattern, '$1'),
    text,
  );
}

export function createTextSortKey(
  getValue: (task: Task) => string | null,
): SortKey {
  return { getValue, isCollated: true };
}

export function createDateSortKey(property: DateProperty): SortKey {
  const getDate = createDateGetter(property);
  return {
    getValue: task =>
      getDate(task) ??
      (hasInvalidDate(task, property) ? INVALID_DATE_VALUE : null),
  };
}

/** Tasks without the tag at `tagIndex` follow the others; those without any tag come last. */
export function createTagSortKeys(tagIndex: number): SortKey[] {
  return [
    createTextSortKey(task => task.tags[tagIndex] ?? null),
    { getValue: task => (task.tags.length > 0 ? 0 : 1) },
  ];
}

/** The keys of the query language's `sort by`, apart from `tag`. */
export function createSortKeyTable({ today, globalFilter }: TaskContext) {
  const getUrgency = createUrgencyGetter(today);
  return {
    status: { getValue: task => (isTaskOpen(task) ? 0 : 1) },
    'status.type': { getValue: task => STATUS_TYPE_RANKS[task.statusType] },
    'status.name': createTextSortKey(task => task.statusName),
    due: createDateSortKey('due'),
    scheduled: createDateSortKey('scheduled'),
    start: createDateSortKey('start'),
    created: createDateSortKey('created'),
    done: createDateSortKey('done'),
    cancelled: createDateSortKey('cancelled'),
    happens: createDateSortKey('happens'),
    priority: { getValue: task => PRIORITIES.indexOf(task.priority) },
    urgency: { getValue: task => -getUrgency(task) },
    recurring: { getValue: task => (task.recurrence === null ? 1 : 0) },
    description: createTextSortKey(task =>
      removeLeadingMarkup(getQueryDescription(task, globalFilter)),
    ),
    path: createTextSortKey(task => task.path),
    filename: createTextSortKey(getFileName),
    heading: createTextSortKey(task => task.heading ?? ''),
    id: createTextSortKey(task => task.dependencyId ?? ''),
    // The order changes once a day, so that the app and its widgets agree.
    random: { getValue: task => hashText(`${today} ${task.text}`) },
  } satisfies Record<string, SortKey>;
}

/** Follows a view's own keys. Path and line make the order total. */
export function createDefaultSortKeys(context: TaskContext): SortKey[] {
  const keys = createSortKeyTable(context);
  return [
    keys['status.type'],
    keys.urgency,
    keys.due,
    keys.priority,
    keys.path,
    { getValue: task => task.line },
  ];
}
