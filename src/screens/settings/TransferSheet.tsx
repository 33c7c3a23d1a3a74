import { useState, type ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/sheet/Sheet';
import type { ThunkError } from '../../store/createAppThunk';
import { useAppDispatch } from '../../store/hooks';
import { copySettings, pasteSettings } from '../../store/settingsThunks';

function TransferActions() {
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
    <>
      <AppText variant="secondary" color="onSurfaceVariant">
        {t('explanation')}
      </AppText>
      <View>
        <ListRow
          icon="copy"
          label={t('copy')}
          trailingIcon={null}
          onPress={() => showOutcome(copyToClipboard())}
        />
        <Divider />
        <ListRow
          icon="paste"
          label={t('paste')}
          detail={t('pasteDetail')}
          trailingIcon={null}
          onPress={() => showOutcome(pasteFromClipboard())}
        />
      </View>
      {banner && <Banner {...banner} />}
    </>
  );
}

export function TransferSheet({
  isOpen,
  onClose,
}: {
  isOpen: boolean;
  onClose: () => void;
}) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen={isOpen}
      title={t('settings.transfer.label')}
      onClose={onClose}
    >
      <TransferActions />
    </Sheet>
  );
}
