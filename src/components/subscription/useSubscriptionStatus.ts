import { useTranslation } from 'react-i18next';
import { hasWidgetAccess } from '../../billing/entitlement';
import { getDayDifference, toIsoDate } from '../../core/dates/isoDate';
import { formatDayAndMonth } from '../../i18n/dateLabels';
import { selectEntitlement } from '../../store/entitlementSlice';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/sessionSlice';
import { useServices } from '../ServicesContext';

export function useSubscriptionStatus() {
  const { t } = useTranslation(undefined, { keyPrefix: 'subscription.status' });
  const { clock } = useServices();
  const entitlement = useAppSelector(selectEntitlement);
  const today = useAppSelector(selectToday);
  const { expiresAt, inTrial, willAutoRenew } = entitlement;
  const expiryDate = expiresAt && toIsoDate(Date.parse(expiresAt));

  if (!hasWidgetAccess(entitlement, clock.getTime())) {
    return {
      isActive: false,
      title: t('inactiveTitle'),
      detail: t('inactiveDetail'),
    };
  }
  // A past date belongs to a renewal that the store has not yet confirmed.
  if (!expiryDate || expiryDate < today) {
    const detail = t(willAutoRenew ? 'renewsYearly' : 'doesNotRenew');
    return { isActive: true, title: t('activeTitle'), detail };
  }
  if (inTrial) {
    const detail = t('trialDetail', {
      count: getDayDifference(expiryDate, today),
    });
    return { isActive: true, title: t('trialTitle'), detail };
  }
  const date = formatDayAndMonth(expiryDate, today);
  const detail = t(willAutoRenew ? 'renewsOn' : 'endsOn', { date });
  return { isActive: true, title: t('activeTitle'), detail };
}
