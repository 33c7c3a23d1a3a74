import type { TextProps } from 'react-native';
import type { ColorName } from '../../theme/colors';
import { fonts } from '../../theme/typography';
import { AppText } from '../AppText';

interface WidgetTextProps extends TextProps {
  size: number;
  font?: keyof typeof fonts;
  color?: ColorName;
}

/** Ignores the system text size: the model has already fitted its rows to `size`. */
export function WidgetText({
  size,
  font = 'regular',
  style,
  ...textProps
}: WidgetTextProps) {
  const fontStyle = {
    fontFamily: fonts[font],
    fontSize: size,
    lineHeight: Math.round(size * 1.3),
  };
  return (
    <AppText
      allowFontScaling={false}
      numberOfLines={1}
      {...textProps}
      style={[fontStyle, { flexShrink: 1 }, style]}
    />
  );
}
