import { StyleSheet } from 'react-native';
import type { MessagePane, WidgetMetrics } from '../../widgets/WidgetModel';
import { IconTile } from '../IconTile';
import { TapTarget } from './TapTarget';
import { HeaderView } from './WidgetControls';
import { WidgetText } from './WidgetText';

interface MessagePaneViewProps {
  pane: MessagePane;
  metrics: WidgetMetrics;
}

export function MessagePaneView({ pane, metrics }: MessagePaneViewProps) {
  return (
    <>
      {pane.header && <HeaderView header={pane.header} metrics={metrics} />}
      <TapTarget tap={pane.tap} style={styles.message}>
        <IconTile icon={pane.icon} />
        <WidgetText
          size={metrics.rowFontSize}
          font="semibold"
          numberOfLines={2}
          style={styles.title}
        >
          {pane.title}
        </WidgetText>
        {pane.detail !== null && (
          <WidgetText
            size={metrics.captionFontSize + 1}
            color="onSurfaceVariant"
            numberOfLines={2}
            style={styles.detail}
          >
            {pane.detail}
          </WidgetText>
        )}
      </TapTarget>
    </>
  );
}

const styles = StyleSheet.create({
  message: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  title: { flexShrink: 0, marginTop: 6, textAlign: 'center' },
  detail: { marginTop: 2, textAlign: 'center' },
});
