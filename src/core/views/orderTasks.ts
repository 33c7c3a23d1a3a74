import type { Task } from '../tasks/types';
import { sortTexts, type CollationCache } from './collation';
import type { Grouper, Ordering, SortKey, SortValue } from './CompiledView';
import type { TaskGroup } from './types';

interface Partition {
  value: SortValue;
  tasks: Task[];
}

function sortValues(
  values: SortValue[],
  ordering: Ordering,
  cache: CollationCache,
): SortValue[] {
  if (values.length === 1) return values;
  const presentValues = values.filter(value => value !== null);
  const sortedValues: SortValue[] = ordering.isCollated
    ? sortTexts(presentValues as string[], cache)
    : presentValues.sort((left, right) => (left < right ? -1 : 1));
  if (presentValues.length < values.length) sortedValues.push(null);
  return ordering.isReversed ? sortedValues.reverse() : sortedValues;
}

/** Splits `tasks` by their value of `key`. Each partition keeps the order of `tasks`. */
function partitionTasks(
  tasks: readonly Task[],
  key: SortKey | Grouper,
  cache: CollationCache,
): Partition[] {
  const tasksByValue = new Map<SortValue, Task[]>();
  function addTask(value: SortValue, task: Task) {
    const partition = tasksByValue.get(value);
    if (partition) partition.push(task);
    else tasksByValue.set(value, [task]);
  }
  for (const task of tasks) {
    const value = key.getValue(task);
    if (Array.isArray(value)) value.forEach(item => addTask(item, task));
    else addTask(value, task);
  }
  return sortValues([...tasksByValue.keys()], key, cache).map(value => ({
    value,
    tasks: tasksByValue.get(value) ?? [],
  }));
}

/**
 * Returns the first `limit` tasks in the order of `keys`. Sorting one key at a
 * time compares only distinct values, and reads a later key only to break a tie.
 */
export function sortTasks(
  tasks: readonly Task[],
  keys: readonly SortKey[],
  limit = Infinity,
): Task[] {
  if (tasks.length <= 1) return tasks.slice(0, limit);
  const sortedTasks: Task[] = [];
  const cache: CollationCache = new Map();
  function appendSorted(tiedTasks: readonly Task[], keyIndex: number) {
    if (sortedTasks.length >= limit) return;
    const key = keys[keyIndex];
    if (!key || tiedTasks.length <= 1) {
      for (const task of tiedTasks) sortedTasks.push(task);
      return;
    }
    for (const partition of partitionTasks(tiedTasks, key, cache)) {
      appendSorted(partition.tasks, keyIndex + 1);
    }
  }
  appendSorted(tasks, 0);
  return sortedTasks.slice(0, limit);
}

/** Returns the innermost groups in order. Each keeps the order of `tasks`. */
export function groupTasks(
  tasks: readonly Task[],
  groupers: readonly Grouper[],
): TaskGroup[] {
  const cache: CollationCache = new Map();
  let groups: TaskGroup[] =
    tasks.length > 0 ? [{ key: 'group', labels: [], tasks: [...tasks] }] : [];
  for (const grouper of groupers) {
    groups = groups.flatMap(parent =>
      partitionTasks(parent.tasks, grouper, cache).map(partition => ({
        key: `${parent.key}\n${partition.value ?? ''}`,
        labels: [
          ...parent.labels,
          grouper.getLabel(partition.tasks[0]!, partition.value),
        ],
        tasks: partition.tasks,
      })),
    );
  }
  return groups;
}
