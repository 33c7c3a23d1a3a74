import { View, type ViewProps } from 'react-native';
import { radius, spacing } from '../theme/metrics';
import { createStyleHook } from '../theme/usePalette';

export function Card({ style, ...viewProps }: ViewProps) {
  const styles = useStyles();
  return <View {...viewProps} style={[styles.card, style]} />;
}

const useStyles = createStyleHook(colors => ({
  card: {
    padding: spacing.lg,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
}));
