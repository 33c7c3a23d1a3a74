import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { ConfirmSheet } from '../../components/sheet/ConfirmSheet';
import { formatErrorMessage } from '../../i18n/errorMessages';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectSettingsProblem } from '../../store/settingsSlice';
import { restoreSettings } from '../../store/settingsThunks';
import { canRestoreSettings } from '../../vault/settings/updateSettings';

export function SettingsProblemBanner() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const problem = useAppSelector(selectSettingsProblem);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (problem === null) return null;

  const cause = formatErrorMessage(problem);
  if (!canRestoreSettings(problem)) {
    return <Banner tone="warning" message={cause} />;
  }
  return (
    <>
      <Banner
        tone="warning"
        message={t('viewList.settingsProblem.banner')}
        action={{
          label: t('viewList.settingsProblem.action'),
          onPress: () => setIsSheetOpen(true),
        }}
      />
      <ConfirmSheet
        isOpen={isSheetOpen}
        title={t('viewList.settingsProblem.title')}
        message={t('viewList.settingsProblem.message', { cause })}
        confirmLabel={t('viewList.settingsProblem.restore')}
        cancelLabel={t('viewList.settingsProblem.keep')}
        onClose={() => setIsSheetOpen(false)}
        onConfirm={() => {
          setIsSheetOpen(false);
          void dispatch(restoreSettings());
        }}
      />
    </>
  );
}
