import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, spacing } from '../../theme/metrics';
import { createStyleHook } from '../../theme/usePalette';
import { WIDGET_SIZES } from './widgetSizes';

interface WidgetHeroProps {
  children: ReactNode;
  /** Lets the content exceed the width of a phone's widget. */
  isWide?: boolean;
}

/** The tonal panel behind a widget illustration. */
export function WidgetHero({ children, isWide = false }: WidgetHeroProps) {
  const styles = useStyles();
  return (
    <View style={styles.hero}>
      <View style={[styles.content, !isWide && styles.phoneWidth]}>
        {children}
      </View>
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
  content: { width: '100%', gap: spacing.md },
  phoneWidth: { maxWidth: WIDGET_SIZES.medium.width },
}));
