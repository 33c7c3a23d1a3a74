import { useTranslation } from 'react-i18next';
import type { Offer } from '../../billing/Billing';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Progress } from '../../components/Progress';
import { Screen } from '../../components/Screen';
import { BarHeader } from '../../components/ScreenHeader';
import { useServices } from '../../components/ServicesContext';
import { useBillingRequests } from '../../components/subscription/useBillingRequests';
import { useSubscriptionStatus } from '../../components/subscription/useSubscriptionStatus';
import { useLoadedValue } from '../../components/useLoadedValue';
import type { RootScreenProps } from '../../navigation/types';
import { useIsShortLayout } from '../../theme/useLayout';
import { LegalNotice } from './LegalNotice';
import { OfferCard } from './OfferCard';
import { PaywallPitch } from './PaywallPitch';

export function PaywallScreen({ navigation }: RootScreenProps<'Paywall'>) {
  const { t } = useTranslation();
  const { isActive, title, detail } = useSubscriptionStatus();
  if (!isActive) return <PurchaseScreen />;
  return (
    <Screen
      header={<BarHeader leadingIcon="close" />}
      footer={
        <>
          <Banner tone="success" message={`${title} · ${detail}`} />
          <Button
            label={t('common.done')}
            onPress={() => navigation.goBack()}
          />
        </>
      }
    >
      <PaywallPitch title={t('subscription.paywall.activeTitle')} />
    </Screen>
  );
}

function getPurchaseLabelKey(offer: Offer | null) {
  if (!offer?.trialDayCount) return 'subscription.paywall.subscribe';
  return offer.trialDayCount === 7
    ? 'subscription.paywall.startWeek'
    : 'subscription.paywall.startTrial';
}

function PurchaseScreen() {
  const { t } = useTranslation();
  const { billing } = useServices();
  const offerState = useLoadedValue(() => billing.getOffer());
  const { activeRequest, banner, purchase, restore } = useBillingRequests();
  const isShort = useIsShortLayout();
  const offer = offerState.status === 'loaded' ? offerState.value : null;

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
  const purchaseForm = (
    <>
      {offer && <OfferCard offer={offer} />}
      {offerState.status === 'loading' && (
        <Progress label={t('subscription.paywall.loading')} />
      )}
      {offerState.status === 'failed' && (
        <Banner
          tone="error"
          message={t('subscription.result.unreachable')}
          action={{ label: t('common.retry'), onPress: offerState.retry }}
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

  // The form scrolls in a short window. The outcome of a request is always pinned.
  return (
    <Screen
      header={<BarHeader leadingIcon="close" actions={restoreButton} />}
      footer={
        (banner !== null || !isShort) && (
          <>
            {banner && <Banner {...banner} />}
            {!isShort && purchaseForm}
          </>
        )
      }
    >
      <PaywallPitch title={t('subscription.paywall.title')} />
      {isShort && purchaseForm}
    </Screen>
  );
}
