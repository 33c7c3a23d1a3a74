import type {
  WidgetRepresentation,
  WidgetTaskHandlerProps,
} from 'react-native-android-widget';
import type { Billing } from '../../billing/Billing';
import { formatErrorMessage } from '../../i18n/errorMessages';
import type { ExternalChanges } from '../../services/AppServices';
import { getTimeline } from '../../widgets/getTimeline';
import { handleTap } from '../../widgets/handleTap';
import { updateWidgetEntitlement } from '../../widgets/widgetEntitlement';
import type { WidgetEnvironment } from '../../widgets/WidgetEnvironment';
import { renderWidget } from './widget/renderWidget';
import {
  getViewIdsKey,
  readWidgetRequest,
  type WidgetInstance,
} from './widgetRequest';

/** The launcher and system services that widgets use. */
export interface WidgetHost {
  listWidgets(): Promise<WidgetInstance[]>;
  drawWidget(
    widgetId: number,
    representation: WidgetRepresentation,
  ): Promise<void>;
  /** Replaces the previously scheduled update of all widgets. */
  scheduleUpdate(time: number): void;
  showMessage(message: string): void;
}

type WidgetTask = Pick<
  WidgetTaskHandlerProps,
  'widgetAction' | 'clickActionData'
> & {
  widgetInfo: WidgetInstance;
};

export function createWidgetController(
  environment: WidgetEnvironment,
  host: WidgetHost,
  billing: Pick<Billing, 'currentEntitlement'>,
) {
  const { appGroupStore } = environment;
  const changeListeners = new Set<() => void>();
  let runningUpdate = Promise.resolve();
  let queuedUpdate: Promise<void> | null = null;

  /** Android holds no timeline, so this resolves to the time of the next draw. */
  async function drawWidget(widget: WidgetInstance): Promise<number> {
    const request = await readWidgetRequest(appGroupStore, widget);
    const { entries, reloadTime } = await getTimeline(environment, request);
    const [currentEntry, nextEntry] = entries;
    if (currentEntry?.model.kind === 'homeScreen') {
      await host.drawWidget(
        widget.widgetId,
        renderWidget(currentEntry.model, widget.height),
      );
    }
    return Math.min(nextEntry?.time ?? Infinity, reloadTime);
  }

  async function drawWidgets(): Promise<void> {
    const updateTimes = [];
    for (const widget of await host.listWidgets()) {
      updateTimes.push(await drawWidget(widget));
    }
    if (updateTimes.length > 0) host.scheduleUpdate(Math.min(...updateTimes));
  }

  /**
   * Updates run one at a time, so that an older model never replaces a newer
   * one. Android starts a task for each widget; they share the queued update.
   */
  function reloadWidgets(): Promise<void> {
    queuedUpdate ??= runningUpdate.then(() => {
      queuedUpdate = null;
      return drawWidgets();
    });
    runningUpdate = queuedUpdate.catch(() => undefined);
    return queuedUpdate;
  }

  /** Google Play reports no expiry date, so only a query reveals a lapse. */
  async function refreshEntitlement(): Promise<void> {
    const entitlement = await billing.currentEntitlement().catch(() => null);
    if (
      entitlement &&
      (await updateWidgetEntitlement(appGroupStore, entitlement))
    ) {
      await reloadWidgets();
    }
  }

  async function handleTask({
    widgetAction,
    widgetInfo,
    clickActionData,
  }: WidgetTask): Promise<void> {
    if (widgetAction === 'WIDGET_DELETED') {
      return appGroupStore.deleteEntry(getViewIdsKey(widgetInfo.widgetId));
    }
    if (widgetAction === 'WIDGET_CLICK') {
      // The widget cannot show the failure of a tap that was never stored.
      await handleTap(environment, String(clickActionData?.payload)).catch(
        (error: unknown) => host.showMessage(formatErrorMessage(error)),
      );
    }
    await reloadWidgets();
    changeListeners.forEach(listener => listener());
    if (widgetAction === 'WIDGET_UPDATE') await refreshEntitlement();
  }

  // Widget tasks run in the app's JavaScript runtime.
  const externalChanges: ExternalChanges = {
    subscribe(listener) {
      changeListeners.add(listener);
      return () => changeListeners.delete(listener);
    },
  };

  return { reloadWidgets, handleTask, externalChanges };
}
