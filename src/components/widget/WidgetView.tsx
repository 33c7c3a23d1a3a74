import { Fragment } from 'react';
import { View } from 'react-native';
import { shadows } from '../../theme/metrics';
import { createStyleHook } from '../../theme/usePalette';
import type {
  HomeScreenModel,
  WidgetMetrics,
  WidgetModel,
  WidgetPane,
  WidgetTap,
} from '../../widgets/WidgetModel';
import { ActionPaneView } from './ActionPaneView';
import { ListPaneView } from './ListPaneView';
import { LockScreenView } from './LockScreenView';
import { MessagePaneView } from './MessagePaneView';
import { TapHandlerContext } from './TapTarget';

function PaneView({
  pane,
  metrics,
}: {
  pane: WidgetPane;
  metrics: WidgetMetrics;
}) {
  switch (pane.kind) {
    case 'list':
      return <ListPaneView pane={pane} metrics={metrics} />;
    case 'actions':
      return <ActionPaneView pane={pane} metrics={metrics} />;
    case 'message':
      return <MessagePaneView pane={pane} metrics={metrics} />;
  }
}

function HomeScreenView({ model }: { model: HomeScreenModel }) {
  const { family, panes, metrics } = model;
  const styles = useStyles();
  const isSideBySide = family === 'extraLarge';
  const padding = {
    paddingHorizontal: metrics.horizontalPadding,
    paddingVertical: metrics.verticalPadding,
  };
  return (
    <View style={[styles.surface, isSideBySide && styles.sideBySide]}>
      {panes.map((pane, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <View
              style={
                isSideBySide ? styles.verticalDivider : styles.horizontalDivider
              }
            />
          )}
          <View style={[styles.pane, padding]}>
            <PaneView pane={pane} metrics={metrics} />
          </View>
        </Fragment>
      ))}
    </View>
  );
}

interface WidgetViewProps {
  model: WidgetModel;
  width: number | '100%';
  height: number;
  /** Without it, the widget is an illustration that has no controls. */
  onTap?: (tap: WidgetTap) => void;
}

/** Draws a `WidgetModel` with React Native views, as SwiftUI and Android do with theirs. */
export function WidgetView({ model, width, height, onTap }: WidgetViewProps) {
  return (
    <TapHandlerContext value={onTap}>
      <View style={{ width, height }}>
        {model.kind === 'homeScreen' ? (
          <HomeScreenView model={model} />
        ) : (
          <LockScreenView model={model} />
        )}
      </View>
    </TapHandlerContext>
  );
}

const useStyles = createStyleHook(colors => ({
  surface: {
    flex: 1,
    borderRadius: 22,
    backgroundColor: colors.surface,
    boxShadow: shadows.floating,
  },
  sideBySide: { flexDirection: 'row' },
  pane: { flex: 1 },
  verticalDivider: {
    width: 1,
    marginVertical: 14,
    backgroundColor: colors.divider,
  },
  horizontalDivider: {
    height: 1,
    marginHorizontal: 16,
    backgroundColor: colors.divider,
  },
}));
