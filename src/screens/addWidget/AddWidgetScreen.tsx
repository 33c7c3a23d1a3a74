import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { BarHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
import { SegmentedControl } from '../../components/SegmentedControl';
import { useServices } from '../../components/ServicesContext';
import { useSubscriptionStatus } from '../../components/subscription/useSubscriptionStatus';
import type { RootScreenProps } from '../../navigation/types';
import { SIZE_OPTIONS, SizePreview, type SizeOption } from './SizePreview';
import { StepList } from './StepList';

export function AddWidgetScreen({ navigation }: RootScreenProps<'AddWidget'>) {
  const { t } = useTranslation(undefined, {
    keyPrefix: 'subscription.addWidget',
  });
  const { platform } = useServices();
  const subscription = useSubscriptionStatus();
  const [size, setSize] = useState<SizeOption>('medium');
  const sizeOptions = SIZE_OPTIONS.filter(
    option => option !== 'lockScreen' || platform === 'ios',
  ).map(option => ({
    value: option,
    label: t(`shortSizes.${option}`),
    accessibilityLabel: t(`sizes.${option}`),
  }));
  return (
    <Screen
      header={<BarHeader title={t('title')} />}
      footer={
        !subscription.isActive && (
          <Button
            label={subscription.title}
            onPress={() => navigation.navigate('Paywall')}
          />
        )
      }
    >
      <SegmentedControl
        label={t('size')}
        options={sizeOptions}
        value={size}
        onChange={setSize}
      />
      <SizePreview size={size} />
      <AppText
        variant="secondary"
        color="onSurfaceVariant"
        style={styles.description}
      >
        <AppText variant="bodyStrong">{t(`sizes.${size}`)}</AppText>
        {'\n'}
        {t(`descriptions.${size}`)}
      </AppText>
      <SectionLabel>{t('stepsTitle')}</SectionLabel>
      <StepList
        steps={t(`steps.${size === 'lockScreen' ? size : platform}`, {
          returnObjects: true,
        })}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  description: { textAlign: 'center' },
});
