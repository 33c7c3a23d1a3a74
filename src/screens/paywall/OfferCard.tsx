import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Offer } from '../../billing/Billing';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { addDays } from '../../core/dates/isoDate';
import { formatDayAndMonth } from '../../i18n/dateLabels';
import { useAppSelector } from '../../store/hooks';
import { selectToday } from '../../store/sessionSlice';
import { spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/usePalette';

export function OfferCard({
  offer: { displayPrice, trialDayCount },
}: {
  offer: Offer;
}) {
  const { t } = useTranslation(undefined, {
    keyPrefix: 'subscription.paywall',
  });
  const styles = useStyles();
  const today = useAppSelector(selectToday);
  const firstChargeDate = formatDayAndMonth(
    addDays(today, trialDayCount),
    today,
  );
  return (
    <Card style={styles.card}>
      <View style={styles.text}>
        <AppText variant="captionStrong" color="primary">
          {t('planName')}
        </AppText>
        <AppText variant="heading">
          {t('price', { price: displayPrice })}
        </AppText>
        <AppText variant="caption" color="onSurfaceVariant">
          {trialDayCount > 0
            ? t('startsOn', { date: firstChargeDate })
            : t('startsToday')}
        </AppText>
      </View>
      {trialDayCount > 0 && (
        <Badge
          tone="success"
          label={
            trialDayCount === 7
              ? t('weekBadge')
              : t('daysBadge', { count: trialDayCount })
          }
        />
      )}
    </Card>
  );
}

const useStyles = createStyleHook(colors => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
    paddingVertical: spacing.md,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  text: { flexShrink: 1 },
}));
