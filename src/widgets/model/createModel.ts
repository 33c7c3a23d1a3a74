import type { ViewContent } from '../snapshots/ViewContent';
import type {
  HomeScreenFamily,
  LockScreenFamily,
  WidgetFamily,
  WidgetModel,
  WidgetRequest,
} from '../WidgetModel';
import type { WidgetPrefs } from '../widgetPrefs';
import { createPane } from './createPane';
import { getPaneLayout } from './layout';
import {
  createBlockedLockScreenModel,
  createLockScreenModel,
} from './lockScreenModel';
import { createBlockingPane } from './messagePanes';
import type { BlockingState, PaneSource } from './PaneSource';

export type WidgetSize = Pick<WidgetRequest, 'family' | 'height'>;

export type WidgetSource =
  | { kind: 'blocked'; state: BlockingState }
  | { kind: 'panes'; panes: PaneSource[] }
  | { kind: 'dueTasks'; content: ViewContent };

export function isLockScreenFamily(
  family: WidgetFamily,
): family is LockScreenFamily {
  return ['inline', 'circular', 'rectangular'].includes(family);
}

export function getPaneIndexes(family: WidgetFamily): number[] {
  return family === 'extraLarge' || family === 'extraLargePortrait'
    ? [0, 1]
    : [0];
}

function getBlockingState(source: WidgetSource): BlockingState {
  return source.kind === 'blocked' ? source.state : 'loading';
}

function createHomeScreenModel(
  family: HomeScreenFamily,
  height: number,
  prefs: WidgetPrefs,
  source: WidgetSource,
  time: number,
): WidgetModel {
  const paneHeight = family === 'extraLargePortrait' ? height / 2 : height;
  const layout = getPaneLayout(paneHeight, family === 'small', prefs);
  const panes =
    source.kind === 'panes'
      ? source.panes.map(pane => createPane(pane, layout, time))
      : [createBlockingPane(getBlockingState(source))];
  return { kind: 'homeScreen', family, metrics: layout.metrics, panes };
}

/** What a widget draws at `time`. */
export function createModel(
  { family, height }: WidgetSize,
  prefs: WidgetPrefs,
  source: WidgetSource,
  time: number,
): WidgetModel {
  if (!isLockScreenFamily(family)) {
    return createHomeScreenModel(family, height, prefs, source, time);
  }
  return source.kind === 'dueTasks' && source.content.status === 'ready'
    ? createLockScreenModel(family, source.content.days, time)
    : createBlockedLockScreenModel(family, getBlockingState(source));
}
