import { createContext, use, useState } from 'react';
import type { IsoDate } from '../../core/dates/types';
import type { TaskStatus } from '../../core/tasks/types';

/** A status change that a row shows before its list is updated. */
export interface PendingChange {
  status: TaskStatus;
  isSaved: boolean;
  nextOccurrenceDate: IsoDate | null;
}

/** Keyed by the id that the task had before the change. */
export const PendingChangesContext = createContext<
  ReadonlyMap<string, PendingChange>
>(new Map());

/**
 * Returns the previous `value` while a change is pending, so that the changed
 * row stays briefly and no row moves during a series of taps. `value` must be
 * a prop or memoized.
 */
export function useRetainedValue<Value>(value: Value): Value {
  const isRetained = use(PendingChangesContext).size > 0;
  const [retainedValue, setRetainedValue] = useState(value);
  if (!isRetained && retainedValue !== value) {
    setRetainedValue(value);
  }
  return isRetained ? retainedValue : value;
}
