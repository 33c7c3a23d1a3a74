import type { Task } from '../tasks/types';
import type { CompiledView } from './CompiledView';
import type { DependencyIndex } from './dependencies';
import { arrangeTasks, getDistinctTasks } from './evaluateView';
import { sortTasks } from './orderTasks';
import type { TaskGroup, ViewMatches } from './types';

export interface ViewCollector {
  /** Takes each task of the vault once, in batches of any size and order. */
  addTasks(tasks: readonly Task[]): void;
  /** The `taskCount` and first `maximumRowCount` rows that `evaluateView` returns. */
  getMatches(): ViewMatches;
}

/** Pruning sorts the retained tasks, so it waits for this many new ones. */
const PRUNE_INTERVAL = 200;

function getFirstRows(groups: TaskGroup[], rowCount: number): TaskGroup[] {
  const firstGroups: TaskGroup[] = [];
  let remainingCount = rowCount;
  for (const group of groups) {
    if (remainingCount <= 0) break;
    firstGroups.push({ ...group, tasks: group.tasks.slice(0, remainingCount) });
    remainingCount -= group.tasks.length;
  }
  return firstGroups;
}

/**
 * Evaluates a view without holding the vault in memory: it retains only the
 * tasks that can still be among the first rows or within the view's limits.
 * `dependencies` can be empty unless `compiledView.needsDependencies`.
 */
export function createViewCollector(
  compiledView: CompiledView,
  maximumRowCount: number,
  dependencies: DependencyIndex,
): ViewCollector {
  const { filter, sortKeys, limit, groupLimit } = compiledView;
  let retainedTasks: Task[] = [];
  let matchCount = 0;
  let pruneThreshold = PRUNE_INTERVAL;

  function pruneTasks(): Task[] {
    if (limit !== null) return sortTasks(retainedTasks, sortKeys, limit);
    const { groups } = arrangeTasks(compiledView, retainedTasks);
    return getDistinctTasks(
      groupLimit === null ? getFirstRows(groups, maximumRowCount) : groups,
    );
  }

  return {
    addTasks(tasks) {
      for (const task of tasks) {
        if (!filter(task, dependencies)) continue;
        retainedTasks.push(task);
        matchCount++;
      }
      if (retainedTasks.length < pruneThreshold) return;
      retainedTasks = pruneTasks();
      pruneThreshold = retainedTasks.length * 2 + PRUNE_INTERVAL;
    },
    getMatches() {
      const { taskCount, groups } = arrangeTasks(compiledView, retainedTasks);
      const isLimited = limit !== null || groupLimit !== null;
      return {
        taskCount: isLimited ? taskCount : matchCount,
        groups: getFirstRows(groups, maximumRowCount),
      };
    },
  };
}
