import { useEffect } from 'react';
import { getRescheduleDate } from '../../core/dates/rescheduleDate';
import type { IsoDate } from '../../core/dates/types';
import { t } from '../../i18n';
import { formatShortDate } from '../../i18n/dateLabels';
import { getTaskTitle } from '../../i18n/taskLabels';
import {
  lastChangeDismissed,
  type LastChange,
} from '../../store/feedbackSlice';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/sessionSlice';
import { undoLastChange } from '../../store/taskThunks';
import { UNDO_DURATION_MS } from '../../vault/editNote';
import { useServices } from '../ServicesContext';
import { Snackbar } from '../Snackbar';
import { truncateTitle } from './truncateTitle';

function describeChange(
  { task, action, warning }: LastChange,
  today: IsoDate,
): string {
  const text = truncateTitle(getTaskTitle(task));
  if (action.kind === 'reschedule') {
    const date =
      action.target === 'date'
        ? action.date
        : getRescheduleDate(action.target, today);
    return t('tasks.changes.reschedule', {
      text,
      date: formatShortDate(date, today),
    });
  }
  return warning === 'unreadable_recurrence'
    ? t('tasks.changes.unreadableRecurrence', { text })
    : t(`tasks.changes.${action.kind}`, { text });
}

export function UndoBar({ change }: { change: LastChange }) {
  const { clock } = useServices();
  const dispatch = useAppDispatch();
  const today = useAppSelector(selectToday);

  useEffect(() => {
    const timer = setTimeout(
      () => dispatch(lastChangeDismissed()),
      change.changedAt + UNDO_DURATION_MS - clock.getTime(),
    );
    return () => clearTimeout(timer);
  }, [change.changedAt, clock, dispatch]);

  const undoAction = {
    label: t('common.undo'),
    onPress: () => void dispatch(undoLastChange()),
  };
  return (
    <Snackbar
      message={describeChange(change, today)}
      actions={change.edit ? [undoAction] : []}
      onDismiss={() => dispatch(lastChangeDismissed())}
    />
  );
}
