import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { EmptyState } from '../../components/EmptyState';
import { ScanStatus } from '../../components/ScanStatus';
import { SectionLabel } from '../../components/SectionLabel';
import { TaskList } from '../../components/task/TaskList';
import { useScrollProps } from '../../components/useScrollProps';
import type { ViewResult } from '../../core/views/types';
import { useAppSelector } from '../../store/hooks';
import { selectHasLoadedTasks } from '../../store/taskSelectors';
import { spacing } from '../../theme/metrics';

interface FormWithPreviewProps {
  result: ViewResult;
  /** Puts the preview beside the form instead of below it. */
  isWide: boolean;
  children: ReactNode;
}

export function FormWithPreview({
  result,
  isWide,
  children,
}: FormWithPreviewProps) {
  const { contentContainerStyle, ...scrollProps } = useScrollProps();
  if (!isWide) return <Preview result={result} form={children} />;
  return (
    <View style={styles.columns}>
      <ScrollView
        {...scrollProps}
        style={styles.column}
        contentContainerStyle={[contentContainerStyle, styles.form]}
      >
        {children}
      </ScrollView>
      <View style={styles.column}>
        <Preview result={result} />
      </View>
    </View>
  );
}

function Preview({ result, form }: { result: ViewResult; form?: ReactNode }) {
  const { t } = useTranslation();
  const hasLoadedTasks = useAppSelector(selectHasLoadedTasks);
  const error = result.ok ? undefined : result.errors[0];
  const title =
    result.ok && hasLoadedTasks
      ? t('viewEditor.preview.titleWithCount', {
          taskCount: t('tasks.count', { count: result.taskCount }),
        })
      : t('viewEditor.preview.title');
  return (
    <TaskList
      groups={result.ok ? result.groups : undefined}
      header={
        <>
          {form}
          <SectionLabel>{title}</SectionLabel>
          <ScanStatus />
        </>
      }
      empty={
        error ? (
          <EmptyState
            icon="filter"
            title={t(`viewEditor.preview.fix.${error.source}`, {
              lineNumber: error.lineNumber,
            })}
            message={t('viewEditor.preview.fixMessage')}
          />
        ) : (
          hasLoadedTasks && (
            <EmptyState
              icon="filter"
              title={t('viewEditor.preview.emptyTitle')}
              message={t('viewEditor.preview.emptyMessage')}
            />
          )
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  columns: { flex: 1, flexDirection: 'row' },
  column: { flex: 1 },
  form: { gap: spacing.md, paddingRight: spacing.xs },
});
