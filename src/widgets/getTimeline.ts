import { getAccessEndTime } from '../billing/entitlement';
import { getStartOfDayTime, toIsoDate } from '../core/dates/isoDate';
import { isLoading, loadWidgetSource } from './loadWidgetSource';
import { createModel, type WidgetSource } from './model/createModel';
import { getUndoEndTimes } from './model/paneStatus';
import { getCoveredDates } from './snapshots/loadViewContent';
import { readWidgetEntitlement } from './widgetEntitlement';
import type { WidgetEnvironment } from './WidgetEnvironment';
import type { WidgetRequest, WidgetTimeline } from './WidgetModel';
import { readWidgetPrefs } from './widgetPrefs';

/** WidgetKit grants 40 to 70 reloads a day. */
const RELOAD_INTERVAL_MS = 30 * 60_000;
const RETRY_INTERVAL_MS = 5 * 60_000;

const NOT_SUBSCRIBED: WidgetSource = {
  kind: 'blocked',
  state: 'notSubscribed',
};

/** The times at which the model changes without any change to the vault. */
function getChangeTimes(source: WidgetSource, time: number): number[] {
  if (source.kind === 'blocked') return [];
  const panes = source.kind === 'panes' ? source.panes : [];
  return [
    ...getCoveredDates(toIsoDate(time)).map(getStartOfDayTime),
    ...panes.flatMap(pane => getUndoEndTimes(pane, time)),
    ...panes.flatMap(pane => pane.panel?.closesAt ?? []),
  ];
}

function hasQueuedAction(source: WidgetSource): boolean {
  return (
    source.kind === 'panes' &&
    source.panes.some(({ actions }) =>
      actions.some(action => action.state === 'queued'),
    )
  );
}

export async function getTimeline(
  environment: WidgetEnvironment,
  request: WidgetRequest,
): Promise<WidgetTimeline> {
  const { appGroupStore, clock } = environment;
  const prefs = await readWidgetPrefs(appGroupStore);
  const accessEndTime = getAccessEndTime(
    await readWidgetEntitlement(appGroupStore),
  );
  const startTime = clock.getTime();
  const hasAccess = startTime < accessEndTime;
  const source = hasAccess
    ? await loadWidgetSource(environment, request)
    : NOT_SUBSCRIBED;

  const changeTimes = [...new Set(getChangeTimes(source, startTime))]
    .filter(time => time > startTime && time < accessEndTime)
    .sort((left, right) => left - right);
  const entries = [startTime, ...changeTimes].map(time => ({
    time,
    model: createModel(request, prefs, source, time),
  }));
  if (hasAccess && Number.isFinite(accessEndTime)) {
    const model = createModel(request, prefs, NOT_SUBSCRIBED, accessEndTime);
    entries.push({ time: accessEndTime, model });
  }
  const needsRetry = isLoading(source) || hasQueuedAction(source);
  const interval = needsRetry ? RETRY_INTERVAL_MS : RELOAD_INTERVAL_MS;
  return { entries, reloadTime: startTime + interval };
}
