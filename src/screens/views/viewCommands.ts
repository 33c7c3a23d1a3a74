import type { IconName } from '../../components/Icon';

export type ViewCommand = 'edit' | 'moveUp' | 'moveDown' | 'delete';

export const COMMAND_ICONS: Record<ViewCommand, IconName> = {
  edit: 'edit',
  moveUp: 'arrowUp',
  moveDown: 'arrowDown',
  delete: 'delete',
};

/** The commands for the view at `index`, in its options sheet and for screen readers. */
export function getViewCommands(
  index: number,
  viewCount: number,
): ViewCommand[] {
  return [
    'edit',
    ...(index > 0 ? (['moveUp'] as const) : []),
    ...(index < viewCount - 1 ? (['moveDown'] as const) : []),
    'delete',
  ];
}
