import type { IsoDate } from '../dates/types';
import { PRIORITIES, type Priority, type Task } from '../tasks/types';
import { isAscii, straightenQuotes } from './collation';
import type { TaskFilter } from './CompiledView';

/** Both ends are inclusive. */
export interface DateRange {
  start: IsoDate;
  end: IsoDate;
}

export type DateComparison =
  'in' | 'before' | 'after' | 'inOrBefore' | 'inOrAfter';

export function negateFilter(filter: TaskFilter): TaskFilter {
  return (task, dependencies) => !filter(task, dependencies);
}

export function combineWithAnd(filters: readonly TaskFilter[]): TaskFilter {
  if (filters.length === 0) return () => true;
  return filters.reduce(
    (left, right) => (task, dependencies) =>
      left(task, dependencies) && right(task, dependencies),
  );
}

export function combineWithOr(filters: readonly TaskFilter[]): TaskFilter {
  if (filters.length === 0) return () => false;
  return filters.reduce(
    (left, right) => (task, dependencies) =>
      left(task, dependencies) || right(task, dependencies),
  );
}

export function combineWithXor(filters: readonly TaskFilter[]): TaskFilter {
  return filters.reduce(
    (left, right) => (task, dependencies) =>
      left(task, dependencies) !== right(task, dependencies),
  );
}

/** A task without the date matches no comparison. */
export function createDateFilter(
  getDate: (task: Task) => IsoDate | null,
  comparison: DateComparison,
  { start, end }: DateRange,
): TaskFilter {
  const matchesDate = {
    in: (date: IsoDate) => date >= start && date <= end,
    before: (date: IsoDate) => date < start,
    after: (date: IsoDate) => date > end,
    inOrBefore: (date: IsoDate) => date <= end,
    inOrAfter: (date: IsoDate) => date >= start,
  }[comparison];
  return task => {
    const date = getDate(task);
    return date !== null && matchesDate(date);
  };
}

export function createPriorityFilter(
  comparison: 'is' | 'above' | 'below',
  priority: Priority,
): TaskFilter {
  if (comparison === 'is') return task => task.priority === priority;
  const rank = PRIORITIES.indexOf(priority);
  const priorities =
    comparison === 'above'
      ? PRIORITIES.slice(0, rank)
      : PRIORITIES.slice(rank + 1);
  return task => priorities.includes(task.priority);
}

function normalizeText(text: string): string {
  return straightenQuotes(text.normalize().toLowerCase());
}

/**
 * Returns a predicate that calls `compare` with a text and `pattern`, both in
 * lower case, in one Unicode form and with straight quotation marks. macOS
 * stores file names decomposed.
 */
export function createTextMatcher(
  pattern: string,
  compare = (text: string, part: string) => text.includes(part),
): (text: string) => boolean {
  const normalizedPattern = normalizeText(pattern);
  const needsOnlyLowerCase = isAscii(pattern) && !/['"]/.test(pattern);
  return needsOnlyLowerCase
    ? text => compare(text.toLowerCase(), normalizedPattern)
    : text => compare(normalizeText(text), normalizedPattern);
}
