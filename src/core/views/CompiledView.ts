import type { Task } from '../tasks/types';
import type { DependencyIndex } from './dependencies';
import type { GroupLabel, QueryError } from './types';

export type TaskFilter = (task: Task, dependencies: DependencyIndex) => boolean;

/** The values of one key are all strings or all numbers. `null` sorts last. */
export type SortValue = string | number | null;

export interface Ordering {
  /** Strings compare as natural-language text instead of by code unit. */
  isCollated?: boolean;
  isReversed?: boolean;
}

export interface SortKey extends Ordering {
  getValue: (task: Task) => SortValue;
}

export interface Grouper extends Ordering {
  /** An array of distinct values puts the task in several groups. */
  getValue: (task: Task) => SortValue | string[];
  /** `task` is any task of the group that has `value`. */
  getLabel: (task: Task, value: SortValue) => GroupLabel;
}

/** The form that conditions and queries share. */
export interface CompiledView {
  filter: TaskFilter;
  /** `filter` reads `dependencies`, which must then cover the whole vault. */
  needsDependencies: boolean;
  /** A total order: the view's keys, then the default keys. */
  sortKeys: SortKey[];
  groupers: Grouper[];
  limit: number | null;
  groupLimit: number | null;
}

export type CompileResult =
  | { ok: true; compiledView: CompiledView }
  | { ok: false; errors: QueryError[] };
