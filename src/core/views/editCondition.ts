import { DATE_CONDITION_FIELDS, OPERATORS_BY_FIELD } from './conditionFilter';
import { isOneOf } from './isOneOf';
import type { Condition, ConditionField, ConditionOperator } from './types';

const DEFAULT_RANGE_END = 'in 1 week';

function getDefaultValue(field: string): string {
  if (isOneOf(DATE_CONDITION_FIELDS, field)) return 'today';
  if (field === 'status') return 'open';
  return field === 'priority' ? 'high' : '';
}

export function requiresValue(operator: ConditionOperator): boolean {
  return operator !== 'has' && operator !== 'lacks';
}

/** The value is empty for a field that has no sensible default. */
export function createCondition(field: ConditionField): Condition {
  const [operator] = OPERATORS_BY_FIELD[field];
  return { field, operator, value: getDefaultValue(field) };
}

/** A change between two date fields keeps the operator and the value. */
export function changeField(
  condition: Condition,
  field: ConditionField,
): Condition {
  const isCompatible =
    field === condition.field ||
    (isOneOf(DATE_CONDITION_FIELDS, field) &&
      isOneOf(DATE_CONDITION_FIELDS, condition.field));
  return isCompatible ? { ...condition, field } : createCondition(field);
}

/** Converts the value to the shape that `operator` needs. */
export function changeOperator(
  condition: Condition,
  operator: ConditionOperator,
): Condition {
  if (!requiresValue(operator)) return { ...condition, operator, value: '' };
  const [firstValue, endValue] = [condition.value].flat();
  const value = firstValue || getDefaultValue(condition.field);
  if (operator !== 'between') return { ...condition, operator, value };
  const range: [string, string] =
    condition.operator === 'before'
      ? ['today', value]
      : [value, endValue ?? DEFAULT_RANGE_END];
  return { ...condition, operator, value: range };
}

/** `valueIndex` is 1 for the end of a range, else 0. */
export function changeValue(
  condition: Condition,
  valueIndex: number,
  text: string,
): Condition {
  const { value } = condition;
  if (typeof value === 'string') return { ...condition, value: text };
  return {
    ...condition,
    value: valueIndex === 0 ? [text, value[1]] : [value[0], text],
  };
}
