import type { StatusDefinition, StatusType, TaskStatus } from './types';

const BUILT_IN_STATUSES: readonly StatusDefinition[] = [
  { symbol: ' ', name: 'Todo', type: 'TODO' },
  { symbol: 'x', name: 'Done', type: 'DONE' },
  { symbol: '/', name: 'In Progress', type: 'IN_PROGRESS' },
  { symbol: '-', name: 'Cancelled', type: 'CANCELLED' },
  { symbol: 'X', name: 'Done', type: 'DONE' },
  { symbol: '\u00A0', name: 'Todo', type: 'TODO' },
];
const BUILT_IN_STATUS_BY_SYMBOL = new Map(
  BUILT_IN_STATUSES.map(status => [status.symbol, status]),
);

export const TASK_STATUS_BY_TYPE: Record<StatusType, TaskStatus> = {
  TODO: 'todo',
  ON_HOLD: 'todo',
  IN_PROGRESS: 'in_progress',
  DONE: 'done',
  // The Tasks plugin counts a non-task as done, which keeps it out of open lists.
  NON_TASK: 'done',
  CANCELLED: 'cancelled',
};

export function getStatusDefinition(
  symbol: string,
  customStatuses: readonly StatusDefinition[] | undefined,
): StatusDefinition {
  return (
    customStatuses?.find(status => status.symbol === symbol) ??
    BUILT_IN_STATUS_BY_SYMBOL.get(symbol) ?? {
      symbol,
      name: 'Unknown',
      type: 'TODO',
    }
  );
}

const DEFAULT_SYMBOLS = { TODO: ' ', DONE: 'x', CANCELLED: '-' } as const;
export type WritableStatusType = keyof typeof DEFAULT_SYMBOLS;

/** The usual symbol of `type`, unless the vault gives that symbol another type. */
export function getStatusSymbol(
  type: WritableStatusType,
  customStatuses: readonly StatusDefinition[] | undefined,
): string {
  const symbol = DEFAULT_SYMBOLS[type];
  if (getStatusDefinition(symbol, customStatuses).type === type) return symbol;
  return customStatuses?.find(status => status.type === type)?.symbol ?? symbol;
}
