import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/sheet/Sheet';
import type { ThunkError } from '../../store/createAppThunk';
import { useAppDispatch } from '../../store/hooks';
import { copySettings, pasteSettings } from '../../store/settingsThunks';

interface TransferSheetProps {
  isOpen: boolean;
  onClose: () => void;
}

export function TransferSheet({ isOpen, onClose }: TransferSheetProps) {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.transfer' });
  const dispatch = useAppDispatch();
  const [banner, setBanner] = useState<ComponentProps<typeof Banner> | null>(
    null,
  );

  function showOutcome(successMessage: Promise<string>) {
    successMessage.then(
      message => setBanner({ tone: 'success', message }),
      ({ message }: ThunkError) => setBanner({ tone: 'error', message }),
    );
  }

  async function copyToClipboard() {
    await dispatch(copySettings()).unwrap();
    return t('copied');
  }

  async function pasteFromClipboard() {
    const { viewCount } = await dispatch(pasteSettings()).unwrap();
    return t('pasted', { count: viewCount });
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('label')}
      footer={banner && <Banner {...banner} />}
      onClose={onClose}
      onHidden={() => setBanner(null)}
    >
      <AppText variant="secondary" color="onSurfaceVariant">
        {t('explanation')}
      </AppText>
      <ListCard isFlush>
        <ListRow
          icon="copy"
          label={t('copy')}
          trailingIcon={null}
          onPress={() => showOutcome(copyToClipboard())}
        />
        <ListRow
          icon="paste"
          label={t('paste')}
          detail={t('pasteDetail')}
          trailingIcon={null}
          onPress={() => showOutcome(pasteFromClipboard())}
        />
      </ListCard>
    </Sheet>
  );
}
