import { StyleSheet, View } from 'react-native';
import { TONE_COLORS } from '../../theme/colors';
import type {
  ListPane,
  WidgetHeading,
  WidgetMetrics,
  WidgetRow,
} from '../../widgets/WidgetModel';
import { Icon } from '../Icon';
import { TaskCircle } from '../task/TaskCircle';
import { TapTarget } from './TapTarget';
import { BadgeView, HeaderView } from './WidgetControls';
import { WidgetText } from './WidgetText';

const CIRCLE_GAP = 9;

function RowView({ row, metrics }: { row: WidgetRow; metrics: WidgetMetrics }) {
  const isFinished = row.status === 'done' || row.status === 'cancelled';
  return (
    <View style={[styles.row, { height: metrics.rowHeight }]}>
      <TapTarget
        tap={row.circleTap}
        role="checkbox"
        aria-label={row.text}
        aria-checked={isFinished}
        style={styles.circle}
      >
        {row.isQueued ? (
          <Icon name="queued" color="warning" size={metrics.circleSize} />
        ) : (
          <TaskCircle
            status={row.status}
            tone={row.circleTone}
            size={metrics.circleSize}
          />
        )}
      </TapTarget>
      <TapTarget
        tap={row.rowTap}
        aria-label={row.accessibilityLabel}
        style={styles.rowBody}
      >
        <WidgetText
          size={metrics.rowFontSize}
          color={isFinished ? 'onSurfaceVariant' : 'onSurface'}
          style={isFinished && styles.finishedText}
        >
          {row.text}
        </WidgetText>
        {row.badge && <BadgeView badge={row.badge} metrics={metrics} />}
      </TapTarget>
    </View>
  );
}

function HeadingView({
  heading,
  metrics,
}: {
  heading: WidgetHeading;
  metrics: WidgetMetrics;
}) {
  return (
    <View style={[styles.heading, { height: metrics.captionHeight }]}>
      <WidgetText
        size={metrics.captionFontSize}
        font="semibold"
        color={TONE_COLORS[heading.tone].foreground}
      >
        {heading.text}
      </WidgetText>
    </View>
  );
}

export function ListPaneView({
  pane,
  metrics,
}: {
  pane: ListPane;
  metrics: WidgetMetrics;
}) {
  return (
    <>
      <HeaderView header={pane.header} metrics={metrics} />
      {pane.items.map(item =>
        item.kind === 'task' ? (
          <RowView key={item.id} row={item} metrics={metrics} />
        ) : (
          <HeadingView key={item.id} heading={item} metrics={metrics} />
        ),
      )}
      {pane.footer && (
        <TapTarget
          tap={pane.footer.tap}
          style={[
            styles.footer,
            {
              height: metrics.captionHeight,
              paddingLeft: metrics.circleSize + CIRCLE_GAP,
            },
          ]}
        >
          <WidgetText
            size={metrics.captionFontSize + 1}
            color="onSurfaceVariant"
          >
            {pane.footer.label}
          </WidgetText>
        </TapTarget>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row' },
  circle: { justifyContent: 'center', paddingRight: CIRCLE_GAP },
  rowBody: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 8,
  },
  finishedText: { textDecorationLine: 'line-through' },
  heading: { justifyContent: 'flex-end', paddingBottom: 1 },
  footer: { justifyContent: 'center', marginTop: 'auto' },
});
