import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Screen } from '../../components/Screen';
import { BarHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/SectionLabel';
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
  );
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
      <View role="radiogroup" aria-label={t('size')} style={styles.sizes}>
        {sizeOptions.map(option => (
          <Chip
            key={option}
            label={t(`sizes.${option}`)}
            isSelected={option === size}
            onPress={() => setSize(option)}
          />
        ))}
      </View>
      <SizePreview size={size} />
      <AppText
        variant="secondary"
        color="onSurfaceVariant"
        style={styles.description}
      >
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
  sizes: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
  description: { textAlign: 'center' },
});
