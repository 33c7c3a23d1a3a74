import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppLogo } from '../../components/AppLogo';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FeatureRow } from '../../components/FeatureRow';
import { Screen } from '../../components/Screen';
import type { RootScreenProps } from '../../navigation/types';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { selectPhase, selectWelcomeNotice } from '../../store/sessionSlice';
import { chooseVault } from '../../store/sessionThunks';
import { spacing } from '../../theme/metrics';
import { useIsWideLayout } from '../../theme/useLayout';
import { WelcomeHero } from './WelcomeHero';

const FEATURE_ICONS = ['complete', 'notes', 'lock'] as const;
const WIDE_CONTENT_WIDTH = 420;

export function WelcomeScreen({ navigation }: RootScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  const dispatch = useAppDispatch();
  const phase = useAppSelector(selectPhase);
  const notice = useAppSelector(selectWelcomeNotice);
  const [isChoosing, setIsChoosing] = useState(false);

  useEffect(() => {
    if (phase === 'setup') navigation.navigate('Setup');
  }, [navigation, phase]);

  async function openPicker() {
    setIsChoosing(true);
    await dispatch(chooseVault());
    setIsChoosing(false);
  }

  return (
    <Screen
      footer={
        <View style={[styles.content, isWide && styles.wideFooter]}>
          {notice && !isChoosing && (
            <Banner tone="warning" message={t(`setup.welcome.${notice}`)} />
          )}
          <Button
            icon="directoryOpen"
            label={t('setup.welcome.chooseVault')}
            isLoading={isChoosing}
            onPress={() => void openPicker()}
          />
        </View>
      }
    >
      <View style={[styles.content, isWide && styles.wideContent]}>
        <View style={styles.brand}>
          <AppLogo size={32} />
          <AppText variant="heading">{t('common.appName')}</AppText>
        </View>
        <WelcomeHero />
        <View style={styles.pitch}>
          <AppText role="heading" variant="title">
            {t('setup.welcome.title')}
          </AppText>
          {FEATURE_ICONS.map(icon => (
            <FeatureRow
              key={icon}
              icon={icon}
              title={t(`setup.welcome.features.${icon}.title`)}
              detail={t(`setup.welcome.features.${icon}.detail`)}
            />
          ))}
        </View>
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md },
  wideContent: {
    width: WIDE_CONTENT_WIDTH,
    alignSelf: 'center',
    marginVertical: 'auto',
  },
  wideFooter: { width: WIDE_CONTENT_WIDTH, alignSelf: 'center' },
  brand: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    padding: spacing.sm,
    paddingTop: spacing.md,
  },
  pitch: { gap: spacing.lg, padding: spacing.sm },
});
