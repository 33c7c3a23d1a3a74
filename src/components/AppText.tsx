import { Text, type TextProps } from 'react-native';
import type { ColorName } from '../theme/colors';
import {
  COMPACT_MAX_FONT_SCALE,
  typography,
  type TextVariant,
} from '../theme/typography';
import { usePalette } from '../theme/usePalette';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
}

export function AppText({
  variant = 'body',
  color = 'onSurface',
  style,
  ...textProps
}: AppTextProps) {
  const colors = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={
        variant === 'title' ? COMPACT_MAX_FONT_SCALE : undefined
      }
      {...textProps}
      style={[typography[variant], { color: colors[color] }, style]}
    />
  );
}
