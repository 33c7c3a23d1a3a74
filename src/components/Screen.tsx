import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { ScreenFrame, useBottomInset } from './ScreenFrame';
import { StatusSnackbar } from './StatusSnackbar';
import { BottomPaddingContext, useScrollProps } from './useScrollProps';

interface ScreenProps {
  children: ReactNode;
  header?: ReactNode;
  /** Pinned below the content and above the keyboard. */
  footer?: ReactNode;
  /** Drawn over the content's bottom edge: a `FloatingButton` or `Snackbar`. */
  overlay?: ReactNode;
  /** `false` when `children` scroll by themselves, as a virtualized list does. */
  isScrollable?: boolean;
  isWide?: boolean;
}

/** Fits one snackbar, so that a list scrolled to its end does not jump when the bar hides. */
const MIN_OVERLAY_HEIGHT = 88;

export function Screen({
  children,
  header,
  footer,
  overlay,
  isScrollable = true,
  isWide,
}: ScreenProps) {
  const navigation = useNavigation();
  const bottomInset = useBottomInset();
  const [overlayHeight, setOverlayHeight] = useState(0);
  const bottomPadding = footer
    ? overlayHeight
    : bottomInset + Math.max(overlayHeight, MIN_OVERLAY_HEIGHT);
  return (
    <ScreenFrame
      isWide={isWide}
      onEscape={navigation.canGoBack() ? () => navigation.goBack() : undefined}
    >
      {header}
      <View style={styles.body}>
        <BottomPaddingContext value={bottomPadding}>
          {isScrollable ? <ScrollContent>{children}</ScrollContent> : children}
        </BottomPaddingContext>
        <View
          onLayout={event => setOverlayHeight(event.nativeEvent.layout.height)}
          style={[styles.overlay, { bottom: footer ? 0 : bottomInset }]}
        >
          {overlay}
          <StatusSnackbar />
        </View>
      </View>
      {footer && (
        <View
          style={[styles.footer, { paddingBottom: bottomInset + spacing.lg }]}
        >
          {footer}
        </View>
      )}
    </ScreenFrame>
  );
}

function ScrollContent({ children }: { children: ReactNode }) {
  const { contentContainerStyle, ...scrollProps } = useScrollProps();
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  useScrollToTop(scrollRef);
  return (
    <ScrollView
      {...scrollProps}
      ref={scrollRef}
      contentContainerStyle={[contentContainerStyle, styles.content]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md },
  overlay: {
    position: 'absolute',
    left: 0,
    right: 0,
    gap: spacing.md,
    padding: spacing.lg,
    pointerEvents: 'box-none',
  },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.xl,
  },
});
