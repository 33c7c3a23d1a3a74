import { StyleSheet, View } from 'react-native';
import { TONE_COLORS, type Tone } from '../theme/colors';
import { radius, spacing } from '../theme/metrics';
import { usePalette } from '../theme/usePalette';
import { AppText } from './AppText';

export function Badge({ label, tone }: { label: string; tone: Tone }) {
  const colors = usePalette();
  const { foreground, container } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[container] }]}>
      <AppText variant="badge" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    borderRadius: radius.badge,
  },
});
