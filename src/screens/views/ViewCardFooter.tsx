import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import type { QueryError, View as TaskView } from '../../core/views/types';
import { formatQueryError } from '../../i18n/viewLabels';
import { sizes, spacing } from '../../theme/metrics';
import { useIsStackedLayout } from '../../theme/useLayout';

interface ViewCardFooterProps {
  view: TaskView;
  /** `null` if the view is invalid or its tasks are not read yet. */
  taskCount: number | null;
  queryError: QueryError | undefined;
  onShowOptions: () => void;
}

export function ViewCardFooter({
  view,
  taskCount,
  queryError,
  onShowOptions,
}: ViewCardFooterProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isStacked = useIsStackedLayout();
  return (
    <View style={styles.footer}>
      {taskCount ? (
        <Touchable
          aria-label={t('viewList.card.showAllLabel', {
            count: taskCount,
            name: view.name,
          })}
          onPress={() => navigation.navigate('TaskList', { viewId: view.id })}
          style={styles.showAllButton}
        >
          <AppText variant="label" color="primary">
            {t('viewList.card.showAll', { count: taskCount })}
          </AppText>
          <Icon name="chevronRight" color="primary" size={16} />
        </Touchable>
      ) : (
        <AppText
          variant="message"
          color={queryError ? 'error' : 'onSurfaceVariant'}
          style={[styles.status, !isStacked && styles.indentedStatus]}
        >
          {queryError
            ? formatQueryError(queryError)
            : t(`viewList.card.${taskCount === null ? 'waiting' : 'noTasks'}`)}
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
  );
}

const styles = StyleSheet.create({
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
  status: { flex: 1, paddingVertical: spacing.md },
  indentedStatus: { paddingLeft: 48 },
});
