import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  noticeDismissed,
  selectLastChange,
  selectNotice,
  type Notice,
} from '../store/feedbackSlice';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { shareNotePath } from '../store/noteThunks';
import { refreshVault } from '../store/refreshVault';
import { Snackbar } from './Snackbar';
import { UndoBar } from './task/UndoBar';

const NOTICE_DURATION_MS = 10_000;

/** The store's notice, or else the Undo bar, on the focused screen only. */
export function StatusSnackbar() {
  const isFocused = useIsFocused();
  const notice = useAppSelector(selectNotice);
  const lastChange = useAppSelector(selectLastChange);
  if (!isFocused) return null;
  if (notice) return <NoticeBar key={notice.id} notice={notice} />;
  return lastChange && <UndoBar key={lastChange.id} change={lastChange} />;
}

function NoticeBar({ notice }: { notice: Notice }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  useEffect(() => {
    const timer = setTimeout(
      () => dispatch(noticeDismissed()),
      NOTICE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [dispatch]);

  function getActions() {
    const { code, path } = notice;
    if (code === 'task_changed' || code === 'vault_unreachable') {
      const onPress = () => {
        dispatch(noticeDismissed());
        void dispatch(refreshVault());
      };
      return [{ label: t('tasks.refresh'), onPress }];
    }
    if (code === 'no_notes_app' && path) {
      const onPress = () => void dispatch(shareNotePath(path));
      return [{ label: t('tasks.sharePath'), onPress }];
    }
    return [];
  }

  return (
    <Snackbar
      message={notice.message}
      actions={getActions()}
      onDismiss={() => dispatch(noticeDismissed())}
    />
  );
}
