import type { IsoDate } from '../dates/types';
import { getBaseName, removeNoteExtension } from '../paths';
import { normalizeRecurrence } from '../recurrence/normalizeRecurrence';
import { getTaskDate } from '../tasks/taskDate';
import type { Task } from '../tasks/types';
import type { DateProperty } from './types';

export const HAPPENS_FIELDS = ['start', 'scheduled', 'due'] as const;

function getHappensDate({ start, scheduled, due }: Task): IsoDate | null {
  let date = due;
  if (scheduled !== null && (date === null || scheduled < date))
    date = scheduled;
  if (start !== null && (date === null || start < date)) date = start;
  return date;
}

export function createDateGetter(
  property: DateProperty,
): (task: Task) => IsoDate | null {
  if (property === 'date') return getTaskDate;
  if (property === 'happens') return getHappensDate;
  return task => task[property];
}

export function hasInvalidDate(task: Task, property: DateProperty): boolean {
  return (task.invalidDateFields as readonly string[]).includes(property);
}

export function getFileName(task: Task): string {
  return getBaseName(task.path);
}

export function getNoteName(task: Pick<Task, 'path'>): string {
  return removeNoteExtension(getBaseName(task.path));
}

/** The normalized rule, or the empty string. */
export function getRecurrenceText({ recurrence }: Task): string {
  return recurrence === null ? '' : normalizeRecurrence(recurrence);
}

/** Ends in `/`, and is `/` at the top level. */
export function getDirectory({ path }: Task): string {
  return path.slice(0, path.lastIndexOf('/') + 1) || '/';
}

/** The first segment of `getDirectory`. */
export function getRootDirectory({ path }: Task): string {
  return path.slice(0, path.indexOf('/') + 1) || '/';
}

/** The description without the first occurrence of `globalFilter`, even inside a word. */
export function getQueryDescription(
  task: Task,
  globalFilter: string | null,
): string {
  return globalFilter && task.text.includes(globalFilter)
    ? task.text.replace(globalFilter, '').trim()
    : task.text;
}
