import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { getTaskDate, isTaskOpen } from '../../core/tasks/taskDate';
import { getDistinctTasks } from '../../core/views/evaluateView';
import type { ViewMatches } from '../../core/views/types';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/sessionSlice';

export function TaskCounts({ matches }: { matches: ViewMatches }) {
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
