import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../sheet/ConfirmSheet';
import type { View } from '../../core/views/types';

interface DeleteViewSheetProps {
  /** `null` closes the sheet. */
  view: View | null;
  onClose: () => void;
  /** Called after `onClose`. */
  onConfirm: (view: View) => void;
}

export function DeleteViewSheet({
  view,
  onClose,
  onConfirm,
}: DeleteViewSheetProps) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      isOpen={view !== null}
      title={t('viewList.deleteTitle', { name: view?.name ?? '' })}
      message={t('viewList.deleteMessage')}
      confirmLabel={t('viewList.deleteConfirm')}
      isDestructive
      onClose={onClose}
      onConfirm={() => {
        onClose();
        if (view) onConfirm(view);
      }}
    />
  );
}
