import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Offer } from '../../billing/Billing';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { FeatureRow } from '../../components/FeatureRow';
import { Progress } from '../../components/Progress';
import { Screen } from '../../components/Screen';
import { BarHeader } from '../../components/ScreenHeader';
import { useServices } from '../../components/ServicesContext';
import { useBillingRequests } from '../../components/subscription/useBillingRequests';
import { useSubscriptionStatus } from '../../components/subscription/useSubscriptionStatus';
import { WidgetHero } from '../../components/widget/WidgetHero';
import { WidgetPreview } from '../../components/widget/WidgetPreview';
import type { RootScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/metrics';
import { useIsStackedLayout } from '../../theme/useLayout';
import { LegalNotice } from './LegalNotice';
import { OfferCard } from './OfferCard';
import { useOffer } from './useOffer';

function getPurchaseLabelKey(offer: Offer | null) {
  if (!offer?.trialDayCount) return 'subscription.paywall.subscribe';
  return offer.trialDayCount === 7
    ? 'subscription.paywall.startWeek'
    : 'subscription.paywall.startTrial';
}

function Benefits({ title }: { title: string }) {
  const { t } = useTranslation(undefined, {
    keyPrefix: 'subscription.paywall',
  });
  const store = useServices().platform === 'android' ? 'android' : 'apple';
  return (
    <View style={styles.benefits}>
      <AppText role="heading" variant="title">
        {title}
      </AppText>
      <FeatureRow
        icon="widgets"
        title={t(`widgetsTitle.${store}`)}
        detail={t('widgetsDetail')}
      />
      <FeatureRow
        icon="devices"
        title={t(`devicesTitle.${store}`)}
        detail={t(`devicesDetail.${store}`)}
      />
    </View>
  );
}

export function PaywallScreen({ navigation }: RootScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const { isActive, title, detail } = useSubscriptionStatus();
  const { offer, isLoading, reloadOffer } = useOffer();
  const { activeRequest, banner, purchase, restore } = useBillingRequests();
  const isLargeText = useIsStackedLayout();

  const hero = (
    <WidgetHero>
      <WidgetPreview family="medium" />
    </WidgetHero>
  );

  if (isActive) {
    return (
      <Screen
        header={<BarHeader leadingIcon="close" />}
        footer={
          <Button
            label={t('common.done')}
            onPress={() => navigation.goBack()}
          />
        }
      >
        {hero}
        <Benefits title={t('subscription.paywall.activeTitle')} />
        <Banner tone="success" message={`${title} · ${detail}`} />
      </Screen>
    );
  }

  const restoreButton = (
    <Button
      variant="text"
      size="compact"
      label={t('subscription.restore')}
      isLoading={activeRequest === 'restore'}
      isDisabled={activeRequest === 'purchase'}
      onPress={restore}
    />
  );
  // The price stays beside the button, except where large text leaves no room to pin both.
  const purchaseForm = (
    <>
      {banner && <Banner {...banner} />}
      {offer && <OfferCard offer={offer} />}
      {isLoading && <Progress label={t('subscription.paywall.loading')} />}
      {!offer && !isLoading && (
        <Banner
          tone="error"
          message={t('subscription.result.unreachable')}
          action={{ label: t('common.retry'), onPress: reloadOffer }}
        />
      )}
      <Button
        label={t(getPurchaseLabelKey(offer))}
        isLoading={activeRequest === 'purchase'}
        isDisabled={!offer || activeRequest === 'restore'}
        onPress={purchase}
      />
      <LegalNotice />
    </>
  );

  return (
    <Screen
      header={<BarHeader leadingIcon="close" actions={restoreButton} />}
      footer={!isLargeText && purchaseForm}
    >
      {hero}
      <Benefits title={t('subscription.paywall.title')} />
      {isLargeText && purchaseForm}
    </Screen>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: spacing.lg, padding: spacing.sm },
});
