import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radius, spacing } from '../theme/metrics';
import { createStyleHook } from '../theme/usePalette';

interface CardSliceProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** One row of a card that a virtualized list draws row by row. */
export function CardSlice({
  isFirst,
  isLast,
  children,
  style,
}: CardSliceProps) {
  const styles = useStyles();
  return (
    <View
      style={[
        styles.slice,
        isFirst && styles.first,
        isLast && styles.last,
        style,
      ]}
    >
      {children}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  slice: { paddingHorizontal: spacing.lg, backgroundColor: colors.surface },
  first: {
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
