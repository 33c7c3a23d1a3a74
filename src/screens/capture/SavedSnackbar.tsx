import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Snackbar } from '../../components/Snackbar';
import { getNoteName } from '../../core/views/taskProperties';
import { selectConfirmedCapture } from '../../store/captureSelectors';
import { confirmationDismissed } from '../../store/captureSlice';
import { undoCapture } from '../../store/captureThunks';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { openNote } from '../../store/noteThunks';
import { UNDO_DURATION_MS } from '../../vault/editNote';

export function SavedSnackbar() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const capture = useAppSelector(selectConfirmedCapture);

  useEffect(() => {
    if (!capture) return;
    const timer = setTimeout(
      () => dispatch(confirmationDismissed()),
      UNDO_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [capture, dispatch]);

  if (!capture) return null;
  const { id, path, heading, templateProblem } = capture;
  return (
    <Snackbar
      key={id}
      message={t(`capture.saved.${templateProblem ?? 'message'}`, {
        note: getNoteName({ path }),
      })}
      actions={[
        {
          label: t('capture.saved.openNote'),
          onPress: () => void dispatch(openNote({ path, heading })),
        },
        {
          label: t('common.undo'),
          onPress: () => void dispatch(undoCapture()),
        },
      ]}
      onDismiss={() => dispatch(confirmationDismissed())}
    />
  );
}
