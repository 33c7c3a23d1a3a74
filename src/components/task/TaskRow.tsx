import { memo, use } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';
import type { IsoDate } from '../../core/dates/types';
import { getDisplaySegments } from '../../core/tasks/displayText';
import { getTaskDate, isTaskOpen } from '../../core/tasks/taskDate';
import type { Task } from '../../core/tasks/types';
import {
  describeTask,
  getDateBadge,
  getTaskTitle,
} from '../../i18n/taskLabels';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/sessionSlice';
import { spacing } from '../../theme/metrics';
import { useIsNarrowLayout, useIsStackedLayout } from '../../theme/useLayout';
import { usePalette } from '../../theme/usePalette';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { Touchable } from '../Touchable';
import {
  PendingChangesContext,
  type PendingChange,
} from './PendingChangesContext';
import { useTaskActions } from './TaskActionsContext';
import { ROW_PADDING, TaskCheckbox } from './TaskCheckbox';
import { TaskDetails } from './TaskDetails';

interface TaskRowProps {
  task: Task;
  /** One line of text, without the note and tags. */
  isCompact?: boolean;
  /** The date that the row's heading names. A badge for it is omitted. */
  headingDate?: IsoDate | null;
}

/** Reads the context here, so that another row's change skips the memoized content. */
export function TaskRow(props: TaskRowProps) {
  const pendingChange = use(PendingChangesContext).get(props.task.id);
  return <TaskRowContent {...props} pendingChange={pendingChange} />;
}

const TaskRowContent = memo(function TaskRowContent({
  task,
  isCompact = false,
  headingDate = null,
  pendingChange,
}: TaskRowProps & { pendingChange: PendingChange | undefined }) {
  const { t } = useTranslation();
  const colors = usePalette();
  const isStacked = useIsStackedLayout();
  const isNarrow = useIsNarrowLayout();
  const today = useAppSelector(selectToday);
  const { toggleTask, openActionSheet } = useTaskActions();
  const status = pendingChange?.status ?? task.status;
  const isOpen = isTaskOpen({ status });
  const text = getTaskTitle(task);
  const segments = getDisplaySegments(task);
  const badge =
    getTaskDate(task) === headingDate ? null : getDateBadge(task, today);
  const isPending = pendingChange !== undefined;
  return (
    <View style={styles.row}>
      <TaskCheckbox
        label={text}
        status={status}
        priority={task.priority}
        onPress={() => !isPending && toggleTask(task)}
      />
      <Touchable
        aria-label={describeTask(task, today, text)}
        accessibilityHint={t('tasks.rowHint')}
        disabled={isPending}
        onPress={() => openActionSheet(task)}
        style={styles.body}
      >
        <View
          style={[
            styles.summary,
            !isStacked && styles.summaryRow,
            isNarrow && !isStacked && !isCompact && styles.wrappedSummary,
          ]}
        >
          <AppText
            color={isOpen ? 'onSurface' : 'onSurfaceVariant'}
            numberOfLines={isCompact && !isStacked ? 1 : 4}
            style={[styles.text, !isOpen && styles.finishedText]}
          >
            {segments.length === 0 && text}
            {segments.map((segment, index) => (
              <Text
                key={index}
                style={segment.isLink && isOpen && { color: colors.primary }}
              >
                {segment.text}
              </Text>
            ))}
          </AppText>
          {badge && <Badge {...badge} />}
        </View>
        {!isCompact && (
          <TaskDetails
            task={task}
            displayText={text}
            nextOccurrenceDate={pendingChange?.nextOccurrenceDate ?? null}
          />
        )}
      </Touchable>
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  body: { flex: 1, gap: 2, paddingVertical: ROW_PADDING },
  summary: { alignItems: 'flex-start', columnGap: spacing.sm, rowGap: 2 },
  summaryRow: { flexDirection: 'row' },
  // The badge moves below text that needs the full width.
  wrappedSummary: { flexWrap: 'wrap' },
  text: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
  finishedText: { textDecorationLine: 'line-through' },
});
