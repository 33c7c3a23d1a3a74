import { isTaskOpen } from '../tasks/taskDate';
import type { Task } from '../tasks/types';

/** The `id` and `dependsOn` values of open tasks. */
export interface DependencyIndex {
  openIds: Set<string>;
  awaitedIds: Set<string>;
}

export function createDependencyIndex(): DependencyIndex {
  return { openIds: new Set(), awaitedIds: new Set() };
}

export function addDependencies(
  index: DependencyIndex,
  tasks: readonly Task[],
): void {
  for (const task of tasks) {
    if (!isTaskOpen(task)) continue;
    if (task.dependencyId !== null) index.openIds.add(task.dependencyId);
    for (const id of task.dependsOn) index.awaitedIds.add(id);
  }
}

export function isTaskBlocked(task: Task, index: DependencyIndex): boolean {
  return isTaskOpen(task) && task.dependsOn.some(id => index.openIds.has(id));
}

export function isTaskBlocking(task: Task, index: DependencyIndex): boolean {
  return (
    task.dependencyId !== null &&
    isTaskOpen(task) &&
    index.awaitedIds.has(task.dependencyId)
  );
}
