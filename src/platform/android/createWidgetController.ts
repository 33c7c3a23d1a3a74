import type {
  WidgetRepresentation,
  WidgetTaskHandlerProps,
} from 'react-native-android-widget';
import type { Billing } from '../../billing/Billing';
import { formatErrorMessage } from '../../i18n/errorMessages';
import type { ExternalChanges } from '../../services/AppServices';
import { createCoalescingQueue } from '../../vault/concurrency';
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

/**
 * The Storage Access Framework can take longer to list a large vault than the
 * default timeout of a scan. A headless task ends after 30 seconds.
 */
const SCAN_LIMITS = { timeoutMs: 20_000, maxNoteCount: Infinity };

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
  const requestDraw = createCoalescingQueue();
  const requestScan = createCoalescingQueue();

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
   * Draws run one at a time, so that an older model never replaces a newer
   * one. Android starts a task for each widget; they share the queued draw.
   */
  function reloadWidgets(): Promise<void> {
    return requestDraw(drawWidgets);
  }

  /**
   * Loading a timeline scans the vault. This runs outside the queue of draws,
   * so that a tap does not wait for it.
   */
  function refreshCache(widget: WidgetInstance): Promise<void> {
    return requestScan(async () => {
      await getTimeline(
        { ...environment, scanLimits: SCAN_LIMITS },
        await readWidgetRequest(appGroupStore, widget),
      );
    });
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
    if (widgetAction === 'WIDGET_UPDATE') await refreshCache(widgetInfo);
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
