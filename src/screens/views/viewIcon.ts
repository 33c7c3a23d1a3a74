import type { IconName } from '../../components/Icon';
import {
  TEMPLATE_IDS,
  VIEW_TEMPLATES,
  type TemplateId,
} from '../../core/views/templates';
import type { View } from '../../core/views/types';

export const TEMPLATE_ICONS: Record<TemplateId, IconName> = {
  today: 'today',
  thisWeek: 'week',
  highPriority: 'priority',
  noDate: 'inbox',
};

const FIELD_ICONS = new Map<string, IconName>([
  ['date', 'calendar'],
  ['due', 'calendar'],
  ['scheduled', 'calendar'],
  ['start', 'calendar'],
  ['done', 'complete'],
  ['tag', 'tag'],
  ['priority', 'priority'],
  ['path', 'directory'],
  ['heading', 'heading'],
]);

/** A view stores no icon: its mode and first condition select one. */
export function getViewIcon({ mode, conditions: [condition] }: View): IconName {
  if (mode === 'query') return 'code';
  if (condition === undefined) return 'views';
  const templateId = TEMPLATE_IDS.find(id =>
    VIEW_TEMPLATES[id].conditions.some(
      ({ field, operator, value }) =>
        field === condition.field &&
        operator === condition.operator &&
        value === condition.value,
    ),
  );
  return templateId
    ? TEMPLATE_ICONS[templateId]
    : (FIELD_ICONS.get(condition.field) ?? 'filter');
}
