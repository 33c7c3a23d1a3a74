import type { IsoDate } from '../dates/types';
import type { DateField, Priority, StatusType, Task } from '../tasks/types';

/** `date` is the due date, else the scheduled date. */
export const CONDITION_FIELDS = [
  'date',
  'due',
  'scheduled',
  'start',
  'done',
  'status',
  'tag',
  'priority',
  'path',
  'heading',
  'text',
] as const;
export type ConditionField = (typeof CONDITION_FIELDS)[number];

export const CONDITION_OPERATORS = [
  'is',
  'before',
  'after',
  'between',
  'includes',
  'excludes',
  'has',
  'lacks',
] as const;
export type ConditionOperator = (typeof CONDITION_OPERATORS)[number];

/**
 * `field`, like the keys of `SortRule` and `View.groupBy`, is a plain string:
 * a value that this release does not know fails one view, not the settings file.
 */
export interface Condition {
  field: string;
  operator: ConditionOperator;
  value: string | [string, string];
}

export interface SortRule {
  key: string;
  dir: 'asc' | 'desc';
}

export interface View {
  id: string;
  name: string;
  mode: 'conditions' | 'query';
  combinator: 'all' | 'any' | 'none';
  conditions: Condition[];
  query: string | null;
  sort: SortRule[];
  groupBy: string | null;
}

/** `happens` is the earliest of the start, scheduled and due dates. */
export type DateProperty = DateField | 'date' | 'happens';

export type GroupLabel =
  | { kind: 'date'; property: DateProperty; date: IsoDate | null }
  | { kind: 'invalidDate'; property: DateProperty }
  | { kind: 'overdue' }
  | { kind: 'priority'; priority: Priority }
  | { kind: 'statusType'; statusType: StatusType }
  | { kind: 'status'; isOpen: boolean }
  | { kind: 'recurring'; isRecurring: boolean }
  | { kind: 'urgency'; urgency: number }
  /** `path` is empty for the top level of the vault. */
  | { kind: 'directory'; path: string }
  | { kind: 'heading'; heading: string }
  | { kind: 'backlink'; noteName: string; heading: string }
  | { kind: 'text'; text: string }
  | { kind: 'absent'; property: 'heading' | 'tags' | 'id' | 'recurrence' };

export interface TaskGroup {
  /** Unique within one result, and stable between evaluations. */
  key: string;
  /** One label for each grouping level, outermost first; empty without grouping. */
  labels: GroupLabel[];
  tasks: Task[];
}

export interface ViewMatches {
  /** A task that appears in several groups counts once. */
  taskCount: number;
  /** No group is empty. */
  groups: TaskGroup[];
}

export type QueryErrorCode =
  | 'unknown_instruction'
  | 'unknown_sort_key'
  | 'unknown_group_key'
  | 'invalid_date'
  | 'invalid_priority'
  | 'invalid_status'
  | 'invalid_limit'
  | 'invalid_boolean'
  | 'invalid_regex'
  | 'unsafe_regex'
  | 'unsupported_function'
  | 'unsupported_placeholder'
  | 'unsupported_preset'
  | 'unsupported_condition'
  | 'missing_value'
  | 'query_too_long'
  | 'nesting_too_deep'
  | 'too_many_group_levels';

export interface QueryError {
  code: QueryErrorCode;
  source: 'query' | 'globalQuery' | 'condition' | 'sort' | 'group';
  /** 1-based number of the query line, condition or sort rule. */
  lineNumber: number;
  /** The part of the input that caused the error. */
  text: string;
  suggestion: string | null;
}

export type ViewResult =
  ({ ok: true } & ViewMatches) | { ok: false; errors: QueryError[] };
