import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  purchaseSubscription,
  restoreSubscription,
} from '../../store/entitlementSlice';
import { useAppDispatch } from '../../store/hooks';
import { useServices } from '../ServicesContext';

const TONES_BY_OUTCOME = {
  purchased: 'success',
  restored: 'success',
  pending: 'warning',
  cancelled: 'neutral',
  nothingToRestore: 'neutral',
  unreachable: 'error',
  failed: 'error',
} as const;

type Outcome = keyof typeof TONES_BY_OUTCOME;
type RequestName = 'purchase' | 'restore' | 'manage';

/** Runs a request to the store and describes its outcome as the props of a `Banner`. */
export function useBillingRequests() {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  const [activeRequest, setActiveRequest] = useState<RequestName | null>(null);
  const [outcome, setOutcome] = useState<Outcome | null>(null);

  function trackRequest(name: RequestName, request: Promise<Outcome | void>) {
    setActiveRequest(name);
    setOutcome(null);
    void request
      .catch(({ code }: { code?: string }) =>
        code === 'unreachable' ? code : 'failed',
      )
      .then(result => {
        setOutcome(result ?? null);
        setActiveRequest(null);
      });
  }

  return {
    activeRequest,
    banner: outcome && {
      tone: TONES_BY_OUTCOME[outcome],
      message: t(`subscription.result.${outcome}`),
    },
    purchase: () =>
      trackRequest('purchase', dispatch(purchaseSubscription()).unwrap()),
    restore: () =>
      trackRequest('restore', dispatch(restoreSubscription()).unwrap()),
    manage: () => trackRequest('manage', billing.openSubscriptionManagement()),
  };
}
