import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatErrorMessage } from '../i18n/errorMessages';
import type { LoginItem, LoginItemStatus } from '../services/AppServices';
import { noticeShown } from '../store/feedbackSlice';
import { useAppDispatch } from '../store/hooks';
import { SwitchRow } from './SwitchRow';

export function LoginItemRow({ loginItem }: { loginItem: LoginItem }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const [status, setStatus] = useState<LoginItemStatus>('disabled');

  useEffect(() => {
    void loginItem.getStatus().then(setStatus);
  }, [loginItem]);

  function setEnabled(isEnabled: boolean) {
    loginItem
      .setEnabled(isEnabled)
      .then(setStatus, (error: unknown) =>
        dispatch(noticeShown({ message: formatErrorMessage(error) })),
      );
  }

  return (
    <SwitchRow
      icon="power"
      label={t('common.loginItem.label')}
      detail={t(
        status === 'requires_approval'
          ? 'common.loginItem.requiresApproval'
          : 'common.loginItem.detail',
      )}
      isOn={status !== 'disabled'}
      onChange={setEnabled}
    />
  );
}
