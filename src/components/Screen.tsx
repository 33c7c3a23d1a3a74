import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../theme/metrics';
import { ScreenFrame, useBottomInset } from './ScreenFrame';
import { StatusSnackbar } from './StatusSnackbar';
import { OverlayHeightContext, useScrollProps } from './useScrollProps';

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
  return (
    <ScreenFrame
      isWide={isWide}
      onEscape={navigation.canGoBack() ? () => navigation.goBack() : undefined}
    >
      {header}
      <View style={styles.body}>
        <OverlayHeightContext value={overlayHeight}>
          {isScrollable ? (
            <ScrollContent hasFooter={!!footer}>{children}</ScrollContent>
          ) : (
            children
          )}
        </OverlayHeightContext>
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

function ScrollContent({
  children,
  hasFooter,
}: {
  children: ReactNode;
  hasFooter: boolean;
}) {
  const { contentContainerStyle, ...scrollProps } = useScrollProps();
  return (
    <ScrollView
      {...scrollProps}
      contentContainerStyle={[
        contentContainerStyle,
        styles.content,
        hasFooter && styles.contentAboveFooter,
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.md },
  contentAboveFooter: { paddingBottom: spacing.lg },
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
