import { createContext, use } from 'react';
import { Platform } from 'react-native';
import { spacing } from '../theme/metrics';

/** The padding that keeps the last row clear of the screen's overlay and safe area. */
export const BottomPaddingContext = createContext(0);

/** The margins and keyboard behaviour of a screen's scroll view or list. */
export function useScrollProps() {
  return {
    // Android has no interactive dismissal.
    keyboardDismissMode: Platform.OS === 'android' ? 'on-drag' : 'interactive',
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: {
      paddingHorizontal: spacing.lg,
      paddingBottom: use(BottomPaddingContext),
    },
  } as const;
}
