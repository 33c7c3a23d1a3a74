import { ToastAndroid } from 'react-native';
import {
  getWidgetInfo,
  requestWidgetUpdateById,
} from 'react-native-android-widget';
import NativeWidgetScheduler from '../specs/NativeWidgetSchedulerAndroid';
import type { WidgetHost } from './createWidgetController';

/** The name of the provider's Kotlin class. */
const WIDGET_NAME = 'TasksWidget';

export const widgetHost: WidgetHost = {
  listWidgets: () => getWidgetInfo(WIDGET_NAME),
  drawWidget: (widgetId, representation) =>
    requestWidgetUpdateById({
      widgetName: WIDGET_NAME,
      widgetId,
      renderWidget: () => representation,
    }),
  scheduleUpdate: time => NativeWidgetScheduler.scheduleUpdate(time),
  showMessage: message => ToastAndroid.show(message, ToastAndroid.LONG),
};
