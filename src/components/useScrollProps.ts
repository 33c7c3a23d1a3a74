import { spacing } from '../theme/metrics';
import { useBottomInset } from './ScreenFrame';

/** Lets the last row scroll clear of a floating button or snackbar. */
const OVERLAY_CLEARANCE = 88;

/** The margins and keyboard behaviour of a screen's scroll view or list. */
export function useScrollProps() {
  const bottomInset = useBottomInset();
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      paddingHorizontal: spacing.lg,
      paddingBottom: bottomInset + OVERLAY_CLEARANCE,
    },
  } as const;
}
