import {
  TextWidget,
  type HexColor,
  type TextWidgetStyle,
} from 'react-native-android-widget';
import { fonts } from '../../../theme/typography';

interface TextProps {
  text: string;
  size: number;
  color: HexColor;
  font?: keyof typeof fonts;
  maxLines?: number;
  style?: TextWidgetStyle;
}

/** Ignores the system text size: the model has already fitted its rows to `size`. */
export function Text({
  text,
  size,
  color,
  font = 'regular',
  maxLines = 1,
  style,
}: TextProps) {
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ fontFamily: fonts[font], fontSize: size, color, ...style }}
    />
  );
}
