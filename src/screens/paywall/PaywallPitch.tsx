import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { FeatureRow } from '../../components/FeatureRow';
import { useServices } from '../../components/ServicesContext';
import { WidgetHero } from '../../components/widget/WidgetHero';
import { WidgetPreview } from '../../components/widget/WidgetPreview';
import { spacing } from '../../theme/metrics';
import { useIsShortLayout } from '../../theme/useLayout';

export function PaywallPitch({ title }: { title: string }) {
  const { t } = useTranslation(undefined, {
    keyPrefix: 'subscription.paywall',
  });
  const store = useServices().platform === 'android' ? 'android' : 'apple';
  const isShort = useIsShortLayout();
  return (
    <>
      {!isShort && (
        <WidgetHero>
          <WidgetPreview family="medium" />
        </WidgetHero>
      )}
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
    </>
  );
}

const styles = StyleSheet.create({
  benefits: { gap: spacing.lg, padding: spacing.sm },
});
