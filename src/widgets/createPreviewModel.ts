import { getStartOfDayTime } from '../core/dates/isoDate';
import type { Task, TaskContext } from '../core/tasks/types';
import { compileView } from '../core/views/compileView';
import { findMatches } from '../core/views/evaluateView';
import type { View } from '../core/views/types';
import { createDueView } from './dueView';
import {
  createModel,
  getPaneIndexes,
  isLockScreenFamily,
  type WidgetSize,
  type WidgetSource,
} from './model/createModel';
import { flattenGroups, type ViewContent } from './snapshots/ViewContent';
import type { WidgetModel } from './WidgetModel';
import { MAX_ROW_COUNT, type WidgetPrefs } from './widgetPrefs';

export interface PreviewInput extends WidgetSize {
  /** Pane N shows view N. */
  views: View[];
  tasks: readonly Task[];
  context: TaskContext;
  prefs: WidgetPrefs;
}

function evaluateContent(
  view: View,
  { tasks, context }: PreviewInput,
): ViewContent {
  const compiled = compileView(view, context);
  if (!compiled.ok) return { status: 'invalid', errors: compiled.errors };
  const result = findMatches(compiled.compiledView, tasks);
  const day = {
    date: context.today,
    compiledView: compiled.compiledView,
    taskCount: result.taskCount,
    rows: flattenGroups(result.groups).slice(0, MAX_ROW_COUNT),
  };
  return { status: 'ready', revision: 0, days: [day] };
}

function createPreviewSource(input: PreviewInput): WidgetSource {
  const { family, views } = input;
  if (isLockScreenFamily(family)) {
    return {
      kind: 'dueTasks',
      content: evaluateContent(createDueView(), input),
    };
  }
  const [firstView] = views;
  if (!firstView) return { kind: 'blocked', state: 'noViews' };
  return {
    kind: 'panes',
    panes: getPaneIndexes(family).map(paneIndex => {
      const view = views[paneIndex] ?? firstView;
      return {
        // No vault has this id, so `handleTap` ignores a preview's taps.
        origin: { vaultId: '', paneKey: '' },
        views,
        selection: { view, content: evaluateContent(view, input) },
        panel: null,
        actions: [],
        vaultStatus: 'ready',
      };
    }),
  };
}

/** A widget's model from tasks in memory, whatever the entitlement. */
export function createPreviewModel(input: PreviewInput): WidgetModel {
  const time = getStartOfDayTime(input.context.today);
  return createModel(input, input.prefs, createPreviewSource(input), time);
}
