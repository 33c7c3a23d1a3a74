import { useWindowDimensions } from 'react-native';

/** The width, in points at 100% text, that fits the chips and a daily note's path. */
const MIN_REGULAR_WIDTH = 370;

export function useIsNarrowLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
