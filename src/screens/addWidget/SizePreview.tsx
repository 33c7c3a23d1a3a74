import { StyleSheet, View } from 'react-native';
import { WidgetHero } from '../../components/widget/WidgetHero';
import { WidgetPreview } from '../../components/widget/WidgetPreview';
import { darkColors } from '../../theme/colors';
import { radius, spacing } from '../../theme/metrics';

export const SIZE_OPTIONS = [
  'small',
  'medium',
  'large',
  'extraLarge',
  'lockScreen',
] as const;
export type SizeOption = (typeof SIZE_OPTIONS)[number];

export function SizePreview({ size }: { size: SizeOption }) {
  if (size !== 'lockScreen') {
    return (
      <WidgetHero>
        <WidgetPreview
          family={size === 'extraLarge' ? 'extraLargePortrait' : size}
        />
      </WidgetHero>
    );
  }
  return (
    <View style={styles.lockScreen}>
      <WidgetPreview family="inline" />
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
    gap: spacing.xl,
    paddingVertical: spacing.xxl,
    borderRadius: radius.sheet,
    backgroundColor: darkColors.surface,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
});
