import { useDeferredValue, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { ScanStatus } from '../../components/ScanStatus';
import { Screen } from '../../components/Screen';
import { BarHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { TaskList } from '../../components/task/TaskList';
import { TextField } from '../../components/TextField';
import { useDebouncedValue } from '../../components/useDebouncedValue';
import { groupTasks } from '../../core/views/orderTasks';
import { createSearchIndex, searchTasks } from '../../core/views/searchTasks';
import { useAppSelector } from '../../store/hooks';
import {
  selectAllTasks,
  selectHasLoadedTasks,
  selectTaskContext,
} from '../../store/taskSelectors';
import { spacing } from '../../theme/metrics';

const SEARCH_DELAY_MS = 250;

export function SearchScreen() {
  const { t } = useTranslation();
  // Deferred, so that building the index delays neither the transition nor a tap.
  const tasks = useDeferredValue(useAppSelector(selectAllTasks), []);
  const context = useAppSelector(selectTaskContext);
  const hasLoadedTasks = useAppSelector(selectHasLoadedTasks);
  const [inputText, setInputText] = useState('');
  const searchText = useDebouncedValue(inputText.trim(), SEARCH_DELAY_MS);
  const index = useMemo(() => createSearchIndex(tasks), [tasks]);
  const groups = useMemo(
    () => groupTasks(searchTasks(index, searchText, context), []),
    [index, searchText, context],
  );
  const matchCount = groups[0]?.tasks.length ?? 0;
  const emptyState = searchText === '' ? 'introduction' : 'empty';
  return (
    <Screen
      isScrollable={false}
      header={<BarHeader title={t('viewEditor.search.title')} />}
    >
      <View style={styles.field}>
        <TextField
          label={t('viewEditor.search.label')}
          placeholder={t('viewEditor.search.label')}
          icon="search"
          value={inputText}
          onChangeText={setInputText}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          isClearable
          isLabelHidden
        />
      </View>
      <TaskList
        groups={groups}
        header={
          <>
            <ScanStatus />
            {matchCount > 0 && (
              <SectionLabel>
                {t('tasks.count', { count: matchCount })}
              </SectionLabel>
            )}
          </>
        }
        empty={
          hasLoadedTasks && (
            <EmptyState
              icon="search"
              title={t(`viewEditor.search.${emptyState}Title`)}
              message={t(`viewEditor.search.${emptyState}Message`)}
            />
          )
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
