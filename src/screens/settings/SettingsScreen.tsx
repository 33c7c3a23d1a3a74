import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { TitleHeader } from '../../components/ScreenHeader';
import { SubscriptionCard } from './SubscriptionCard';
import { DeviceSection } from './DeviceSection';
import { SubscriptionRows } from './SubscriptionRows';
import { VaultSection } from './VaultSection';

export function SettingsScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen header={<TitleHeader title={t('settings.title')} />}>
      <SubscriptionCard onPress={() => navigation.navigate('Paywall')} />
      <VaultSection />
      <DeviceSection />
      <SubscriptionRows />
      <ListCard>
        <ListRow
          icon="privacy"
          label={t('settings.privacy.title')}
          value={t('settings.privacy.summary')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="info"
          label={t('settings.about.title')}
          onPress={() => navigation.navigate('About')}
        />
      </ListCard>
    </Screen>
  );
}
