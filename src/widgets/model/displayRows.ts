import { getRescheduleDate } from '../../core/dates/rescheduleDate';
import { isTaskOpen } from '../../core/tasks/taskDate';
import type { Task } from '../../core/tasks/types';
import { createDependencyIndex } from '../../core/views/dependencies';
import { arrangeTasks } from '../../core/views/evaluateView';
import {
  hasQueuedUndo,
  isTaskAction,
  isUndoable,
  type PendingAction,
  type PendingTaskAction,
} from '../queue/PendingAction';
import {
  flattenGroups,
  getRowTasks,
  type DayContent,
  type ViewRow,
} from '../snapshots/ViewContent';
import type { PaneSource } from './PaneSource';

export interface DisplayRow extends ViewRow {
  /** `task` is what the row shows; this is what a tap on it would change. */
  targetTask: Task | null;
  /** The action whose outcome the row shows. */
  action: PendingTaskAction | null;
  isQueued: boolean;
  /** The same in each row of one task. */
  taskKey: string;
}

export interface DisplayRows {
  rows: DisplayRow[];
  /** The view's count plus the changed tasks that are shown but have left it. */
  taskCount: number;
}

interface Change {
  action: PendingTaskAction;
  /** The task as it was before the action. */
  task: Task;
}

function predictOutcome({ action, task }: Change): Task {
  const { command, today } = action.payload;
  if (command.kind === 'reschedule') {
    return { ...task, due: getRescheduleDate(command.target, today) };
  }
  return {
    ...task,
    status: command.kind === 'complete' ? 'done' : 'cancelled',
  };
}

/** The next occurrence of a recurring task is inserted too, but is no outcome. */
function isOutcomeOf(action: PendingTaskAction, task: Task): boolean {
  const insertedLines = action.journal?.change?.edit.insertedLines ?? [];
  return (
    task.path === action.path &&
    insertedLines.includes(task.rawLine) &&
    (action.kind === 'reschedule' || !isTaskOpen(task))
  );
}

function selectChanges(
  actions: PendingAction[],
  state: PendingAction['state'],
): Change[] {
  return actions.filter(isTaskAction).flatMap(action => {
    const { task } = action.payload;
    return task && action.state === state ? { action, task } : [];
  });
}

/** The applied changes whose rows stay in position while Undo is offered. */
function selectHeldChanges(
  { actions, origin }: PaneSource,
  { compiledView }: DayContent,
  time: number,
): Change[] {
  const dependencies = createDependencyIndex();
  const changes = selectChanges(actions, 'applied').filter(
    ({ action, task }) =>
      action.paneKey === origin.paneKey &&
      (isUndoable(action, time) || hasQueuedUndo(actions, action)) &&
      (compiledView.needsDependencies ||
        compiledView.filter(task, dependencies)),
  );
  return changes.filter(
    ({ action }, index) =>
      !changes.slice(index + 1).some(later => isOutcomeOf(action, later.task)),
  );
}

function createCurrentRow(row: ViewRow, queuedChanges: Change[]): DisplayRow {
  const change = queuedChanges.find(({ task }) => task.id === row.task.id);
  return {
    ...row,
    task: change ? predictOutcome(change) : row.task,
    targetTask: change || !isTaskOpen(row.task) ? null : row.task,
    action: change?.action ?? null,
    isQueued: change !== undefined,
    taskKey: row.task.id,
  };
}

function createHeldRow(
  row: ViewRow,
  change: Change,
  outcome: Task | undefined,
  isUndoQueued: boolean,
): DisplayRow {
  const canTap = outcome !== undefined && isTaskOpen(outcome) && !isUndoQueued;
  return {
    ...row,
    task: isUndoQueued ? change.task : predictOutcome(change),
    targetTask: canTap ? outcome : null,
    action: change.action,
    isQueued: isUndoQueued,
    taskKey: change.action.id,
  };
}

/**
 * A day's rows with the outcome of recent and queued actions. Once changed rows
 * would fill all of `visibleRowCount`, only the latest one stays.
 */
export function getDisplayRows(
  source: PaneSource,
  day: DayContent,
  time: number,
  visibleRowCount: number,
): DisplayRows {
  const queuedChanges = selectChanges(source.actions, 'queued');
  const currentTasks = getRowTasks(day.rows);
  const recentChanges = selectHeldChanges(source, day, time);
  const heldChanges = recentChanges
    .slice(recentChanges.length < visibleRowCount ? 0 : -1)
    .map(change => ({
      ...change,
      outcome: currentTasks.find(task => isOutcomeOf(change.action, task)),
    }))
    .filter(
      ({ outcome }) =>
        !queuedChanges.some(({ task }) => task.id === outcome?.id),
    );

  const tasks = [
    ...heldChanges.map(change => change.task),
    ...currentTasks.filter(
      task => !heldChanges.some(change => change.outcome === task),
    ),
  ];
  const rowOrder = { ...day.compiledView, limit: null, groupLimit: null };
  const orderedRows =
    heldChanges.length === 0
      ? day.rows
      : flattenGroups(arrangeTasks(rowOrder, tasks).groups);
  const rows = orderedRows.map(row => {
    const change = heldChanges.find(({ task }) => task === row.task);
    if (!change) return createCurrentRow(row, queuedChanges);
    const isUndoQueued = hasQueuedUndo(source.actions, change.action);
    return createHeldRow(row, change, change.outcome, isUndoQueued);
  });
  return {
    rows,
    taskCount: day.taskCount + tasks.length - currentTasks.length,
  };
}

export function countHiddenTasks(
  { taskCount }: DisplayRows,
  visibleRows: DisplayRow[],
): number {
  return taskCount - new Set(visibleRows.map(row => row.taskKey)).size;
}
