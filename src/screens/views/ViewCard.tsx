import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { useRetainedValue } from '../../components/task/TaskActionsContext';
import { TaskRow } from '../../components/task/TaskRow';
import { Touchable } from '../../components/Touchable';
import type { Task } from '../../core/tasks/types';
import type { TaskGroup, View as TaskView } from '../../core/views/types';
import { formatQueryError } from '../../i18n/viewLabels';
import { useAppSelector } from '../../store/hooks';
import {
  selectHasLoadedTasks,
  selectViewResult,
} from '../../store/taskSelectors';
import { sizes, spacing } from '../../theme/metrics';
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
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasLoadedTasks = useAppSelector(selectHasLoadedTasks);
  const result = useRetainedValue(
    useAppSelector(state => selectViewResult(state, view.id)),
  );
  const matches = result?.ok && hasLoadedTasks ? result : null;
  const queryError = result?.ok === false ? result.errors[0] : undefined;
  const count = matches?.taskCount ?? 0;
  return (
    <Card role="group" aria-label={view.name} style={styles.card}>
      <ViewCardHeader
        view={view}
        taskCount={matches && count}
        commands={commands}
        onCommand={onCommand}
      />
      <View style={styles.rows}>
        {getFirstTasks(matches?.groups ?? []).map(task => (
          <TaskRow key={task.id} task={task} isCompact />
        ))}
      </View>
      <View style={styles.footer}>
        {count > 0 ? (
          <Touchable
            aria-label={t('viewList.card.showAllLabel', {
              count,
              name: view.name,
            })}
            onPress={() => navigation.navigate('TaskList', { viewId: view.id })}
            style={styles.showAllButton}
          >
            <AppText variant="label" color="primary">
              {t('viewList.card.showAll', { count })}
            </AppText>
            <Icon name="chevronRight" color="primary" size={16} />
          </Touchable>
        ) : (
          <AppText
            variant="message"
            color={queryError ? 'error' : 'onSurfaceVariant'}
            style={styles.status}
          >
            {queryError
              ? formatQueryError(queryError)
              : t(`viewList.card.${matches ? 'noTasks' : 'waiting'}`)}
          </AppText>
        )}
        <IconButton
          icon="more"
          label={t('viewList.card.options', { name: view.name })}
          color="onSurfaceVariant"
          size={20}
          onPress={onShowOptions}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 10, paddingBottom: 0 },
  rows: { paddingLeft: 7 },
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    marginTop: -spacing.xs,
    marginRight: -14,
  },
  showAllButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    minHeight: sizes.touchTarget,
    paddingLeft: 41,
  },
  status: { flex: 1, paddingLeft: 48, paddingVertical: spacing.md },
});
