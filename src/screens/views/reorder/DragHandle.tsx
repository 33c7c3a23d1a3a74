import { use } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Icon } from '../../../components/Icon';
import { sizes } from '../../../theme/metrics';
import { DragGestureContext } from './ReorderableItem';

/** Hidden from screen readers: the item offers move actions instead. */
export function DragHandle() {
  const dragGesture = use(DragGestureContext);
  if (dragGesture === null) {
    throw new Error('DragHandle requires a ReorderableList ancestor');
  }
  return (
    <GestureDetector gesture={dragGesture}>
      <View
        aria-hidden
        collapsable={false}
        testID="drag-handle"
        style={styles.handle}
      >
        <Icon name="drag" color="outline" size={20} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  handle: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
