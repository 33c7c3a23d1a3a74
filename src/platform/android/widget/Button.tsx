import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';
import { TONE_COLORS } from '../../../theme/colors';
import type { IconPosition, WidgetButton } from '../../../widgets/WidgetModel';
import { getClickProps } from './getClickProps';
import { Icon } from './Icon';
import { Text } from './Text';
import { CENTERED_CONTENT, type WidgetTheme } from './widgetTheme';

interface ButtonProps {
  button: WidgetButton;
  theme: WidgetTheme;
  iconPosition: IconPosition;
  style: FlexWidgetStyle;
}

/** A label without an icon fills its button and shrinks to fit it. */
const FITTED_LABEL = {
  width: 'match_parent',
  height: 'match_parent',
  textAlign: 'center',
  adjustsFontSizeToFit: true,
} as const;

export function Button({
  button,
  theme: { colors, metrics },
  iconPosition,
  style,
}: ButtonProps) {
  const { foreground, container } = TONE_COLORS[button.tone];
  const color = colors[foreground];
  const hasIcon = iconPosition !== 'none';
  return (
    <FlexWidget
      {...getClickProps(button.tap, button.accessibilityLabel)}
      style={{
        ...CENTERED_CONTENT,
        flexDirection: iconPosition === 'top' ? 'column' : 'row',
        flexGap: 4,
        paddingHorizontal: 3,
        backgroundColor: colors[container],
        ...style,
      }}
    >
      {hasIcon && (
        <Icon name={button.icon} color={color} size={metrics.titleFontSize} />
      )}
      {button.label !== '' && (
        <Text
          text={button.label}
          size={metrics.captionFontSize + (hasIcon ? 1 : 0)}
          font="semibold"
          color={color}
          style={hasIcon ? undefined : FITTED_LABEL}
        />
      )}
    </FlexWidget>
  );
}

export function HeaderButton({
  button,
  theme,
}: Pick<ButtonProps, 'button' | 'theme'>) {
  const height = theme.metrics.headerHeight;
  const style = { height, marginLeft: 8, borderRadius: height / 2 };
  const props = { button, theme };
  if (button.label === '') {
    return (
      <Button
        {...props}
        iconPosition="left"
        style={{ ...style, width: height }}
      />
    );
  }
  return theme.isNarrow ? (
    <Button
      {...props}
      iconPosition="none"
      style={{ ...style, width: 1.75 * height }}
    />
  ) : (
    <Button
      {...props}
      iconPosition="left"
      style={{ ...style, paddingHorizontal: 10 }}
    />
  );
}
