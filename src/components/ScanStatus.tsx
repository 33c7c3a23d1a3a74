import { useTranslation } from 'react-i18next';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { refreshVault } from '../store/refreshVault';
import {
  selectHasLoadedTasks,
  selectRefreshErrorMessage,
  selectScanProgress,
} from '../store/taskSelectors';
import { Banner } from './Banner';
import { Progress } from './Progress';

/** The progress of a long or first scan, or the failure of the first. */
export function ScanStatus() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const hasLoadedTasks = useAppSelector(selectHasLoadedTasks);
  const errorMessage = useAppSelector(selectRefreshErrorMessage);
  const progress = useAppSelector(selectScanProgress);
  if (progress) {
    const { scannedCount, totalCount } = progress;
    return (
      <Progress
        label={t('tasks.scan.progress', { scannedCount, totalCount })}
        fraction={scannedCount / totalCount}
      />
    );
  }
  if (hasLoadedTasks) return null;
  return errorMessage === null ? (
    <Progress label={t('tasks.scan.started')} />
  ) : (
    <Banner
      tone="error"
      message={errorMessage}
      action={{
        label: t('common.retry'),
        onPress: () => void dispatch(refreshVault()),
      }}
    />
  );
}
