import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Banner } from '../../components/Banner';
import { ListCard } from '../../components/ListCard';
import { ListRow } from '../../components/ListRow';
import { useBillingRequests } from '../../components/subscription/useBillingRequests';
import { useSubscriptionStatus } from '../../components/subscription/useSubscriptionStatus';
import { usePalette } from '../../theme/usePalette';

export function SubscriptionRows() {
  const { t } = useTranslation();
  const colors = usePalette();
  const { isActive } = useSubscriptionStatus();
  const { activeRequest, banner, restore, manage } = useBillingRequests();
  return (
    <>
      {banner && <Banner {...banner} />}
      <ListCard>
        {isActive && (
          <ListRow
            icon="payment"
            label={t('subscription.manage')}
            trailingIcon="external"
            onPress={manage}
          />
        )}
        <ListRow
          icon="restore"
          label={t('subscription.restorePurchase')}
          trailingIcon={null}
          control={
            activeRequest === 'restore' && (
              <ActivityIndicator aria-hidden color={colors.primary} />
            )
          }
          isDisabled={activeRequest === 'restore'}
          onPress={restore}
        />
      </ListCard>
    </>
  );
}
