import { StyleSheet, View } from 'react-native';
import { stripMarkdown } from '../../core/markdown/plainText';
import type { Task } from '../../core/tasks/types';
import { getNoteName } from '../../core/views/taskProperties';
import { getDateBadge, getTaskTitle } from '../../i18n/taskLabels';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/sessionSlice';
import { spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Badge } from '../Badge';
import { TaskCheckbox } from './TaskCheckbox';

interface TaskSummaryProps {
  task: Task;
  onToggle: () => void;
}

/** The head of the action sheet: the whole text, its location and its repeat rule. */
export function TaskSummary({ task, onToggle }: TaskSummaryProps) {
  const today = useAppSelector(selectToday);
  const title = getTaskTitle(task);
  const badge = getDateBadge(task, today);
  const noteName = getNoteName(task);
  const heading = stripMarkdown(task.heading ?? '');
  const location =
    heading === '' || heading === noteName
      ? noteName
      : `${noteName} › ${heading}`;
  return (
    <View style={styles.summary}>
      <TaskCheckbox
        label={title}
        status={task.status}
        priority={task.priority}
        onPress={onToggle}
      />
      <View style={styles.body}>
        <View style={styles.titleBlock}>
          <AppText role="heading" variant="heading" style={styles.title}>
            {title}
          </AppText>
          {badge && <Badge {...badge} />}
        </View>
        <AppText variant="caption" color="onSurfaceVariant">
          {task.recurrence ? `${location} · ${task.recurrence}` : location}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { flexDirection: 'row', marginTop: -spacing.sm },
  body: {
    flex: 1,
    gap: spacing.xs,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
  // The badge moves below a title that needs the full width.
  titleBlock: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'flex-start',
    columnGap: spacing.sm,
    rowGap: spacing.xs,
  },
  title: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
});
