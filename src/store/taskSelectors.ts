import { createSelector, lruMemoize, weakMapMemoize } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { getParentPath } from '../core/paths';
import type { Task, TaskContext } from '../core/tasks/types';
import { sortTexts } from '../core/views/collation';
import { evaluateView } from '../core/views/evaluateView';
import type { RootState } from './createStore';
import { selectToday } from './sessionSlice';
import { selectSettings, selectView } from './settingsSlice';

const selectIndex = (state: RootState) => state.tasks.index;

/** `false` during the first scan, when an empty list would be misleading. */
export const selectHasLoadedTasks = (state: RootState) =>
  selectIndex(state) !== null;
export const selectRefreshErrorMessage = (state: RootState) =>
  state.tasks.refreshErrorMessage;
/** `null` unless a scan has been reading notes for a noticeable time. */
export const selectScanProgress = (state: RootState) =>
  state.tasks.scanProgress;

const selectTaskLists = createSelector(
  [selectIndex],
  index => index?.shards.map(shard => shard.tasks) ?? [],
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: shallowEqual },
  },
);

/** Every task in scope, in no particular order. */
export const selectAllTasks = createSelector([selectTaskLists], taskLists =>
  ([] as Task[]).concat(...taskLists),
);

/** The directories and notes that the last scan could not read. */
export const selectNoteProblems = createSelector([selectIndex], index =>
  [
    ...(index?.manifest.directoryProblems ?? []),
    ...(index?.shards.flatMap(shard => shard.problems) ?? []),
  ].sort((left, right) => (left.path < right.path ? -1 : 1)),
);

export const selectTaskContext = createSelector(
  [
    (state: RootState) => state.settings.config?.pluginOptions,
    (state: RootState) => selectSettings(state).globalFilter,
    (state: RootState) => selectSettings(state).defaultFormat,
    selectToday,
  ],
  (pluginOptions, globalFilter, defaultFormat, today): TaskContext => ({
    ...pluginOptions,
    globalFilter,
    defaultFormat,
    today,
  }),
);

const evaluateViewOnce = weakMapMemoize(evaluateView);

/** `null` if there is no such view. */
export function selectViewResult(state: RootState, viewId: string) {
  const view = selectView(state, viewId);
  return view
    ? evaluateViewOnce(view, selectAllTasks(state), selectTaskContext(state))
    : null;
}

/** Distinct values, the most frequent first. */
function rankByFrequency(values: readonly string[]): string[] {
  const counts = new Map<string, number>();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts.keys()]
    .sort()
    .sort((left, right) => (counts.get(right) ?? 0) - (counts.get(left) ?? 0));
}

/** Each tag includes its `#`. */
export const selectTags = createSelector([selectAllTasks], tasks =>
  rankByFrequency(tasks.flatMap(task => task.tags)),
);

export const selectHeadings = createSelector([selectAllTasks], tasks =>
  rankByFrequency(tasks.flatMap(task => task.heading ?? [])),
);

/** The directories that contain tasks, with their ancestors, in path order. */
export const selectDirectories = createSelector([selectAllTasks], tasks => {
  const directories = new Set<string>();
  for (const task of tasks) {
    let path = getParentPath(task.path);
    for (; path !== '' && !directories.has(path); path = getParentPath(path)) {
      directories.add(path);
    }
  }
  return sortTexts([...directories]);
});
