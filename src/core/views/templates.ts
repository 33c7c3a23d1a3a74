import type { View } from './types';

export const TEMPLATE_IDS = [
  'today',
  'thisWeek',
  'highPriority',
  'noDate',
] as const;
export type TemplateId = (typeof TEMPLATE_IDS)[number];

export const STARTER_TEMPLATE_IDS: readonly TemplateId[] = [
  'today',
  'thisWeek',
];

export const VIEW_TEMPLATES: Record<
  TemplateId,
  Pick<View, 'conditions' | 'sort' | 'groupBy'>
> = {
  today: {
    conditions: [{ field: 'date', operator: 'before', value: 'tomorrow' }],
    sort: [
      { key: 'date', dir: 'asc' },
      { key: 'priority', dir: 'asc' },
    ],
    groupBy: null,
  },
  thisWeek: {
    conditions: [{ field: 'date', operator: 'before', value: 'in 1 week' }],
    sort: [
      { key: 'date', dir: 'asc' },
      { key: 'priority', dir: 'asc' },
    ],
    groupBy: 'date',
  },
  highPriority: {
    conditions: [{ field: 'priority', operator: 'before', value: 'medium' }],
    sort: [
      { key: 'priority', dir: 'asc' },
      { key: 'date', dir: 'asc' },
    ],
    groupBy: null,
  },
  noDate: {
    conditions: [{ field: 'date', operator: 'lacks', value: '' }],
    sort: [{ key: 'priority', dir: 'asc' }],
    groupBy: 'note',
  },
};

/** Random, because devices create views without coordination. */
function createViewId(): string {
  return Math.floor(Math.random() * Number.MAX_SAFE_INTEGER).toString(36);
}

/** Without `fields`, the view lists every open task. */
export function createView(fields: Partial<View> = {}): View {
  return {
    id: createViewId(),
    name: '',
    mode: 'conditions',
    combinator: 'all',
    conditions: [],
    query: null,
    sort: [],
    groupBy: null,
    ...fields,
  };
}
