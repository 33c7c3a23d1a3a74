import { useMemo, useState, type ReactNode } from 'react';
import { isTaskOpen } from '../../core/tasks/taskDate';
import type { Task } from '../../core/tasks/types';
import { PendingChangesContext } from './PendingChangesContext';
import { TaskActionSheet } from './TaskActionSheet';
import { TaskActionsContext } from './TaskActionsContext';
import { usePendingChanges } from './usePendingChanges';

/** Mounts the one action sheet that every task row of the app opens. */
export function TaskActionsProvider({ children }: { children: ReactNode }) {
  const [sheetTask, setSheetTask] = useState<Task | null>(null);
  const { pendingChanges, performAction } = usePendingChanges();
  const taskActions = useMemo(
    () => ({
      openActionSheet: setSheetTask,
      toggleTask: (task: Task) =>
        performAction(task, { kind: isTaskOpen(task) ? 'complete' : 'reopen' }),
    }),
    [performAction],
  );
  return (
    <TaskActionsContext value={taskActions}>
      <PendingChangesContext value={pendingChanges}>
        {children}
      </PendingChangesContext>
      <TaskActionSheet
        task={sheetTask}
        onAction={performAction}
        onClose={() => setSheetTask(null)}
      />
    </TaskActionsContext>
  );
}
