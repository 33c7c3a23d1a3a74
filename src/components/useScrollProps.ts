import { createContext, use } from 'react';
import { spacing } from '../theme/metrics';
import { useBottomInset } from './ScreenFrame';

/** The height of the screen's floating button and snackbar, with their margins. */
export const OverlayHeightContext = createContext(0);

/** Fits one snackbar, so that a list scrolled to its end does not jump when the bar hides. */
const MIN_BOTTOM_PADDING = 88;

/** The margins and keyboard behaviour of a screen's scroll view or list. */
export function useScrollProps() {
  const bottomInset = useBottomInset();
  const overlayHeight = use(OverlayHeightContext);
  return {
    keyboardDismissMode: 'interactive',
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      paddingHorizontal: spacing.lg,
      paddingBottom: bottomInset + Math.max(overlayHeight, MIN_BOTTOM_PADDING),
    },
  } as const;
}
