import { FlexWidget } from 'react-native-android-widget';
import { radius } from '../../../theme/metrics';
import type { ActionPane, ButtonRow } from '../../../widgets/WidgetModel';
import { Badge } from './Badge';
import { Button, HeaderButton } from './Button';
import { getHeaderStyle } from './Header';
import { Text } from './Text';
import {
  CENTERED_ROW,
  FILL_HEIGHT,
  FILL_WIDTH,
  type WidgetTheme,
} from './widgetTheme';

const NARROW_PADDING = 10;

function TileRow({ row, theme }: { row: ButtonRow; theme: WidgetTheme }) {
  return (
    <FlexWidget
      style={{
        width: 'match_parent',
        height: row.height,
        flexDirection: 'row',
        flexGap: row.gap,
        marginTop: row.gap,
        paddingHorizontal: theme.isNarrow
          ? NARROW_PADDING
          : theme.metrics.horizontalPadding,
      }}
    >
      {row.buttons.map(button => (
        <Button
          key={button.icon}
          button={button}
          theme={theme}
          iconPosition={row.iconPosition}
          style={{ ...FILL_WIDTH, borderRadius: radius.control }}
        />
      ))}
    </FlexWidget>
  );
}

interface ActionPaneViewProps {
  pane: ActionPane;
  theme: WidgetTheme;
}

export function ActionPaneView({ pane, theme }: ActionPaneViewProps) {
  const { colors, metrics } = theme;
  return (
    <FlexWidget style={FILL_HEIGHT}>
      <FlexWidget style={getHeaderStyle(metrics)}>
        <FlexWidget style={{ ...FILL_WIDTH, ...CENTERED_ROW }}>
          <Text
            text={pane.title}
            size={metrics.titleFontSize}
            font="bold"
            color={colors.onSurface}
          />
        </FlexWidget>
        {pane.badge && <Badge badge={pane.badge} theme={theme} />}
        <HeaderButton button={pane.closeButton} theme={theme} />
      </FlexWidget>
      {pane.buttonRows.map((row, index) => (
        <TileRow key={index} row={row} theme={theme} />
      ))}
    </FlexWidget>
  );
}
