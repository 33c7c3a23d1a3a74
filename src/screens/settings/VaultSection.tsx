import { useNavigation } from '@react-navigation/native';
import type { TFunction } from 'i18next';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { SectionLabel } from '../../components/SectionLabel';
import { summarizeDestination } from '../../i18n/captureLabels';
import { useAppSelector } from '../../store/hooks';
import { selectSettings } from '../../store/settingsSlice';
import type { VaultSettings } from '../../vault/settings/settingsSchema';
import { TransferSheet } from './TransferSheet';

function summarizeDirectories(
  { includeFolders, excludeDirectories }: VaultSettings,
  t: TFunction,
): string {
  if (includeFolders.length > 0)
    return t('settings.includedDirectories', { count: includeFolders.length });
  if (excludeDirectories.length > 0)
    return t('settings.excludedDirectories', {
      count: excludeDirectories.length,
    });
  return t('settings.wholeVault');
}

export function VaultSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const settings = useAppSelector(selectSettings);
  const [isTransferOpen, setIsTransferOpen] = useState(false);
  return (
    <>
      <SectionLabel>{t('settings.vaultSection')}</SectionLabel>
      <ListCard>
        <ListRow
          icon="filter"
          label={t('settings.scope')}
          value={[summarizeDirectories(settings, t), settings.globalFilter]
            .filter(Boolean)
            .join(' · ')}
          onPress={() => navigation.navigate('Scope')}
        />
        <ListRow
          icon="capture"
          label={t('settings.captureDestination')}
          value={summarizeDestination(settings.capture)}
          onPress={() => navigation.navigate('CaptureDestination')}
        />
        <ListRow
          icon="devices"
          label={t('settings.transfer.label')}
          detail={t('settings.transfer.hint')}
          onPress={() => setIsTransferOpen(true)}
        />
      </ListCard>
      <TransferSheet
        isOpen={isTransferOpen}
        onClose={() => setIsTransferOpen(false)}
      />
    </>
  );
}
