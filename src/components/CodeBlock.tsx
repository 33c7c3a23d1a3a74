import { View } from 'react-native';
import { radius, spacing } from '../theme/metrics';
import { createStyleHook } from '../theme/usePalette';
import { AppText } from './AppText';

interface CodeBlockProps {
  children: string;
  numberOfLines?: number;
}

export function CodeBlock({ children, numberOfLines }: CodeBlockProps) {
  return (
    <View style={useStyles().block}>
      <AppText variant="code" numberOfLines={numberOfLines}>
        {children}
      </AppText>
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  block: {
    padding: spacing.md,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
}));
