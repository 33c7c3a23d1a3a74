import { useEffect, useState } from 'react';
import type { Offer } from '../../billing/Billing';
import { useServices } from '../../components/ServicesContext';

export function useOffer() {
  const { billing } = useServices();
  const [offer, setOffer] = useState<Offer | 'loading' | 'unavailable'>(
    'loading',
  );
  const isLoading = offer === 'loading';

  useEffect(() => {
    if (isLoading)
      billing.getOffer().then(setOffer, () => setOffer('unavailable'));
  }, [billing, isLoading]);

  return {
    offer: typeof offer === 'string' ? null : offer,
    isLoading,
    reloadOffer: () => setOffer('loading'),
  };
}
