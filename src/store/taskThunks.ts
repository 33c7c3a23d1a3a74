import { nanoid } from '@reduxjs/toolkit';
import type { Task, TaskAction } from '../core/tasks/types';
import {
  UNDO_DURATION_MS,
  undoNoteEdit,
  writeTaskAction,
} from '../vault/editNote';
import {
  isTransientProblem,
  toVaultProblem,
  VaultError,
} from '../vault/VaultError';
import { createNotifyingThunk, type ThunkApi } from './createAppThunk';
import {
  changeRecorded,
  lastChangeDismissed,
  selectLastChange,
  type LastChange,
} from './feedbackSlice';
import { loadToday } from './loadState';
import { isVaultOpen, requireSession } from './session';
import { syncNote } from './syncThunks';
import { selectTaskContext } from './taskSelectors';

const DOUBLE_TAP_INTERVAL_MS = 1000;

interface TaskRequest {
  task: Task;
  action: TaskAction;
}

function getRequestKey({ task, action }: TaskRequest): string {
  return JSON.stringify([task.id, action]);
}

async function applyRequest(
  request: TaskRequest,
  api: ThunkApi,
): Promise<LastChange> {
  const { dispatch, getState, extra } = api;
  const { task, action } = request;
  const { environment } = requireSession(getState(), extra);
  loadToday(api);
  const context = selectTaskContext(getState());
  try {
    const { edit, nextOccurrenceDate, warning } = await writeTaskAction(
      environment.vault,
      { task, action, context },
    );
    const changedAt = extra.clock.getTime();
    const change = {
      id: nanoid(),
      task,
      action,
      edit,
      nextOccurrenceDate,
      warning,
      changedAt,
    };
    if (isVaultOpen(environment, extra)) dispatch(changeRecorded(change));
    return change;
  } finally {
    // After a refusal, this shows the note as it is now.
    if (isVaultOpen(environment, extra)) await dispatch(syncNote(task.path));
  }
}

/**
 * Resolves once the note and the store have the change. A repeated tap resolves
 * to the first one's result: the next occurrence of a recurring task can have
 * the same line and id, so the conflict check would not refuse it.
 */
export const performTaskAction = createNotifyingThunk(
  'tasks/performTaskAction',
  (request: TaskRequest, api) => {
    const { clock, runtime } = api.extra;
    const key = getRequestKey(request);
    const pendingChange = runtime.pendingTaskActions.get(key);
    if (pendingChange) return pendingChange;

    const lastChange = selectLastChange(api.getState());
    const isRepeated =
      lastChange !== null &&
      getRequestKey(lastChange) === key &&
      clock.getTime() - lastChange.changedAt < DOUBLE_TAP_INTERVAL_MS;
    if (isRepeated) return lastChange;

    const change = applyRequest(request, api).finally(() =>
      runtime.pendingTaskActions.delete(key),
    );
    runtime.pendingTaskActions.set(key, change);
    return change;
  },
);

export const undoLastChange = createNotifyingThunk(
  'tasks/undoLastChange',
  async (_: void, { dispatch, getState, extra }) => {
    const change = selectLastChange(getState());
    dispatch(lastChangeDismissed());
    if (!change?.edit) return;
    const { path } = change.task;
    if (extra.clock.getTime() - change.changedAt > UNDO_DURATION_MS) {
      throw new VaultError('undo_expired', path);
    }
    const { environment } = requireSession(getState(), extra);
    try {
      await undoNoteEdit(environment.vault, { path, edit: change.edit });
    } catch (error) {
      const canRetry =
        isTransientProblem(toVaultProblem(error, path)) &&
        isVaultOpen(environment, extra) &&
        selectLastChange(getState()) === null;
      if (canRetry) dispatch(changeRecorded(change));
      throw error;
    } finally {
      await dispatch(syncNote(path));
    }
  },
);
