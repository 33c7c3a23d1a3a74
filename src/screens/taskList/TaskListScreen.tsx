import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ScanStatus } from '../../components/ScanStatus';
import { Screen } from '../../components/Screen';
import { BarHeader } from '../../components/ScreenHeader';
import { TaskList } from '../../components/task/TaskList';
import { getTaskDate, isTaskOpen } from '../../core/tasks/taskDate';
import { getDistinctTasks } from '../../core/views/evaluateView';
import type { TaskGroup, ViewMatches } from '../../core/views/types';
import { formatQueryError } from '../../i18n/viewLabels';
import type { RootScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/sessionSlice';
import { selectView } from '../../store/settingsSlice';
import {
  selectHasLoadedTasks,
  selectViewResult,
} from '../../store/taskSelectors';
import { spacing } from '../../theme/metrics';
import { COMPACT_MAX_FONT_SCALE } from '../../theme/typography';
import { MissingViewScreen } from '../viewEditor/MissingViewScreen';

const NO_GROUPS: TaskGroup[] = [];

export function TaskListScreen({
  navigation,
  route,
}: RootScreenProps<'TaskList'>) {
  const { t } = useTranslation();
  const { viewId } = route.params;
  const view = useAppSelector(state => selectView(state, viewId));
  const result = useAppSelector(state => selectViewResult(state, viewId));
  const hasLoadedTasks = useAppSelector(selectHasLoadedTasks);

  if (!view || !result) return <MissingViewScreen />;

  const editAction = {
    label: t('tasks.list.editView'),
    onPress: () => navigation.navigate('ViewEditor', { viewId }),
  };
  return (
    <Screen
      isScrollable={false}
      header={
        <BarHeader iconActions={<IconButton icon="edit" {...editAction} />} />
      }
    >
      <TaskList
        isRefreshable
        groups={result.ok ? result.groups : NO_GROUPS}
        header={
          <>
            <View style={styles.title}>
              <AppText
                role="heading"
                variant="title"
                maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
              >
                {view.name}
              </AppText>
              {result.ok && hasLoadedTasks && <TaskCounts matches={result} />}
            </View>
            <ScanStatus />
          </>
        }
        empty={
          result.ok ? (
            hasLoadedTasks && (
              <EmptyState
                icon="allDone"
                title={t('tasks.list.emptyTitle')}
                message={t('tasks.list.emptyMessage')}
                action={{
                  label: t('tasks.list.addTask'),
                  icon: 'add',
                  variant: 'tonal',
                  onPress: () =>
                    navigation.popTo('Home', { screen: 'Capture' }),
                }}
              />
            )
          ) : (
            <EmptyState
              icon="warning"
              tone="warning"
              title={t('tasks.list.invalidTitle')}
              message={result.errors.map(formatQueryError).join('\n')}
              action={editAction}
            />
          )
        }
      />
    </Screen>
  );
}

function TaskCounts({ matches }: { matches: ViewMatches }) {
  const { t } = useTranslation();
  const today = useAppSelector(selectToday);
  const overdueCount = useMemo(
    () =>
      getDistinctTasks(matches.groups).filter(
        task => isTaskOpen(task) && (getTaskDate(task) ?? today) < today,
      ).length,
    [matches, today],
  );
  return (
    <AppText variant="secondary" color="onSurfaceVariant">
      {t('tasks.count', { count: matches.taskCount })}
      {overdueCount > 0 &&
        ` · ${t('tasks.overdueCount', { count: overdueCount })}`}
    </AppText>
  );
}

const styles = StyleSheet.create({
  title: { gap: 2, paddingHorizontal: spacing.xs },
});
