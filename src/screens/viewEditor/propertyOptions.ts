import type { IconName } from '../../components/Icon';
import type { Option } from '../../components/sheet/OptionList';
import type { ConditionSortKey } from '../../core/views/conditionOrder';
import type { ConditionField } from '../../core/views/types';
import { t } from '../../i18n';
import { getPropertyLabel } from '../../i18n/conditionLabels';

type Property = ConditionField | ConditionSortKey;

const PROPERTY_ICONS: Record<Property, IconName> = {
  date: 'today',
  due: 'calendar',
  scheduled: 'clock',
  start: 'tomorrow',
  done: 'allDone',
  created: 'add',
  status: 'complete',
  tag: 'tag',
  priority: 'priority',
  urgency: 'warning',
  path: 'directory',
  folder: 'directory',
  note: 'note',
  heading: 'heading',
  text: 'textSize',
};

/** The picker row of a condition field, sort key or group key. */
export function createPropertyOption<Value extends Property>(
  value: Value,
): Option<Value> {
  const property: Property = value;
  const hasDetail = property === 'date' || property === 'path';
  return {
    value,
    label: getPropertyLabel(value),
    icon: PROPERTY_ICONS[value],
    detail: hasDetail ? t(`viewEditor.details.${property}`) : undefined,
  };
}
