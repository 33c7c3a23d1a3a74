import type { CompiledView } from '../../core/views/CompiledView';
import { arrangeTasks } from '../../core/views/evaluateView';
import { MAX_ROW_COUNT } from '../widgetPrefs';
import type { Snapshot } from './Snapshot';
import { flattenGroups, getRowTasks, type DayContent } from './ViewContent';

/** Rows beyond the required ones, so that most taps need no other shard. */
export const SPARE_ROW_COUNT = 24;

/** A grouped view with a higher limit would need too large a snapshot. */
const MAX_RETAINED_LIMIT = 100;

/** Which rows of a view its snapshots keep. */
export interface Retention {
  /** A snapshot has the first rows of this view. */
  rowOrder: CompiledView;
  requiredRowCount: number;
  /** Whether one shard's rows can be replaced without reading the other shards. */
  isMergeable: boolean;
}

/** A limit applies before grouping, so each task within it affects the first rows. */
function getRetainedLimit({ limit, groupers }: CompiledView): number | null {
  return groupers.length > 0 && limit !== null && limit <= MAX_RETAINED_LIMIT
    ? limit
    : null;
}

export function getRetention(view: CompiledView): Retention {
  const retainedLimit = getRetainedLimit(view);
  if (retainedLimit !== null) {
    return {
      rowOrder: { ...view, groupers: [], limit: null, groupLimit: null },
      requiredRowCount: retainedLimit,
      isMergeable: true,
    };
  }
  const isMergeable =
    view.groupLimit === null &&
    (view.limit === null || view.groupers.length === 0);
  return {
    rowOrder: isMergeable ? { ...view, limit: null } : view,
    requiredRowCount: MAX_ROW_COUNT,
    isMergeable,
  };
}

/** Applies the limits and groups that `rowOrder` leaves out. */
export function resolveSnapshot(
  view: CompiledView,
  snapshot: Snapshot,
): Pick<DayContent, 'taskCount' | 'rows'> {
  if (getRetainedLimit(view) !== null) {
    const { taskCount, groups } = arrangeTasks(
      view,
      getRowTasks(snapshot.rows),
    );
    return { taskCount, rows: flattenGroups(groups) };
  }
  const limit =
    view.groupers.length === 0 ? (view.limit ?? Infinity) : Infinity;
  return {
    taskCount: Math.min(snapshot.taskCount, limit),
    rows: snapshot.rows.slice(0, limit),
  };
}
