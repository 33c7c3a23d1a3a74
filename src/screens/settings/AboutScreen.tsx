import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { version } from '../../../package.json';
import { AppLogo } from '../../components/AppLogo';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';
import { BarHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { spacing } from '../../theme/metrics';

export function AboutScreen() {
  const { t } = useTranslation();
  return (
    <Screen header={<BarHeader title={t('settings.about.title')} />}>
      <Card style={styles.identity}>
        <AppLogo size={72} />
        <AppText variant="title">{t('common.appName')}</AppText>
        <AppText
          variant="secondary"
          color="onSurfaceVariant"
          style={styles.tagline}
        >
          {t('settings.about.tagline')}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {t('settings.about.version', { version })}
        </AppText>
      </Card>
      <SectionLabel>{t('settings.about.formatsTitle')}</SectionLabel>
      <Card>
        <AppText variant="secondary">{t('settings.about.formats')}</AppText>
      </Card>
      <SectionLabel>{t('settings.about.creditsTitle')}</SectionLabel>
      <Card>
        <AppText variant="secondary">{t('settings.about.credits')}</AppText>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xl,
  },
  tagline: { textAlign: 'center' },
});
