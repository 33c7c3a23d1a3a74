import { useCallback, useEffect, useState } from 'react';
import type { Task, TaskAction } from '../../core/tasks/types';
import { selectLastChange } from '../../store/feedbackSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { performTaskAction } from '../../store/taskThunks';
import type { PendingChange } from './PendingChangesContext';

const RESULTING_STATUSES = {
  complete: 'done',
  cancel: 'cancelled',
  reopen: 'todo',
} as const;

/** How long changed rows stay after the last write. */
const RETENTION_MS = 900;

const NO_CHANGES: ReadonlyMap<string, PendingChange> = new Map();

/** Performs task actions, and tracks the status changes that lists do not show yet. */
export function usePendingChanges() {
  const dispatch = useAppDispatch();
  const [pendingChanges, setPendingChanges] = useState(NO_CHANGES);
  const isUndoAvailable = useAppSelector(
    state => selectLastChange(state) !== null,
  );

  useEffect(() => {
    const changes = [...pendingChanges.values()];
    if (changes.length === 0 || changes.some(change => !change.isSaved)) {
      return;
    }
    // After Undo, a retained row would show a status that the note no longer has.
    const timer = setTimeout(
      () => setPendingChanges(NO_CHANGES),
      isUndoAvailable ? RETENTION_MS : 0,
    );
    return () => clearTimeout(timer);
  }, [isUndoAvailable, pendingChanges]);

  const performAction = useCallback(
    (task: Task, action: TaskAction) => {
      const request = dispatch(performTaskAction({ task, action }));
      if (action.kind === 'reschedule') {
        return;
      }
      function setChange(change: PendingChange | null) {
        setPendingChanges(previousChanges => {
          const changes = new Map(previousChanges);
          if (change) changes.set(task.id, change);
          else changes.delete(task.id);
          return changes;
        });
      }
      const status = RESULTING_STATUSES[action.kind];
      setChange({ status, isSaved: false, nextOccurrenceDate: null });
      request.unwrap().then(
        ({ nextOccurrenceDate }) =>
          setChange({ status, isSaved: true, nextOccurrenceDate }),
        () => setChange(null),
      );
    },
    [dispatch],
  );

  return { pendingChanges, performAction };
}
