import { useEffect, useState } from 'react';
import { getTimeline } from '../../src/widgets/getTimeline';
import { handleTap } from '../../src/widgets/handleTap';
import type { WidgetEnvironment } from '../../src/widgets/WidgetEnvironment';
import type {
  WidgetModel,
  WidgetRequest,
  WidgetTimeline,
} from '../../src/widgets/WidgetModel';
import { browserAppGroupStore } from '../services/browserAppGroupStore';
import { emitEvent, subscribeToEvent } from '../services/previewEvents';
import { serverVaultPicker } from '../services/serverVaultPicker';

const widgetEnvironment: WidgetEnvironment = {
  appGroupStore: browserAppGroupStore,
  clock: { getTime: Date.now },
  getVaultAccess: () => serverVaultPicker.restoreVault(),
};

export async function runIntent(payload: string): Promise<void> {
  await handleTap(widgetEnvironment, payload);
  emitEvent('widgetReload', null);
  emitEvent('widgetTap', null);
}

/** Plays a widget's timeline as the system does: each entry at its time, then a reload. */
export function useWidgetModel(request: WidgetRequest): WidgetModel | null {
  const [model, setModel] = useState<WidgetModel | null>(null);

  useEffect(() => {
    let timer: number | undefined;
    let requestCount = 0;

    function showEntry(timeline: WidgetTimeline, entryIndex: number) {
      setModel(timeline.entries[entryIndex]!.model);
      const nextTime = Math.min(
        timeline.entries[entryIndex + 1]?.time ?? Infinity,
        timeline.reloadTime,
      );
      window.clearTimeout(timer);
      timer = window.setTimeout(
        () =>
          nextTime < timeline.reloadTime
            ? showEntry(timeline, entryIndex + 1)
            : reloadTimeline(),
        nextTime - Date.now(),
      );
    }

    function reloadTimeline() {
      const requestIndex = ++requestCount;
      void getTimeline(widgetEnvironment, request).then(timeline => {
        if (requestIndex === requestCount) showEntry(timeline, 0);
      });
    }

    reloadTimeline();
    const unsubscribe = subscribeToEvent('widgetReload', reloadTimeline);
    return () => {
      requestCount++;
      window.clearTimeout(timer);
      unsubscribe();
    };
  }, [request]);

  return model;
}
