import { useScrollToTop } from '@react-navigation/native';
import { createContext, use, useMemo, type ReactNode } from 'react';
import { StyleSheet, type ScrollViewProps } from 'react-native';
import Animated, {
  measure,
  scrollTo,
  useAnimatedRef,
  useAnimatedScrollHandler,
  useFrameCallback,
  useSharedValue,
  type SharedValue,
} from 'react-native-reanimated';
import { useScrollProps } from '../../../components/useScrollProps';
import { spacing } from '../../../theme/metrics';

interface AutoScroll {
  scrollOffset: SharedValue<number>;
  /** The window position of the pointer that drags an item. */
  pointerY: SharedValue<number>;
  setActive: (isActive: boolean) => void;
}

const AutoScrollContext = createContext<AutoScroll | null>(null);

export function useAutoScroll(): AutoScroll {
  const autoScroll = use(AutoScrollContext);
  if (autoScroll === null) {
    throw new Error('useAutoScroll requires an AutoScrollView ancestor');
  }
  return autoScroll;
}

interface AutoScrollViewProps extends Pick<ScrollViewProps, 'refreshControl'> {
  children: ReactNode;
}

const EDGE_HEIGHT = 64;
const POINTS_PER_MILLISECOND = 0.6;

/** While a drag is active, scrolls toward the edge that the pointer is near. */
export function AutoScrollView({
  children,
  refreshControl,
}: AutoScrollViewProps) {
  const scrollRef = useAnimatedRef<Animated.ScrollView>();
  useScrollToTop(scrollRef);
  const { contentContainerStyle } = useScrollProps();
  const scrollOffset = useSharedValue(0);
  const pointerY = useSharedValue(0);
  const scrollHandler = useAnimatedScrollHandler(event => {
    scrollOffset.set(event.contentOffset.y);
  });
  const { setActive } = useFrameCallback(({ timeSincePreviousFrame }) => {
    const viewport = measure(scrollRef);
    if (viewport === null) return;
    const viewportY = pointerY.get() - viewport.pageY;
    const distance = (timeSincePreviousFrame ?? 0) * POINTS_PER_MILLISECOND;
    if (viewportY < EDGE_HEIGHT) {
      scrollTo(scrollRef, 0, Math.max(0, scrollOffset.get() - distance), false);
    } else if (viewportY > viewport.height - EDGE_HEIGHT) {
      scrollTo(scrollRef, 0, scrollOffset.get() + distance, false);
    }
  }, false);
  const autoScroll = useMemo(
    () => ({ scrollOffset, pointerY, setActive }),
    [pointerY, scrollOffset, setActive],
  );
  return (
    <Animated.ScrollView
      refreshControl={refreshControl}
      contentContainerStyle={[contentContainerStyle, styles.content]}
      ref={scrollRef}
      onScroll={scrollHandler}
      scrollEventThrottle={16}
    >
      <AutoScrollContext value={autoScroll}>{children}</AutoScrollContext>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.md } });
