import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FeatureRow } from '../../components/FeatureRow';
import { Screen } from '../../components/Screen';
import { BarHeader } from '../../components/ScreenHeader';
import { spacing } from '../../theme/metrics';

const POINTS = [
  { key: 'account', icon: 'privacy' },
  { key: 'directory', icon: 'directory' },
  { key: 'cache', icon: 'lock' },
  { key: 'billing', icon: 'payment' },
] as const;

export function PrivacyScreen() {
  const { t } = useTranslation(undefined, { keyPrefix: 'settings.privacy' });
  return (
    <Screen header={<BarHeader title={t('title')} />}>
      <Card style={styles.card}>
        <AppText role="heading" variant="heading">
          {t('heading')}
        </AppText>
        {POINTS.map(({ key, icon }) => (
          <FeatureRow
            key={key}
            icon={icon}
            title={t(`points.${key}.title`)}
            detail={t(`points.${key}.detail`)}
          />
        ))}
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({ card: { gap: spacing.xl } });
