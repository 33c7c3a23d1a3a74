import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { WidgetHero } from '../../components/widget/WidgetHero';
import { WidgetPreview } from '../../components/widget/WidgetPreview';
import { darkColors } from '../../theme/colors';
import { radius, spacing } from '../../theme/metrics';
import { useIsWideLayout } from '../../theme/useLayout';

export const SIZE_OPTIONS = [
  'small',
  'medium',
  'large',
  'extraLarge',
  'lockScreen',
] as const;
export type SizeOption = (typeof SIZE_OPTIONS)[number];

export function SizePreview({ size }: { size: SizeOption }) {
  const { t } = useTranslation();
  const isWide = useIsWideLayout();
  if (size !== 'lockScreen') {
    return (
      <WidgetHero isWide>
        <WidgetPreview
          family={
            size === 'extraLarge' && !isWide ? 'extraLargePortrait' : size
          }
        />
      </WidgetHero>
    );
  }
  return (
    <View style={styles.lockScreen}>
      <WidgetPreview family="inline" />
      <AppText
        aria-hidden
        variant="title"
        allowFontScaling={false}
        style={styles.clock}
      >
        {t('subscription.addWidget.lockScreenTime')}
      </AppText>
      <View style={styles.row}>
        <WidgetPreview family="rectangular" />
        <WidgetPreview family="circular" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lockScreen: {
    alignItems: 'center',
    paddingVertical: spacing.xl,
    borderRadius: radius.sheet,
    backgroundColor: darkColors.surface,
  },
  clock: { fontSize: 72, lineHeight: 84, color: darkColors.onSurface },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
});
