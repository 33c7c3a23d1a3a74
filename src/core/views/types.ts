export const CONDITION_FIELDS = [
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
