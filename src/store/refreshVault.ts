import { formatErrorMessage } from '../i18n/errorMessages';
import { getIndexSignature, getScopeHash } from '../vault/index/manifest';
import { refreshIndex, type ScanProgress } from '../vault/index/refreshIndex';
import { refreshConfig, type VaultConfig } from '../vault/settings/vaultConfig';
import { hasErrorCode, type VaultError } from '../vault/VaultError';
import { createNotifyingThunk, type ThunkApi } from './createAppThunk';
import { loadConfig, loadTasks, loadToday } from './loadState';
import { getSession, isVaultOpen } from './session';
import { selectVaultConfig } from './settingsSlice';
import {
  refreshEnded,
  refreshFailed,
  refreshStarted,
  scanProgressed,
} from './tasksSlice';
import { closeVault, resolveVault } from './vaultAccess';
import { applyQueuedActions, syncWidgets } from './widgetThunks';

const PROGRESS_INTERVAL_MS = 50;

/** Whether both configs select the same notes and parse them in the same way. */
export function hasSameIndex(
  left: VaultConfig,
  right: VaultConfig | null,
): boolean {
  return (
    left === right ||
    (right !== null &&
      getIndexSignature(left) === getIndexSignature(right) &&
      getScopeHash(left) === getScopeHash(right))
  );
}

function createProgressReporter({ dispatch, extra: { clock } }: ThunkApi) {
  let reportTime = clock.getTime();
  return async function reportProgress(progress: ScanProgress) {
    if (clock.getTime() - reportTime < PROGRESS_INTERVAL_MS) return;
    dispatch(scanProgressed(progress));
    // Lets touches and rendering run between shards.
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    reportTime = clock.getTime();
  };
}

function isAccessLost(error: unknown): boolean {
  if (!hasErrorCode(error, 'vault_unreachable')) return false;
  const { cause } = error as VaultError;
  return (
    hasErrorCode(cause, 'permission_denied') || hasErrorCode(cause, 'not_found')
  );
}

async function scanNotes(api: ThunkApi): Promise<void> {
  const session = getSession(api.getState(), api.extra);
  if (session === null) return;
  const { environment, config } = session;
  try {
    await refreshIndex(environment, config, {
      onProgress: createProgressReporter(api),
      shouldStop: () =>
        !hasSameIndex(config, selectVaultConfig(api.getState())),
    });
  } catch (error) {
    if (!isAccessLost(error)) throw error;
    if (isVaultOpen(environment, api.extra)) closeVault(api, 'access_lost');
  }
}

async function runRefresh(api: ThunkApi): Promise<void> {
  const { dispatch, getState, extra } = api;
  await resolveVault(api);
  if (getSession(getState(), extra) === null) return;
  dispatch(refreshStarted());
  try {
    await loadConfig(api, refreshConfig);
    await dispatch(applyQueuedActions());
    // Taps in widgets show without waiting for the scan.
    await loadTasks(api);
    await scanNotes(api);
    if (await loadTasks(api)) return;
    // Loading deleted a corrupt shard, or the settings changed during the scan.
    await scanNotes(api);
    await loadTasks(api);
  } catch (error) {
    dispatch(refreshFailed(formatErrorMessage(error)));
    throw error;
  } finally {
    dispatch(refreshEnded());
  }
}

/**
 * Re-reads the settings and the changed notes, applies queued widget taps and
 * reloads the widgets. The result reflects the vault as it was after the call.
 */
export const refreshVault = createNotifyingThunk(
  'session/refreshVault',
  async (_: void, api) => {
    loadToday(api);
    try {
      await api.extra.runtime.requestRefresh(() => runRefresh(api));
    } finally {
      await api.dispatch(syncWidgets());
    }
  },
);
