import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';

/** While `hasChanges`, asks before any gesture, button or link closes the screen. */
export function DiscardChangesSheet({ hasChanges }: { hasChanges: boolean }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(
    null,
  );
  const confirmedAction = useRef<NavigationAction | null>(null);
  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

  /** Removing the screen earlier would unmount the sheet during its animation. */
  function dispatchConfirmedAction() {
    if (confirmedAction.current) navigation.dispatch(confirmedAction.current);
    confirmedAction.current = null;
  }

  return (
    <ConfirmSheet
      isOpen={blockedAction !== null}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      isDestructive
      onClose={() => setBlockedAction(null)}
      onConfirm={() => {
        confirmedAction.current = blockedAction;
        setBlockedAction(null);
      }}
      onHidden={dispatchConfirmedAction}
    />
  );
}
