import { memo, useMemo, type ReactNode } from 'react';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import type { Task } from '../../core/tasks/types';
import type { TaskGroup } from '../../core/views/types';
import { formatGroupLabel } from '../../i18n/viewLabels';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/sessionSlice';
import { durations, spacing } from '../../theme/metrics';
import { CardSlice } from '../CardSlice';
import { Divider } from '../Divider';
import { SectionLabel } from '../SectionLabel';
import { useScrollProps } from '../useScrollProps';
import { useVaultRefreshControl } from '../useVaultRefreshControl';
import { useRetainedValue } from './PendingChangesContext';
import { TaskRow } from './TaskRow';

interface TaskListProps extends Pick<ScrollViewProps, 'onScroll'> {
  groups?: readonly TaskGroup[];
  /** Scrolls with the rows. Its children are separated by the standard gap. */
  header?: ReactNode;
  empty?: ReactNode;
  isRefreshable?: boolean;
}

interface ListItem {
  group: TaskGroup;
  task: Task;
  indexInGroup: number;
}

const NO_GROUPS: TaskGroup[] = [];
const ROW_TRANSITION = LinearTransition.duration(durations.medium);

export function TaskList({
  groups = NO_GROUPS,
  header,
  empty,
  isRefreshable = false,
  onScroll,
}: TaskListProps) {
  const scrollProps = useScrollProps();
  const refreshControl = useVaultRefreshControl();
  const displayedGroups = useRetainedValue(groups);
  const items = useMemo(
    () =>
      displayedGroups.flatMap(group =>
        group.tasks.map((task, indexInGroup) => ({
          group,
          task,
          indexInGroup,
        })),
      ),
    [displayedGroups],
  );
  return (
    <Animated.FlatList
      {...scrollProps}
      onScroll={onScroll}
      data={items}
      keyExtractor={getItemKey}
      renderItem={renderItem}
      itemLayoutAnimation={ROW_TRANSITION}
      initialNumToRender={14}
      windowSize={9}
      // Memoizes the cells, so that typing in the header renders none of them.
      strictMode
      // Clipping would blur a text field in the header on Android.
      removeClippedSubviews={false}
      refreshControl={isRefreshable ? refreshControl : undefined}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={<View style={styles.empty}>{empty}</View>}
    />
  );
}

function getItemKey({ group, task }: ListItem): string {
  return `${group.key}\n${task.id}`;
}

function renderItem({ item }: { item: ListItem }) {
  return <TaskListItem {...item} />;
}

const TaskListItem = memo(function TaskListItem({
  group,
  task,
  indexInGroup,
}: ListItem) {
  const today = useAppSelector(selectToday);
  const label = formatGroupLabel(group, today);
  const isFirst = indexInGroup === 0;
  const isLast = indexInGroup === group.tasks.length - 1;
  return (
    <View style={isFirst && styles.groupStart}>
      {isFirst && label.text !== '' && (
        <SectionLabel
          color={label.tone === 'error' ? 'error' : 'onSurfaceVariant'}
        >
          {label.text}
        </SectionLabel>
      )}
      <CardSlice isFirst={isFirst} isLast={isLast}>
        {!isFirst && <Divider />}
        <TaskRow task={task} headingDate={label.date} />
      </CardSlice>
    </View>
  );
});

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  empty: { paddingTop: spacing.md },
  groupStart: { gap: spacing.md, paddingTop: spacing.md },
});
