import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { selectDevicePrefs } from '../../store/devicePrefsSlice';
import { useAppSelector } from '../../store/hooks';
import { selectViews } from '../../store/settingsSlice';
import { selectAllTasks, selectTaskContext } from '../../store/taskSelectors';
import { createPreviewModel } from '../../widgets/createPreviewModel';
import type { WidgetFamily } from '../../widgets/WidgetModel';
import { WIDGET_SIZES } from './widgetSizes';
import { WidgetView } from './WidgetView';

/** An illustration of a widget with the user's own views and tasks. It narrows to fit. */
export function WidgetPreview({ family }: { family: WidgetFamily }) {
  const views = useAppSelector(selectViews);
  const tasks = useAppSelector(selectAllTasks);
  const context = useAppSelector(selectTaskContext);
  const prefs = useAppSelector(selectDevicePrefs);
  const { width, height } = WIDGET_SIZES[family];
  const model = useMemo(() => {
    // Only a large widget shows group headings, so its preview prefers a view that has them.
    const groupedView =
      family === 'large' && views.find(view => view.groupBy !== null);
    const previewViews = groupedView ? [groupedView, ...views] : views;
    return createPreviewModel({
      family,
      height,
      views: previewViews,
      tasks,
      context,
      prefs,
    });
  }, [family, height, views, tasks, context, prefs]);
  return (
    <View style={[styles.frame, { width }]}>
      <WidgetView model={model} width="100%" height={height} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', maxWidth: '100%' },
});
