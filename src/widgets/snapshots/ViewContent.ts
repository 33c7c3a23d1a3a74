import type { IsoDate } from '../../core/dates/types';
import type { Task } from '../../core/tasks/types';
import type { CompiledView } from '../../core/views/CompiledView';
import type { GroupLabel, QueryError, TaskGroup } from '../../core/views/types';

/** A task has one row in each of its groups. */
export interface ViewRow {
  groupKey: string;
  labels: GroupLabel[];
  task: Task;
}

/** The count and the first rows that `evaluateView` gives for one date. */
export interface DayContent {
  date: IsoDate;
  compiledView: CompiledView;
  taskCount: number;
  rows: ViewRow[];
}

export type ViewContent =
  | { status: 'ready'; revision: number; days: DayContent[] }
  | { status: 'invalid'; errors: QueryError[] }
  /** The index is not built, and the view has no earlier snapshot. */
  | { status: 'loading' };

export function flattenGroups(groups: TaskGroup[]): ViewRow[] {
  return groups.flatMap(({ key, labels, tasks }) =>
    tasks.map(task => ({ groupKey: key, labels, task })),
  );
}

/** A task read from JSON is a separate object in each of its rows. */
export function getRowTasks(rows: ViewRow[]): Task[] {
  return [...new Map(rows.map(({ task }) => [task.id, task])).values()];
}

/** The content for `date`, or the last one if `date` is later than all of them. */
export function findDay<Day extends { date: IsoDate }>(
  days: Day[],
  date: IsoDate,
): Day | undefined {
  return days.find(day => day.date >= date) ?? days.at(-1);
}
