import { FlexWidget } from 'react-native-android-widget';
import { radius } from '../../../theme/metrics';
import type { MessagePane } from '../../../widgets/WidgetModel';
import { getClickProps } from './getClickProps';
import { Header } from './Header';
import { Icon } from './Icon';
import { Text } from './Text';
import { CENTERED_CONTENT, FILL_HEIGHT, type WidgetTheme } from './widgetTheme';

const ICON_TILE_SIZE = 36;
const MIN_ICON_PANE_HEIGHT = 150;

interface MessagePaneViewProps {
  pane: MessagePane;
  theme: WidgetTheme;
}

export function describeMessage({ title, detail }: MessagePane): string {
  return detail === null ? title : `${title}. ${detail}`;
}

export function MessagePaneView({ pane, theme }: MessagePaneViewProps) {
  const { colors, metrics, paneHeight } = theme;
  return (
    <FlexWidget style={FILL_HEIGHT}>
      {pane.header && <Header header={pane.header} theme={theme} />}
      <FlexWidget
        {...getClickProps(pane.tap, describeMessage(pane))}
        style={{
          ...FILL_HEIGHT,
          ...CENTERED_CONTENT,
          paddingHorizontal: metrics.horizontalPadding,
        }}
      >
        {paneHeight >= MIN_ICON_PANE_HEIGHT && (
          <FlexWidget
            style={{
              ...CENTERED_CONTENT,
              width: ICON_TILE_SIZE,
              height: ICON_TILE_SIZE,
              marginBottom: 6,
              borderRadius: radius.control,
              backgroundColor: colors.primaryContainer,
            }}
          >
            <Icon
              name={pane.icon}
              color={colors.onPrimaryContainer}
              size={19}
            />
          </FlexWidget>
        )}
        <Text
          text={pane.title}
          size={metrics.rowFontSize}
          font="semibold"
          color={colors.onSurface}
          maxLines={2}
          style={{ textAlign: 'center' }}
        />
        {pane.detail !== null && (
          <Text
            text={pane.detail}
            size={metrics.captionFontSize + 1}
            color={colors.onSurfaceVariant}
            maxLines={2}
            style={{ textAlign: 'center', marginTop: 2 }}
          />
        )}
      </FlexWidget>
    </FlexWidget>
  );
}
