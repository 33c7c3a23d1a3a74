import { StyleSheet, View } from 'react-native';
import { radius } from '../../theme/metrics';
import type { ActionPane, WidgetMetrics } from '../../widgets/WidgetModel';
import { BadgeView, ButtonView, HeaderButtonView } from './WidgetControls';
import { WidgetText } from './WidgetText';

interface ActionPaneViewProps {
  pane: ActionPane;
  metrics: WidgetMetrics;
}

export function ActionPaneView({ pane, metrics }: ActionPaneViewProps) {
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
      <View style={[styles.buttonRow, styles.moveRow]}>
        {pane.moveButtons.map(button => (
          <ButtonView
            key={button.icon}
            button={button}
            metrics={metrics}
            style={[styles.tile, styles.moveTile]}
          />
        ))}
      </View>
      <View style={[styles.buttonRow, styles.otherRow]}>
        {pane.otherButtons.map(button => (
          <ButtonView
            key={button.icon}
            button={button}
            metrics={metrics}
            style={styles.tile}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pane: { flex: 1, gap: 6 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  buttonRow: { flexDirection: 'row', gap: 6 },
  moveRow: { flex: 3, maxHeight: 88 },
  otherRow: { flex: 2, maxHeight: 56 },
  tile: { flex: 1, borderRadius: radius.control },
  moveTile: { flexDirection: 'column' },
});
