import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { radius, sizes, spacing } from '../../theme/metrics';
import { PINNED_MAX_FONT_SCALE } from '../../theme/typography';
import { createStyleHook } from '../../theme/usePalette';
import { AppText } from '../AppText';
import { Touchable } from '../Touchable';

export interface SheetPanelProps {
  /** Also names the dialog for screen readers. */
  title: string;
  isTitleHidden?: boolean;
  onClose: () => void;
  children?: ReactNode;
  /** Pinned below the scrolling content. */
  footer?: ReactNode;
  /** `false` when `children` scroll by themselves, as a virtualized list does. */
  isScrollable?: boolean;
}

const CLOSE_DISTANCE = 80;
const CLOSE_VELOCITY = 800;

export function SheetPanel({
  title,
  isTitleHidden = false,
  onClose,
  children,
  footer,
  isScrollable = true,
}: SheetPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dragOffset = useSharedValue(0);
  const dragGesture = usePanGesture({
    activeOffsetY: spacing.sm,
    onUpdate: event => {
      dragOffset.set(Math.max(0, event.translationY));
    },
    onDeactivate: event => {
      if (
        event.translationY > CLOSE_DISTANCE ||
        event.velocityY > CLOSE_VELOCITY
      ) {
        scheduleOnRN(onClose);
      } else {
        dragOffset.set(withTiming(0));
      }
    },
  });
  const dragStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: dragOffset.get() }],
  }));
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.container, { paddingTop: insets.top + spacing.xl }]}
    >
      <Animated.View
        collapsable={false}
        onAccessibilityEscape={onClose}
        style={[
          styles.panel,
          { paddingBottom: insets.bottom + spacing.md },
          dragStyle,
        ]}
      >
        {/* On Android a modal is a separate window, outside the app's gesture root. */}
        <GestureHandlerRootView style={styles.header}>
          <GestureDetector gesture={dragGesture}>
            <View collapsable={false}>
              <Touchable
                aria-label={t('common.close')}
                onPress={onClose}
                style={styles.handleButton}
              >
                <View style={styles.handle} />
              </Touchable>
              {!isTitleHidden && (
                <AppText
                  role="heading"
                  variant="heading"
                  numberOfLines={3}
                  maxFontSizeMultiplier={PINNED_MAX_FONT_SCALE}
                  style={styles.title}
                >
                  {title}
                </AppText>
              )}
            </View>
          </GestureDetector>
        </GestureHandlerRootView>
        {isScrollable ? (
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.content, styles.shrinkable]}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

const HORIZONTAL_PADDING = 20;

const useStyles = createStyleHook(colors => ({
  container: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  header: { flexGrow: 0 },
  handleButton: { alignItems: 'center', height: 28, paddingTop: 10 },
  handle: {
    width: 36,
    height: 4,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
    opacity: 0.5,
  },
  title: { paddingHorizontal: HORIZONTAL_PADDING, paddingBottom: spacing.md },
  content: { gap: spacing.md, paddingHorizontal: HORIZONTAL_PADDING },
  shrinkable: { flexShrink: 1 },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xs,
    paddingHorizontal: HORIZONTAL_PADDING,
  },
}));
