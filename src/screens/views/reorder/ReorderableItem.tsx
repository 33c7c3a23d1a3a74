import { createContext, useEffect, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { usePanGesture, type PanGesture } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durations, radius, shadows } from '../../../theme/metrics';
import { useAutoScroll } from './AutoScrollView';
import { findNearestIndex } from './positions';

export const DragGestureContext = createContext<PanGesture | null>(null);

interface ReorderableItemProps {
  children: ReactNode;
  /** `null` until the item is measured. */
  top: number | null;
  /** The item's top for each index at which it can be dropped. */
  dropTops: readonly number[];
  isDragging: boolean;
  onMeasure: (height: number) => void;
  onDrag: (dropIndex: number) => void;
  /** `dropIndex` is `null` if the system cancelled the gesture. */
  onDrop: (dropIndex: number | null) => void;
}

const LIFTED_SCALE = 1.03;
const TIMING = { duration: durations.medium };

export function ReorderableItem({
  children,
  top,
  dropTops,
  isDragging,
  onMeasure,
  onDrag,
  onDrop,
}: ReorderableItemProps) {
  const position = useSharedValue(top);
  /** The item's top relative to the pointer's scrolled position; `null` outside a drag. */
  const grabOffset = useSharedValue<number | null>(null);
  const dropIndex = useSharedValue<number | null>(null);
  const { pointerY, scrollOffset, setActive } = useAutoScroll();
  const maxTop = dropTops.at(-1) ?? 0;

  useEffect(() => {
    if (top !== null && !isDragging) {
      position.set(position.get() === null ? top : withTiming(top, TIMING));
    }
  }, [isDragging, position, top]);

  useEffect(() => {
    if (!isDragging) return;
    setActive(true);
    return () => setActive(false);
  }, [isDragging, setActive]);

  const dragGesture = usePanGesture({
    minDistance: 2,
    onActivate: event => {
      pointerY.set(event.absoluteY);
      grabOffset.set((top ?? 0) - event.absoluteY - scrollOffset.get());
    },
    onUpdate: event => {
      pointerY.set(event.absoluteY);
    },
    onDeactivate: event => {
      const index = event.canceled ? null : dropIndex.get();
      // After a flick, React may never render `isDragging`, so the effect would not run.
      const droppedTop = index === null ? top : dropTops[index];
      position.set(withTiming(droppedTop ?? 0, TIMING));
      scheduleOnRN(onDrop, index);
      grabOffset.set(null);
      dropIndex.set(null);
    },
  });

  useAnimatedReaction(
    () => {
      const offset = grabOffset.get();
      const scrolledPointerY = pointerY.get() + scrollOffset.get();
      return offset === null ? null : offset + scrolledPointerY;
    },
    draggedTop => {
      if (draggedTop === null) {
        return;
      }
      position.set(clamp(draggedTop, 0, maxTop));
      const nearestIndex = findNearestIndex(dropTops, draggedTop);
      if (nearestIndex !== dropIndex.get()) {
        dropIndex.set(nearestIndex);
        scheduleOnRN(onDrag, nearestIndex);
      }
    },
  );

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: position.get() === null ? 0 : 1,
    transform: [
      { translateY: position.get() ?? 0 },
      { scale: withTiming(isDragging ? LIFTED_SCALE : 1, TIMING) },
    ],
  }));

  return (
    <Animated.View
      onLayout={({ nativeEvent }) => {
        // A hidden screen reports a height of 0.
        if (nativeEvent.layout.height > 0) {
          onMeasure(nativeEvent.layout.height);
        }
      }}
      style={[styles.item, isDragging && styles.lifted, animatedStyle]}
    >
      <DragGestureContext value={dragGesture}>{children}</DragGestureContext>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  item: { position: 'absolute', left: 0, right: 0, borderRadius: radius.card },
  lifted: { zIndex: 1, boxShadow: shadows.floating },
});
