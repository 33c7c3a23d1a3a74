import { FlexWidget, SvgWidget } from 'react-native-android-widget';
import { t } from '../../../i18n';
import { getTaskCircleShapes } from '../../../theme/taskCircle';
import type { WidgetRow } from '../../../widgets/WidgetModel';
import { Badge } from './Badge';
import { getClickProps } from './getClickProps';
import { Icon } from './Icon';
import { Text } from './Text';
import { CENTERED_ROW, FILL_WIDTH, type WidgetTheme } from './widgetTheme';

export const CIRCLE_GAP = 9;

interface RowProps {
  row: WidgetRow;
  theme: WidgetTheme;
}

function Circle({ row, theme: { colors, metrics } }: RowProps) {
  const size = metrics.circleSize;
  if (row.isQueued)
    return <Icon name="queued" color={colors.warning} size={size} />;
  const paths = getTaskCircleShapes(row.status, row.circleTone, colors).map(
    ({ d, fill, stroke, strokeWidth }) =>
      `<path d="${d}" fill="${fill}" stroke="${stroke}" stroke-width="${strokeWidth}"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 22 22" stroke-linecap="round" stroke-linejoin="round">${paths.join('')}</svg>`;
  return <SvgWidget svg={svg} style={{ width: size, height: size }} />;
}

function TaskText({ row, theme: { colors, metrics } }: RowProps) {
  const isFinished = row.status === 'done' || row.status === 'cancelled';
  const color = isFinished ? colors.onSurfaceVariant : colors.onSurface;
  // TextWidget has no strikethrough, so a line as wide as the text is moved over it.
  const lineOffset = Math.round(metrics.rowFontSize * 0.55);
  return (
    <FlexWidget>
      <Text text={row.text} size={metrics.rowFontSize} color={color} />
      {isFinished && (
        <FlexWidget
          style={{
            width: 'match_parent',
            height: 1,
            marginTop: -lineOffset,
            marginBottom: lineOffset - 1,
            backgroundColor: color,
          }}
        />
      )}
    </FlexWidget>
  );
}

export function TaskRow({ row, theme }: RowProps) {
  const { horizontalPadding, rowHeight } = theme.metrics;
  const circleLabel = t('android.completeTask', { text: row.text });
  return (
    <FlexWidget
      style={{ flexDirection: 'row', width: 'match_parent', height: rowHeight }}
    >
      {/* The tap area includes the pane's padding, which doubles its width. */}
      <FlexWidget
        {...getClickProps(row.circleTap, circleLabel)}
        style={{
          ...CENTERED_ROW,
          height: 'match_parent',
          paddingLeft: horizontalPadding,
          paddingRight: CIRCLE_GAP,
        }}
      >
        <Circle row={row} theme={theme} />
      </FlexWidget>
      <FlexWidget
        {...getClickProps(row.rowTap, row.accessibilityLabel)}
        style={{
          ...FILL_WIDTH,
          ...CENTERED_ROW,
          paddingRight: horizontalPadding,
        }}
      >
        <FlexWidget style={{ ...FILL_WIDTH, ...CENTERED_ROW }}>
          <TaskText row={row} theme={theme} />
        </FlexWidget>
        {row.badge && <Badge badge={row.badge} theme={theme} />}
      </FlexWidget>
    </FlexWidget>
  );
}
