import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/usePalette';

/** The tonal panel behind a widget illustration. */
export function WidgetHero({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <View style={styles.hero}>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  hero: {
    alignItems: 'center',
    padding: spacing.lg,
    borderRadius: radius.sheet,
    backgroundColor: colors.primaryContainer,
  },
  content: { width: '100%', maxWidth: 364, gap: spacing.md },
}));
