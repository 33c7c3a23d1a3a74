import type { Task, TaskContext } from '../tasks/types';
import type { CompiledView } from './CompiledView';
import { compileView } from './compileView';
import { addDependencies, createDependencyIndex } from './dependencies';
import { groupTasks, sortTasks } from './orderTasks';
import type { TaskGroup, View, ViewMatches, ViewResult } from './types';

export function getDistinctTasks(groups: readonly TaskGroup[]): Task[] {
  return [...new Set(groups.flatMap(group => group.tasks))];
}

/** Sorts, limits and groups tasks that passed `compiledView.filter`, given in any order. */
export function arrangeTasks(
  { sortKeys, groupers, limit, groupLimit }: CompiledView,
  matchingTasks: readonly Task[],
): ViewMatches {
  const tasks =
    limit === null ? matchingTasks : sortTasks(matchingTasks, sortKeys, limit);
  // Sorting within each group meets fewer ties than sorting all tasks would.
  const groups = groupTasks(tasks, groupers)
    .map(group => ({
      ...group,
      tasks: sortTasks(group.tasks, sortKeys, groupLimit ?? Infinity),
    }))
    .filter(group => group.tasks.length > 0);
  const countedTasks = groupLimit === null ? tasks : getDistinctTasks(groups);
  return { taskCount: countedTasks.length, groups };
}

export function findMatches(
  compiledView: CompiledView,
  tasks: readonly Task[],
): ViewMatches {
  const { filter, needsDependencies } = compiledView;
  const dependencies = createDependencyIndex();
  if (needsDependencies) addDependencies(dependencies, tasks);
  const matchingTasks = tasks.filter(task => filter(task, dependencies));
  return arrangeTasks(compiledView, matchingTasks);
}

export function evaluateView(
  view: View,
  tasks: readonly Task[],
  context: TaskContext,
): ViewResult {
  const result = compileView(view, context);
  if (!result.ok) return result;
  return { ok: true, ...findMatches(result.compiledView, tasks) };
}
