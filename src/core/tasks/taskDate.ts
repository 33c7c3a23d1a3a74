import type { IsoDate } from '../dates/types';
import type { Task } from './types';

/** The date that badges, due counts and the Today view use. */
export function getTaskDate(
  task: Pick<Task, 'due' | 'scheduled'>,
): IsoDate | null {
  return task.due ?? task.scheduled;
}

export function isTaskOpen(task: Pick<Task, 'status'>): boolean {
  return task.status === 'todo' || task.status === 'in_progress';
}
