import { PRIORITIES } from '../core/tasks/types';
import {
  DATE_CONDITION_FIELDS,
  STATUS_VALUES,
} from '../core/views/conditionFilter';
import { CONDITION_SORT_KEYS } from '../core/views/conditionOrder';
import { isOneOf } from '../core/views/isOneOf';
import {
  CONDITION_FIELDS,
  type Condition,
  type ConditionOperator,
} from '../core/views/types';
import { t } from './index';
import { getPriorityLabel, getStatusLabel } from './taskLabels';

/** Names a condition field, sort key or group key. An unknown one is returned unchanged. */
export function getPropertyLabel(property: string): string {
  return isOneOf([...CONDITION_FIELDS, ...CONDITION_SORT_KEYS], property)
    ? t(`views.properties.${property}`)
    : property;
}

export function getOperatorLabel(
  field: string,
  operator: ConditionOperator,
): string {
  return t(`views.fieldOperators.${field}.${operator}`, {
    defaultValue: t(`views.operators.${operator}`),
  });
}

export function getValueLabel(field: string, value: string): string {
  if (field === 'status' && isOneOf(STATUS_VALUES, value)) {
    return value === 'open' ? t('views.openStatus') : getStatusLabel(value);
  }
  if (field === 'priority' && isOneOf(PRIORITIES, value)) {
    return getPriorityLabel(value);
  }
  const lacksHash = field === 'tag' && value !== '' && !value.startsWith('#');
  return lacksHash ? `#${value}` : value;
}

function describeValue({ field, value }: Condition): string {
  if (typeof value !== 'string') {
    return t('views.summary.range', { start: value[0], end: value[1] });
  }
  const label = getValueLabel(field, value);
  return field === 'status' || field === 'priority'
    ? label.toLowerCase()
    : label;
}

/** A lower-case phrase, such as "due today or earlier" or "not #someday". */
export function describeCondition(condition: Condition): string {
  const { field, operator } = condition;
  const value = describeValue(condition);
  const isDate = isOneOf(DATE_CONDITION_FIELDS, field);
  const fieldLabel = getPropertyLabel(field === 'date' ? 'due' : field);
  const phraseParts = { field: fieldLabel.toLowerCase(), value };
  if ((operator === 'has' || operator === 'lacks') && (isDate || !value)) {
    const name = isDate ? t(`views.dateNames.${field}`) : phraseParts.field;
    return t(`views.summary.${operator}`, { name });
  }
  if (field === 'tag' || field === 'status') {
    const isNegative = operator === 'excludes' || operator === 'lacks';
    return isNegative ? t('views.summary.not', { value }) : value;
  }
  if ((field === 'date' || field === 'due') && operator === 'before') {
    if (value === 'tomorrow') return t('views.summary.dueByToday');
    if (value === 'in 1 week') return t('views.summary.dueWithinWeek');
  }
  if (isDate && operator === 'is')
    return t('views.summary.dateIs', phraseParts);
  return t('views.summary.condition', {
    ...phraseParts,
    operator: getOperatorLabel(field, operator),
  });
}
