import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { useRetainedValue } from '../../components/task/PendingChangesContext';
import { TaskRow } from '../../components/task/TaskRow';
import type { Task } from '../../core/tasks/types';
import type { TaskGroup, View as TaskView } from '../../core/views/types';
import { useAppSelector } from '../../store/hooks';
import {
  selectHasLoadedTasks,
  selectViewResult,
} from '../../store/taskSelectors';
import { ViewCardFooter } from './ViewCardFooter';
import { ViewCardHeader } from './ViewCardHeader';
import type { ViewCommand } from './viewCommands';

interface ViewCardProps {
  view: TaskView;
  commands: readonly ViewCommand[];
  onCommand: (command: ViewCommand) => void;
  onShowOptions: () => void;
}

const PREVIEW_TASK_COUNT = 3;

/** A task that is in several groups appears once. */
function getFirstTasks(groups: readonly TaskGroup[]): Task[] {
  const tasks = groups
    .slice(0, PREVIEW_TASK_COUNT)
    .flatMap(group => group.tasks.slice(0, PREVIEW_TASK_COUNT));
  return [...new Set(tasks)].slice(0, PREVIEW_TASK_COUNT);
}

export function ViewCard({
  view,
  commands,
  onCommand,
  onShowOptions,
}: ViewCardProps) {
  const hasLoadedTasks = useAppSelector(selectHasLoadedTasks);
  const result = useRetainedValue(
    useAppSelector(state => selectViewResult(state, view.id)),
  );
  const matches = result?.ok && hasLoadedTasks ? result : null;
  const taskCount = matches?.taskCount ?? null;
  return (
    <Card role="group" aria-label={view.name} style={styles.card}>
      <ViewCardHeader
        view={view}
        taskCount={taskCount}
        commands={commands}
        onCommand={onCommand}
      />
      <View style={styles.rows}>
        {getFirstTasks(matches?.groups ?? []).map(task => (
          <TaskRow key={task.id} task={task} isCompact />
        ))}
      </View>
      <ViewCardFooter
        view={view}
        taskCount={taskCount}
        queryError={result?.ok === false ? result.errors[0] : undefined}
        onShowOptions={onShowOptions}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 10, paddingBottom: 0 },
  rows: { paddingLeft: 7 },
});
