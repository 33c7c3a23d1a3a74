import { ActivityIndicator, View } from 'react-native';
import { radius, spacing } from '../theme/metrics';
import { createStyleHook, usePalette } from '../theme/usePalette';
import { AppText } from './AppText';
import { Card } from './Card';

interface ProgressProps {
  label: string;
  /** From 0 to 1. Without it, a spinner replaces the bar. */
  fraction?: number;
}

export function Progress({ label, fraction }: ProgressProps) {
  const colors = usePalette();
  const styles = useStyles();
  const percent =
    fraction === undefined ? undefined : Math.round(fraction * 100);
  return (
    <Card
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.card}
    >
      <View style={styles.row}>
        {percent === undefined && (
          <ActivityIndicator aria-hidden color={colors.primary} />
        )}
        <AppText
          variant="message"
          color="onSurfaceVariant"
          style={styles.label}
        >
          {label}
        </AppText>
      </View>
      {percent !== undefined && (
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${percent}%` }]} />
        </View>
      )}
    </Card>
  );
}

const useStyles = createStyleHook(colors => ({
  card: { gap: spacing.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  label: { flex: 1 },
  track: {
    height: 6,
    overflow: 'hidden',
    borderRadius: radius.pill,
    backgroundColor: colors.primaryContainer,
  },
  bar: { flex: 1, borderRadius: radius.pill, backgroundColor: colors.primary },
}));
