import type { ButtonRow, IconPosition, WidgetButton } from '../WidgetModel';
import type { PaneLayout } from './layout';

const GAP = 6;
const MAX_ROW_HEIGHT = 88;
/** A lower row has no room for an icon above its label. */
const MIN_STACKED_ROW_HEIGHT = 44;
const MOVE_ROW_FRACTION = 0.6;

/** Arranges the action panel's buttons to fill the pane below its header. */
export function createButtonRows(
  moveButtons: WidgetButton[],
  otherButtons: WidgetButton[],
  { bodyHeight, isNarrow, isShort }: PaneLayout,
): ButtonRow[] {
  function createRow(
    buttons: WidgetButton[],
    bodyFraction: number,
    iconPosition: IconPosition,
  ): ButtonRow {
    const height = Math.min(
      Math.floor(bodyHeight * bodyFraction) - GAP,
      MAX_ROW_HEIGHT,
    );
    const isTooLow = iconPosition === 'top' && height < MIN_STACKED_ROW_HEIGHT;
    return {
      buttons,
      height,
      gap: GAP,
      iconPosition: isTooLow ? 'none' : iconPosition,
    };
  }

  if (isNarrow) {
    const rows = [moveButtons.slice(0, 2), moveButtons.slice(2), otherButtons];
    return rows.map(buttons => createRow(buttons, 1 / rows.length, 'none'));
  }
  if (isShort) {
    return [
      createRow(moveButtons, MOVE_ROW_FRACTION, 'top'),
      createRow(otherButtons, 1 - MOVE_ROW_FRACTION, 'left'),
    ];
  }
  const rows = [...moveButtons.map(button => [button]), otherButtons];
  return rows.map(buttons => createRow(buttons, 1 / rows.length, 'left'));
}
