import { useWindowDimensions } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 760;

// In points at 100% text size.
const MIN_REGULAR_WIDTH = 370;
const MIN_SIDE_BY_SIDE_WIDTH = 280;
const MIN_REGULAR_HEIGHT = 760;

/** Whether a screen can show two columns. */
export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= MIN_TWO_COLUMN_WIDTH;
}

/** Whether a row must omit its decorations to fit its text. */
export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}

/** Whether large system text requires a row's parts to be stacked vertically. */
export function useIsStackedLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}

/** Whether a screen must omit its illustration to fit its main action. */
export function useIsShortLayout(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < MIN_REGULAR_HEIGHT;
}
