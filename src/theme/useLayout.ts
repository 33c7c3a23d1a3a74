import { useWindowDimensions } from 'react-native';
import { sizes } from './metrics';

/** The narrowest window, in points at 100% text, that fits a label beside a value. */
const MIN_SIDE_BY_SIDE_WIDTH = 280;

export function useIsWideLayout(): boolean {
  return useWindowDimensions().width >= sizes.wideLayoutWidth;
}

/** Whether large system text requires a row's parts to be stacked vertically. */
export function useIsStackedLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}
