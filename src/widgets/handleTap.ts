import { hasWidgetAccess } from '../billing/entitlement';
import { indexNote } from '../vault/index/indexNote';
import {
  readCachedConfig,
  type VaultConfig,
} from '../vault/settings/vaultConfig';
import { hasErrorCode } from '../vault/VaultError';
import { needsVault, parseTapPayload, type TapPayload } from './intents';
import {
  MENU_BAR_PANE_KEY,
  PANEL_DURATION_MS,
  updatePaneState,
} from './paneState';
import { deleteAction, readActions } from './queue/ActionRecord';
import { drainQueue } from './queue/drainQueue';
import { enqueueTaskAction, enqueueUndo } from './queue/enqueueAction';
import { findTask } from './rowReference';
import { postponeScan, scanVault } from './scanVault';
import { readWidgetEntitlement } from './widgetEntitlement';
import type { WidgetEnvironment } from './WidgetEnvironment';

/** The menu bar is part of the free app. */
async function isTapAllowed(
  { appGroupStore, clock }: WidgetEnvironment,
  { paneKey }: TapPayload,
): Promise<boolean> {
  if (paneKey === MENU_BAR_PANE_KEY) return true;
  const entitlement = await readWidgetEntitlement(appGroupStore);
  return hasWidgetAccess(entitlement, clock.getTime());
}

/** Dismisses the pane's refusals and reads the vault again. */
async function refreshPane(
  environment: WidgetEnvironment,
  config: VaultConfig,
  paneKey: string,
): Promise<void> {
  const { appGroupStore } = environment;
  const refusals = (await readActions(appGroupStore, config.vaultId)).filter(
    action => action.state === 'refused' && action.paneKey === paneKey,
  );
  for (const { id } of refusals) await deleteAction(appGroupStore, id);
  const access = await environment.getVaultAccess();
  if (access.status !== 'ready' || access.vault.id !== config.vaultId) return;
  const { vault } = access;
  // The scan can time out before it reaches these notes.
  for (const { path } of refusals) {
    await indexNote({ ...environment, vault }, config, path);
  }
  await scanVault(environment, vault);
}

async function storeIntent(
  environment: WidgetEnvironment,
  config: VaultConfig,
  payload: TapPayload,
): Promise<void> {
  const { appGroupStore: store, clock } = environment;
  const { intent, paneKey } = payload;
  switch (intent.kind) {
    case 'showView':
      return updatePaneState(store, payload, { viewId: intent.viewId });
    case 'openPanel': {
      const { revision } = intent.reference;
      const task = await findTask(store, config, intent.reference);
      const closesAt = clock.getTime() + PANEL_DURATION_MS;
      const panel = task && { task, revision, closesAt };
      return updatePaneState(store, payload, { panel });
    }
    case 'closePanel':
      return updatePaneState(store, payload, { panel: null });
    case 'changeTask':
      await enqueueTaskAction(environment, config, { ...intent, paneKey });
      return updatePaneState(store, payload, { panel: null });
    case 'undo':
      return enqueueUndo(environment, intent.actionId);
    case 'refresh':
      return refreshPane(environment, config, paneKey).catch(
        ignoreUnreachableVault,
      );
  }
}

/** The next timeline shows that the vault is unreachable. */
function ignoreUnreachableVault(error: unknown): void {
  if (!hasErrorCode(error, 'vault_unreachable')) throw error;
}

/**
 * Performs the tap of an intent payload; the caller then reloads the widgets.
 * Ignores a tap without an entitlement, or on a widget drawn for another vault.
 * `queuedCount` is the number of actions that the tap could not apply.
 */
export async function handleTap(
  environment: WidgetEnvironment,
  serializedPayload: string,
): Promise<{ queuedCount: number }> {
  const payload = parseTapPayload(serializedPayload);
  const config = await readCachedConfig(environment.appGroupStore);
  if (
    payload === null ||
    payload.vaultId !== config?.vaultId ||
    !(await isTapAllowed(environment, payload))
  ) {
    return { queuedCount: 0 };
  }
  await storeIntent(environment, config, payload);
  const queuedCount = needsVault(payload.intent)
    ? (await drainQueue(environment)).queuedCount
    : 0;
  await postponeScan(environment);
  return { queuedCount };
}
