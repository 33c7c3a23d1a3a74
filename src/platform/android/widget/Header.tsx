import { FlexWidget, type FlexWidgetStyle } from 'react-native-android-widget';
import type { WidgetHeader, WidgetMetrics } from '../../../widgets/WidgetModel';
import { HeaderButton } from './Button';
import { getClickProps } from './getClickProps';
import { Icon } from './Icon';
import { Text } from './Text';
import { CENTERED_ROW, FILL_WIDTH, type WidgetTheme } from './widgetTheme';

export function getHeaderStyle(metrics: WidgetMetrics): FlexWidgetStyle {
  return {
    ...CENTERED_ROW,
    width: 'match_parent',
    height: metrics.headerHeight,
    paddingHorizontal: metrics.horizontalPadding,
  };
}

export function Header({
  header,
  theme,
}: {
  header: WidgetHeader;
  theme: WidgetTheme;
}) {
  const { colors, metrics } = theme;
  const size = metrics.titleFontSize;
  return (
    <FlexWidget style={getHeaderStyle(metrics)}>
      <FlexWidget
        {...getClickProps(header.titleTap, header.accessibilityLabel)}
        style={{ ...FILL_WIDTH, ...CENTERED_ROW, borderRadius: 8 }}
      >
        <FlexWidget style={{ ...CENTERED_ROW, flexGap: 4 }}>
          {/* In a row that wraps its content, a weight only lets the title shrink. */}
          <FlexWidget style={{ flex: 1 }}>
            <Text
              text={header.title}
              size={size}
              font="bold"
              color={colors.primary}
            />
          </FlexWidget>
          {header.titleTap && (
            <Icon name="switchView" color={colors.primary} size={size - 2} />
          )}
        </FlexWidget>
      </FlexWidget>
      {header.countLabel !== null && (
        <Text
          text={header.countLabel}
          size={size}
          font="bold"
          color={colors.onSurface}
          style={{ marginLeft: 8 }}
        />
      )}
      {header.button && <HeaderButton button={header.button} theme={theme} />}
    </FlexWidget>
  );
}
