import { toIsoDate } from '../core/dates/isoDate';
import type { View } from '../core/views/types';
import { readCachedConfig } from '../vault/settings/vaultConfig';
import { hasErrorCode } from '../vault/VaultError';
import { createDueView } from './dueView';
import {
  getPaneIndexes,
  isLockScreenFamily,
  type WidgetSource,
} from './model/createModel';
import type { PaneSource } from './model/PaneSource';
import { getPaneKey, readPaneState } from './paneState';
import { readActions } from './queue/ActionRecord';
import { drainQueue } from './queue/drainQueue';
import { isScanDue, postponeScan, scanVault } from './scanVault';
import { loadViewContent } from './snapshots/loadViewContent';
import type { WidgetEnvironment, WidgetVaultAccess } from './WidgetEnvironment';
import type { WidgetRequest } from './WidgetModel';

/** Retries queued actions and reads changed notes. A failure leaves the cache. */
async function synchronizeCache(
  environment: WidgetEnvironment,
  access: WidgetVaultAccess,
): Promise<WidgetVaultAccess> {
  if (access.status !== 'ready') return access;
  try {
    await drainQueue(environment);
    await scanVault(environment, access.vault);
    await postponeScan(environment);
  } catch (error) {
    if (hasErrorCode(error, 'vault_unreachable'))
      return { status: 'unreachable' };
  }
  return access;
}

function selectView(
  views: View[],
  paneIndex: number,
  configuredViewId: string | null,
  steppedViewId: string | null,
): View | undefined {
  const steppedView = views.find(view => view.id === steppedViewId);
  if (steppedView) return steppedView;
  return configuredViewId === null
    ? views[paneIndex % views.length]
    : views.find(view => view.id === configuredViewId);
}

async function loadHomeScreenSource(
  environment: WidgetEnvironment,
  request: WidgetRequest,
  shouldScan: boolean,
): Promise<WidgetSource> {
  const { appGroupStore: store, clock } = environment;
  const initialAccess = await environment.getVaultAccess();
  const access = shouldScan
    ? await synchronizeCache(environment, initialAccess)
    : initialAccess;
  const config = await readCachedConfig(store);
  if (access.status === 'none') return { kind: 'blocked', state: 'noVault' };
  if (access.status === 'unreachable' && config === null) {
    return { kind: 'blocked', state: 'vaultUnreachable' };
  }
  if (
    config === null ||
    (access.status === 'ready' && access.vault.id !== config.vaultId)
  ) {
    return { kind: 'blocked', state: 'noVault' };
  }
  const { vaultId, settings } = config;
  const { views } = settings;
  if (views.length === 0) return { kind: 'blocked', state: 'noViews' };

  // Actions come first: the index has the outcome of each one that is applied.
  const actions = await readActions(store, vaultId);
  const today = toIsoDate(clock.getTime());
  const contentRequest = { store, config, today, shouldRefill: shouldScan };
  const panes: PaneSource[] = [];
  for (const paneIndex of getPaneIndexes(request.family)) {
    const origin = { vaultId, paneKey: getPaneKey(request, paneIndex) };
    const { viewId, panel } = await readPaneState(store, origin);
    const configuredViewId = request.viewIds[paneIndex] ?? null;
    const view = selectView(views, paneIndex, configuredViewId, viewId);
    const selection = view
      ? { view, content: await loadViewContent(contentRequest, view) }
      : null;
    const vaultStatus = access.status;
    panes.push({ origin, views, selection, panel, actions, vaultStatus });
  }
  return { kind: 'panes', panes };
}

/** Reads only the app group, because the vault may be locked with the device. */
async function loadLockScreenSource({
  appGroupStore: store,
  clock,
}: WidgetEnvironment): Promise<WidgetSource> {
  const config = await readCachedConfig(store);
  if (config === null) return { kind: 'blocked', state: 'noVault' };
  const content = await loadViewContent(
    { store, config, today: toIsoDate(clock.getTime()), shouldRefill: false },
    createDueView(),
  );
  return { kind: 'dueTasks', content };
}

export function isLoading(source: WidgetSource): boolean {
  return (
    source.kind === 'panes' &&
    source.panes.some(pane => pane.selection?.content.status === 'loading')
  );
}

export async function loadWidgetSource(
  environment: WidgetEnvironment,
  request: WidgetRequest,
): Promise<WidgetSource> {
  if (isLockScreenFamily(request.family)) {
    return loadLockScreenSource(environment);
  }
  const shouldScan = await isScanDue(environment);
  const source = await loadHomeScreenSource(environment, request, shouldScan);
  // Loading deletes a corrupt shard, which only another scan can rebuild.
  return isLoading(source)
    ? loadHomeScreenSource(environment, request, true)
    : source;
}
