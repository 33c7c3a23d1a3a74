import { FlexWidget } from 'react-native-android-widget';
import { radius } from '../../../theme/metrics';
import type { ActionPane, WidgetButton } from '../../../widgets/WidgetModel';
import { Badge } from './Badge';
import { Button, HeaderButton, type IconPosition } from './Button';
import { getHeaderStyle } from './Header';
import { Text } from './Text';
import {
  CENTERED_ROW,
  FILL_HEIGHT,
  FILL_WIDTH,
  type WidgetTheme,
} from './widgetTheme';

const TILE_GAP = 6;
const NARROW_PADDING = 10;
const MAX_BODY_HEIGHT = 156;
/** Below it, a move button has no room for its icon above its label. */
const MIN_STACKED_BODY_HEIGHT = 84;

interface TileRowProps {
  buttons: WidgetButton[];
  theme: WidgetTheme;
  weight?: number;
  iconPosition?: IconPosition;
}

function TileRow({
  buttons,
  theme,
  weight = 1,
  iconPosition = 'none',
}: TileRowProps) {
  return (
    <FlexWidget
      style={{
        ...FILL_HEIGHT,
        flex: weight,
        flexDirection: 'row',
        flexGap: TILE_GAP,
        marginTop: TILE_GAP,
      }}
    >
      {buttons.map(button => (
        <Button
          key={button.icon}
          button={button}
          theme={theme}
          iconPosition={iconPosition}
          style={{
            ...FILL_WIDTH,
            borderRadius: radius.control,
            ...(button.tone === 'error' && {
              backgroundColor: theme.colors.surfaceVariant,
            }),
          }}
        />
      ))}
    </FlexWidget>
  );
}

interface ActionPaneViewProps {
  pane: ActionPane;
  theme: WidgetTheme;
}

function Tiles({
  pane: { moveButtons, otherButtons },
  theme,
}: ActionPaneViewProps) {
  const { metrics, paneHeight, isNarrow } = theme;
  const height = Math.min(
    paneHeight - 2 * metrics.verticalPadding - metrics.headerHeight,
    MAX_BODY_HEIGHT,
  );
  const style = { width: 'match_parent', height } as const;
  return isNarrow ? (
    <FlexWidget style={{ ...style, paddingHorizontal: NARROW_PADDING }}>
      <TileRow buttons={moveButtons.slice(0, 2)} theme={theme} />
      <TileRow buttons={moveButtons.slice(2)} theme={theme} />
      <TileRow buttons={otherButtons} theme={theme} />
    </FlexWidget>
  ) : (
    <FlexWidget
      style={{ ...style, paddingHorizontal: metrics.horizontalPadding }}
    >
      <TileRow
        buttons={moveButtons}
        theme={theme}
        weight={3}
        iconPosition={height >= MIN_STACKED_BODY_HEIGHT ? 'top' : 'none'}
      />
      <TileRow
        buttons={otherButtons}
        theme={theme}
        weight={2}
        iconPosition="left"
      />
    </FlexWidget>
  );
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
      <Tiles pane={pane} theme={theme} />
    </FlexWidget>
  );
}
