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
    <>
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
      {pane.buttonRows.map(({ buttons, height, gap, iconPosition }, index) => (
        <View key={index} style={[styles.row, { height, gap, marginTop: gap }]}>
          {buttons.map(button => (
            <ButtonView
              key={button.icon}
              button={button}
              metrics={metrics}
              iconPosition={iconPosition}
              style={styles.tile}
            />
          ))}
        </View>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flex: 1 },
  row: { flexDirection: 'row' },
  tile: { flex: 1, borderRadius: radius.control },
});
