import type { DateField, Priority, TaskFormat } from './types';

export type FieldName =
  DateField | 'priority' | 'recurrence' | 'id' | 'dependsOn' | 'onCompletion';

const DATE_FIELDS = new Set<FieldName>([
  'due',
  'scheduled',
  'start',
  'created',
  'done',
  'cancelled',
]);

export function isDateField(name: FieldName): name is DateField {
  return DATE_FIELDS.has(name);
}

export const PRIORITY_EMOJI: Record<Exclude<Priority, 'none'>, string> = {
  highest: '🔺',
  high: '⏫',
  medium: '🔼',
  low: '🔽',
  lowest: '⏬',
};

interface FieldSyntax {
  /** All are read; the first is written. */
  emoji: readonly string[];
  dataviewKey: string;
}

export const FIELD_SYNTAX: Record<FieldName, FieldSyntax> = {
  id: { emoji: ['🆔'], dataviewKey: 'id' },
  dependsOn: { emoji: ['⛔'], dataviewKey: 'dependsOn' },
  priority: { emoji: Object.values(PRIORITY_EMOJI), dataviewKey: 'priority' },
  recurrence: { emoji: ['🔁'], dataviewKey: 'repeat' },
  onCompletion: { emoji: ['🏁'], dataviewKey: 'onCompletion' },
  created: { emoji: ['➕'], dataviewKey: 'created' },
  start: { emoji: ['🛫'], dataviewKey: 'start' },
  scheduled: { emoji: ['⏳', '⌛'], dataviewKey: 'scheduled' },
  due: { emoji: ['📅', '📆', '🗓'], dataviewKey: 'due' },
  cancelled: { emoji: ['❌'], dataviewKey: 'cancelled' },
  done: { emoji: ['✅'], dataviewKey: 'completion' },
};

/** Every emoji that starts a field. */
export const FIELD_EMOJI = Object.values(FIELD_SYNTAX).flatMap(
  ({ emoji }) => emoji,
);

/** One field as it is written in a line. The priority `none` has no field. */
export function formatField(
  name: FieldName,
  value: string,
  format: TaskFormat,
): string {
  const { emoji, dataviewKey } = FIELD_SYNTAX[name];
  if (name === 'priority' && value === 'none') return '';
  if (format === 'dataview') return `[${dataviewKey}:: ${value}]`;
  if (name === 'priority')
    return PRIORITY_EMOJI[value as keyof typeof PRIORITY_EMOJI];
  return `${emoji[0]} ${value}`;
}
