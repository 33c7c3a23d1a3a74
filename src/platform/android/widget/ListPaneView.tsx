import { FlexWidget } from 'react-native-android-widget';
import { TONE_COLORS } from '../../../theme/colors';
import type { ListPane, WidgetHeading } from '../../../widgets/WidgetModel';
import { getClickProps } from './getClickProps';
import { Header } from './Header';
import { CIRCLE_GAP, TaskRow } from './TaskRow';
import { Text } from './Text';
import { CENTERED_ROW, FILL_HEIGHT, type WidgetTheme } from './widgetTheme';

function Heading({
  heading,
  theme: { colors, metrics },
}: {
  heading: WidgetHeading;
  theme: WidgetTheme;
}) {
  return (
    <FlexWidget
      style={{
        justifyContent: 'flex-end',
        height: metrics.captionHeight,
        paddingHorizontal: metrics.horizontalPadding,
      }}
    >
      <Text
        text={heading.text}
        size={metrics.captionFontSize}
        font="semibold"
        color={colors[TONE_COLORS[heading.tone].foreground]}
      />
    </FlexWidget>
  );
}

export function ListPaneView({
  pane: { header, items, footer },
  theme,
}: {
  pane: ListPane;
  theme: WidgetTheme;
}) {
  const { colors, metrics } = theme;
  return (
    <FlexWidget style={FILL_HEIGHT}>
      <Header header={header} theme={theme} />
      <FlexWidget style={FILL_HEIGHT}>
        {items.map(item =>
          item.kind === 'task' ? (
            <TaskRow key={item.id} row={item} theme={theme} />
          ) : (
            <Heading key={item.id} heading={item} theme={theme} />
          ),
        )}
      </FlexWidget>
      {footer && (
        <FlexWidget
          {...getClickProps(footer.tap, footer.label)}
          style={{
            ...CENTERED_ROW,
            width: 'match_parent',
            height: metrics.captionHeight,
            paddingLeft:
              metrics.horizontalPadding + metrics.circleSize + CIRCLE_GAP,
          }}
        >
          <Text
            text={footer.label}
            size={metrics.captionFontSize + 1}
            color={colors.onSurfaceVariant}
          />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}
