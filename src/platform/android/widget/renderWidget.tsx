import { FlexWidget } from 'react-native-android-widget';
import { darkColors, lightColors, type Palette } from '../../../theme/colors';
import type { HomeScreenModel, WidgetPane } from '../../../widgets/WidgetModel';
import { ActionPaneView } from './ActionPaneView';
import { ListPaneView } from './ListPaneView';
import { describeMessage, MessagePaneView } from './MessagePaneView';
import { FILL_HEIGHT, FILL_WIDTH, type WidgetTheme } from './widgetTheme';

/** Equal to the radius in res/drawable/widget_background.xml. */
const CORNER_RADIUS = 24;

interface PaneViewProps {
  pane: WidgetPane;
  theme: WidgetTheme;
}

function PaneView({ pane, theme }: PaneViewProps) {
  switch (pane.kind) {
    case 'list':
      return <ListPaneView pane={pane} theme={theme} />;
    case 'actions':
      return <ActionPaneView pane={pane} theme={theme} />;
    case 'message':
      return <MessagePaneView pane={pane} theme={theme} />;
  }
}

/** The widget is a bitmap, so TalkBack reads only this and the labels of tap areas. */
function describePane(pane: WidgetPane): string {
  switch (pane.kind) {
    case 'list':
      return [pane.header.title, pane.header.countLabel]
        .filter(Boolean)
        .join(', ');
    case 'actions':
      return pane.title;
    case 'message':
      return describeMessage(pane);
  }
}

interface WidgetViewProps {
  model: HomeScreenModel;
  height: number;
  colors: Palette;
}

function WidgetView({
  model: { family, metrics, panes },
  height,
  colors,
}: WidgetViewProps) {
  const isSideBySide = family === 'extraLarge';
  const paneHeight = isSideBySide ? height : height / panes.length;
  const theme = { colors, metrics, paneHeight, isNarrow: family === 'small' };
  return (
    <FlexWidget
      accessibilityLabel={panes.map(describePane).join('. ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        flexDirection: isSideBySide ? 'row' : 'column',
        flexGap: 1,
        flexGapColor: colors.divider,
        paddingVertical: metrics.verticalPadding,
        borderRadius: CORNER_RADIUS,
        backgroundColor: colors.surface,
      }}
    >
      {panes.map((pane, paneIndex) => (
        <FlexWidget
          key={paneIndex}
          style={
            isSideBySide
              ? FILL_WIDTH
              : {
                  ...FILL_HEIGHT,
                  paddingTop: paneIndex > 0 ? metrics.verticalPadding : 0,
                  paddingBottom:
                    paneIndex < panes.length - 1 ? metrics.verticalPadding : 0,
                }
          }
        >
          <PaneView pane={pane} theme={theme} />
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}

export function renderWidget(model: HomeScreenModel, height: number) {
  return {
    light: <WidgetView model={model} height={height} colors={lightColors} />,
    dark: <WidgetView model={model} height={height} colors={darkColors} />,
  };
}
