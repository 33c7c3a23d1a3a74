import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../theme/metrics';
import { createStyleHook } from '../theme/usePalette';

/** The tab bar already covers the bottom safe area. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

interface ScreenFrameProps {
  children: ReactNode;
  isWide?: boolean;
  /** Handles the Escape key and VoiceOver's escape gesture. */
  onEscape?: () => void;
}

/** Background, top and side safe areas, keyboard avoidance and maximum width. */
export function ScreenFrame({
  children,
  isWide = false,
  onEscape,
}: ScreenFrameProps) {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    // Android needs `padding` too: an edge-to-edge window is not resized.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-useBottomInset()}
      style={[
        styles.frame,
        { paddingTop: top, paddingLeft: left, paddingRight: right },
      ]}
    >
      <View
        collapsable={false}
        onAccessibilityEscape={onEscape}
        style={[styles.column, isWide && styles.wideColumn]}
      >
        {children}
      </View>
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook(colors => ({
  frame: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth },
  wideColumn: { maxWidth: sizes.maxWideContentWidth },
}));
