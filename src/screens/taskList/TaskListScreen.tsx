import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { ScanStatus } from '../../components/ScanStatus';
import { Screen } from '../../components/Screen';
import { BarHeader } from '../../components/ScreenHeader';
import { TaskList } from '../../components/task/TaskList';
import { formatQueryError } from '../../i18n/viewLabels';
import type { RootScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import { selectView } from '../../store/settingsSlice';
import {
  selectHasLoadedTasks,
  selectViewResult,
} from '../../store/taskSelectors';
import { spacing } from '../../theme/metrics';
import { MissingViewScreen } from '../../components/view/MissingViewScreen';
import { TaskCounts } from './TaskCounts';

/** The scroll offset at which the title has left the viewport. */
const TITLE_HIDDEN_OFFSET = 36;

export function TaskListScreen({
  navigation,
  route,
}: RootScreenProps<'TaskList'>) {
  const { t } = useTranslation();
  const { viewId } = route.params;
  const view = useAppSelector(state => selectView(state, viewId));
  const result = useAppSelector(state => selectViewResult(state, viewId));
  const hasLoadedTasks = useAppSelector(selectHasLoadedTasks);
  const [isTitleHidden, setIsTitleHidden] = useState(false);

  if (!view || !result) return <MissingViewScreen />;

  const editAction = {
    label: t('tasks.list.editView'),
    onPress: () => navigation.navigate('ViewEditor', { viewId }),
  };
  return (
    <Screen
      isScrollable={false}
      header={
        <BarHeader
          title={isTitleHidden ? view.name : undefined}
          iconActions={<IconButton icon="edit" {...editAction} />}
        />
      }
    >
      <TaskList
        isRefreshable
        groups={result.ok ? result.groups : undefined}
        onScroll={({ nativeEvent }) =>
          setIsTitleHidden(nativeEvent.contentOffset.y > TITLE_HIDDEN_OFFSET)
        }
        header={
          <>
            <View style={styles.title}>
              <AppText role="heading" variant="title">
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

const styles = StyleSheet.create({
  title: { gap: 2, paddingHorizontal: spacing.xs },
});
