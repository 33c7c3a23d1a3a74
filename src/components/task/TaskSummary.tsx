import { StyleSheet, View } from 'react-native';
import { getBaseName, removeNoteExtension } from '../../core/paths';
import { stripMarkdown } from '../../core/markdown/plainText';
import type { Task } from '../../core/tasks/types';
import { getDateBadge, getTaskTitle } from '../../i18n/taskLabels';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/sessionSlice';
import { spacing } from '../../theme/metrics';
import { useIsStackedLayout } from '../../theme/useLayout';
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
  const isStacked = useIsStackedLayout();
  const title = getTaskTitle(task);
  const badge = getDateBadge(task, today);
  const noteName = removeNoteExtension(getBaseName(task.path));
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
        <View style={[styles.titleBlock, !isStacked && styles.row]}>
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
  body: { flex: 1, paddingTop: spacing.md, paddingBottom: spacing.xs },
  titleBlock: { alignItems: 'flex-start', columnGap: spacing.sm },
  row: { flexDirection: 'row' },
  title: { flexGrow: 1, flexShrink: 1, maxWidth: '100%' },
});
