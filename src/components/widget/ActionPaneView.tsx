import { StyleSheet, View } from 'react-native';
import { radius } from '../../theme/metrics';
import type {
  ActionPane,
  WidgetButton,
  WidgetMetrics,
} from '../../widgets/WidgetModel';
import { BadgeView, ButtonView, HeaderButtonView } from './WidgetControls';
import { WidgetText } from './WidgetText';

interface ActionPaneViewProps {
  pane: ActionPane;
  metrics: WidgetMetrics;
  /** A narrow pane fits two labels in a row, without their icons. */
  isNarrow: boolean;
}

export function ActionPaneView({
  pane,
  metrics,
  isNarrow,
}: ActionPaneViewProps) {
  const { moveButtons, otherButtons } = pane;

  function renderRow(buttons: WidgetButton[], isTall: boolean) {
    return (
      <View style={[styles.row, isTall && styles.tallRow]}>
        {buttons.map(button => (
          <ButtonView
            key={button.icon}
            button={button}
            metrics={metrics}
            isLabelOnly={isNarrow}
            style={[styles.tile, isTall && styles.tallTile]}
          />
        ))}
      </View>
    );
  }

  return (
    <View style={styles.pane}>
      <View style={styles.header}>
        <WidgetText
          size={metrics.titleFontSize}
          font="bold"
          style={styles.title}
        >
          {pane.title}
        </WidgetText>
        {pane.badge && <BadgeView badge={pane.badge} metrics={metrics} />}
        <HeaderButtonView button={pane.closeButton} metrics={metrics} />
      </View>
      {isNarrow ? (
        <>
          {renderRow(moveButtons.slice(0, 2), false)}
          {renderRow(moveButtons.slice(2), false)}
        </>
      ) : (
        renderRow(moveButtons, true)
      )}
      {renderRow(otherButtons, false)}
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, gap: 6 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  row: { flex: 2, flexDirection: 'row', gap: 6, maxHeight: 56 },
  tallRow: { flex: 3, maxHeight: 88 },
  tile: { flex: 1, borderRadius: radius.control },
  tallTile: { flexDirection: 'column' },
});
