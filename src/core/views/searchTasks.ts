import { removeNoteExtension } from '../paths';
import type { Task, TaskContext } from '../tasks/types';
import { foldText, straightenQuotes } from './collation';
import { sortTasks } from './orderTasks';
import { createDefaultSortKeys } from './sortKeys';

export type SearchIndex = readonly { task: Task; foldedText: string }[];

export function foldSearchText(text: string): string {
  return straightenQuotes(foldText(text));
}

/** Folds each task's text once, instead of once for each search. */
export function createSearchIndex(tasks: readonly Task[]): SearchIndex {
  return tasks.map(task => ({
    task,
    foldedText: foldSearchText(
      `${task.text}\n${task.heading ?? ''}\n${removeNoteExtension(task.path)}`,
    ),
  }));
}

/** Returns the tasks whose text, heading or path contain every word of `searchText`. */
export function searchTasks(
  index: SearchIndex,
  searchText: string,
  context: TaskContext,
): Task[] {
  const words = foldSearchText(searchText).match(/\S+/g);
  if (!words) return [];
  const tasks = words
    .reduce(
      (entries, word) =>
        entries.filter(entry => entry.foldedText.includes(word)),
      index,
    )
    .map(entry => entry.task);
  return sortTasks(tasks, createDefaultSortKeys(context));
}
