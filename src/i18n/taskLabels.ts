import type { IsoDate } from '../core/dates/types';
import { getDisplayText } from '../core/tasks/displayText';
import { getTaskDate, isTaskOpen } from '../core/tasks/taskDate';
import type { Priority, Task, TaskStatus } from '../core/tasks/types';
import { formatRelativeDate } from './dateLabels';
import { t } from './index';

export type DateTone = 'neutral' | 'primary' | 'error';
export type PriorityTone = 'neutral' | 'primary' | 'warning' | 'error';

export interface DateBadge {
  label: string;
  tone: DateTone;
}

type DatedTask = Pick<Task, 'due' | 'scheduled' | 'status'>;

const PRIORITY_TONES: Record<Priority, PriorityTone> = {
  highest: 'error',
  high: 'error',
  medium: 'warning',
  none: 'neutral',
  low: 'neutral',
  lowest: 'neutral',
};

function getDateTone(task: DatedTask, date: IsoDate, today: IsoDate): DateTone {
  if (!isTaskOpen(task) || date > today) return 'neutral';
  return date === today ? 'primary' : 'error';
}

export function getDateBadge(
  task: DatedTask,
  today: IsoDate,
): DateBadge | null {
  const date = getTaskDate(task);
  if (date === null) return null;
  return {
    label: formatRelativeDate(date, today),
    tone: getDateTone(task, date, today),
  };
}

export function getPriorityTone(priority: Priority): PriorityTone {
  return PRIORITY_TONES[priority];
}

/** "High". */
export function getPriorityLabel(priority: Priority): string {
  return t(`dates.task.priority.${priority}`);
}

export function getStatusLabel(status: TaskStatus): string {
  return t(`dates.task.status.${status}`);
}

/** The display text, or a stand-in for a task that has only fields. */
export function getTaskTitle(task: Pick<Task, 'text'>): string {
  return getDisplayText(task) || t('dates.task.untitled');
}

function describeDate(task: DatedTask, today: IsoDate): string[] {
  const date = getTaskDate(task);
  if (date === null) return [];
  const description = t(task.due ? 'dates.task.due' : 'dates.task.scheduled', {
    date: formatRelativeDate(date, today, 'long'),
  });
  return getDateTone(task, date, today) === 'error'
    ? [t('dates.task.overdue'), description]
    : [description];
}

/** For screen readers: the title, then what the row shows by colour or by icon. */
export function describeTask(
  task: DatedTask & Pick<Task, 'text' | 'priority' | 'recurrence'>,
  today: IsoDate,
  title = getTaskTitle(task),
): string {
  return [
    title,
    task.status !== 'todo' && getStatusLabel(task.status),
    ...describeDate(task, today),
    task.priority !== 'none' &&
      t('dates.task.priorityDescription', {
        priority: getPriorityLabel(task.priority),
      }),
    task.recurrence && t('dates.task.repeats', { rule: task.recurrence }),
  ]
    .filter(Boolean)
    .join(', ');
}
