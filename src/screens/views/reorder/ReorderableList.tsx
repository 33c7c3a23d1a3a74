import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { spacing } from '../../../theme/metrics';
import { getItemTops, moveItem } from './positions';
import { ReorderableItem } from './ReorderableItem';

interface ReorderableListProps<Item> {
  items: readonly Item[];
  renderItem: (item: Item) => ReactNode;
  onMove: (id: string, toIndex: number) => void;
}

const GAP = spacing.md;

/**
 * Items are positioned absolutely from their measured heights, so that a drop
 * changes the order without a frame in which layout and animation disagree.
 */
export function ReorderableList<Item extends { id: string }>({
  items,
  renderItem,
  onMove,
}: ReorderableListProps<Item>) {
  const [heights, setHeights] = useState<ReadonlyMap<string, number>>(
    new Map(),
  );
  const [drag, setDrag] = useState<{ id: string; index: number } | null>(null);
  const ids = items.map(item => item.id);
  const displayedIds = drag ? moveItem(ids, drag.id, drag.index) : ids;

  function getTops(orderedIds: readonly string[]) {
    return getItemTops(
      orderedIds.map(id => heights.get(id) ?? 0),
      GAP,
    );
  }

  const tops = getTops(displayedIds);
  return (
    <View style={{ height: (tops.at(-1) ?? 0) - GAP }}>
      {items.map((item, index) => {
        const { id } = item;
        return (
          <ReorderableItem
            key={id}
            top={heights.has(id) ? (tops[displayedIds.indexOf(id)] ?? 0) : null}
            dropTops={getTops(ids.filter(otherId => otherId !== id))}
            isDragging={drag?.id === id}
            onMeasure={height =>
              setHeights(previous => new Map(previous).set(id, height))
            }
            onDrag={dropIndex => setDrag({ id, index: dropIndex })}
            onDrop={dropIndex => {
              if (dropIndex !== null && dropIndex !== index) {
                onMove(id, dropIndex);
              }
              setDrag(null);
            }}
          >
            {renderItem(item)}
          </ReorderableItem>
        );
      })}
    </View>
  );
}
