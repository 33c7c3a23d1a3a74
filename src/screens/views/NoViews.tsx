import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { evaluateView } from '../../core/views/evaluateView';
import { TEMPLATE_IDS, type TemplateId } from '../../core/views/templates';
import { createTemplateView } from '../../i18n/viewLabels';
import type { ThunkError } from '../../store/createAppThunk';
import { noticeShown } from '../../store/feedbackSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { saveView } from '../../store/settingsThunks';
import {
  selectAllTasks,
  selectHasLoadedTasks,
  selectTaskContext,
} from '../../store/taskSelectors';
import { TEMPLATE_ICONS } from './viewIcon';

export function NoViews({ action }: { action: ButtonProps }) {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        icon="views"
        title={t('viewList.empty.title')}
        message={t('viewList.empty.message')}
        action={action}
      />
      <SectionLabel>{t('viewList.empty.templates')}</SectionLabel>
      <ListCard>
        {TEMPLATE_IDS.map(templateId => (
          <TemplateRow key={templateId} templateId={templateId} />
        ))}
      </ListCard>
    </>
  );
}

function TemplateRow({ templateId }: { templateId: TemplateId }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const tasks = useAppSelector(selectAllTasks);
  const context = useAppSelector(selectTaskContext);
  const hasLoadedTasks = useAppSelector(selectHasLoadedTasks);
  // One id per row, so that a double tap saves one view.
  const view = useMemo(() => createTemplateView(templateId), [templateId]);
  const result = useMemo(
    () => evaluateView(view, tasks, context),
    [context, tasks, view],
  );

  function addView() {
    dispatch(saveView(view))
      .unwrap()
      .catch((error: ThunkError) => dispatch(noticeShown(error)));
  }

  return (
    <ListRow
      icon={TEMPLATE_ICONS[templateId]}
      label={view.name}
      value={
        result.ok && hasLoadedTasks
          ? t('tasks.count', { count: result.taskCount })
          : undefined
      }
      trailingIcon="add"
      onPress={addView}
    />
  );
}
