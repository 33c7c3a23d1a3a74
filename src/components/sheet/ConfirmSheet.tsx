import { useTranslation } from 'react-i18next';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Sheet, type SheetProps } from './Sheet';

interface ConfirmSheetProps extends Pick<
  SheetProps,
  'isOpen' | 'title' | 'onClose' | 'onHidden'
> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** The caller closes the sheet. */
  onConfirm: () => void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      {...sheetProps}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'destructive' : 'filled'}
            onPress={onConfirm}
          />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            variant="neutral"
            onPress={sheetProps.onClose}
          />
        </>
      }
    >
      <AppText color="onSurfaceVariant">{message}</AppText>
    </Sheet>
  );
}
