import { useEffect } from 'react';
import type Animated from 'react-native-reanimated';
import {
  measure,
  scrollTo,
  useFrameCallback,
  useScrollOffset,
  type AnimatedRef,
  type SharedValue,
} from 'react-native-reanimated';

export type ScrollViewRef = AnimatedRef<Animated.ScrollView>;

const EDGE_HEIGHT = 64;
const POINTS_PER_MILLISECOND = 0.6;

/** While `isActive`, scrolls toward the edge that `pointerY` is near. Returns the scroll offset. */
export function useAutoScroll(
  scrollRef: ScrollViewRef,
  pointerY: SharedValue<number>,
  isActive: boolean,
): SharedValue<number> {
  const scrollOffset = useScrollOffset(scrollRef);
  const frameCallback = useFrameCallback(({ timeSincePreviousFrame }) => {
    const viewport = measure(scrollRef);
    if (viewport === null) {
      return;
    }
    const viewportY = pointerY.get() - viewport.pageY;
    const distance = (timeSincePreviousFrame ?? 0) * POINTS_PER_MILLISECOND;
    if (viewportY < EDGE_HEIGHT) {
      scrollTo(scrollRef, 0, Math.max(0, scrollOffset.get() - distance), false);
    } else if (viewportY > viewport.height - EDGE_HEIGHT) {
      scrollTo(scrollRef, 0, scrollOffset.get() + distance, false);
    }
  }, false);

  useEffect(() => frameCallback.setActive(isActive), [frameCallback, isActive]);

  return scrollOffset;
}
