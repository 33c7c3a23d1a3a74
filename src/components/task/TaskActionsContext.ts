import { createContext, use } from 'react';
import type { Task } from '../../core/tasks/types';

interface TaskActions {
  /** Completes an open task and reopens a finished one. */
  toggleTask: (task: Task) => void;
  openActionSheet: (task: Task) => void;
}

export const TaskActionsContext = createContext<TaskActions | null>(null);

export function useTaskActions(): TaskActions {
  const taskActions = use(TaskActionsContext);
  if (taskActions === null) {
    throw new Error('useTaskActions requires a TaskActionsProvider');
  }
  return taskActions;
}
