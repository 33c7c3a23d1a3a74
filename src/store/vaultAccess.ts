import { readCachedConfig, refreshConfig } from '../vault/settings/vaultConfig';
import type { Vault } from '../vault/VaultFs';
import type { ThunkApi } from './createAppThunk';
import { loadConfig, loadTasks } from './loadState';
import {
  selectPhase,
  setupStarted,
  vaultClosed,
  vaultOpened,
  type WelcomeNotice,
} from './sessionSlice';

export function closeVault(
  { dispatch, extra }: ThunkApi,
  notice: WelcomeNotice | null,
): void {
  extra.runtime.vault = null;
  dispatch(vaultClosed(notice));
}

export function startSetup({ dispatch, extra }: ThunkApi, vault: Vault): void {
  extra.runtime.vault = vault;
  dispatch(setupStarted({ vaultName: vault.name }));
}

/** Shows the cached views and tasks before any note is read. */
async function openVault(api: ThunkApi, vault: Vault): Promise<void> {
  api.extra.runtime.vault = vault;
  const config =
    (await loadConfig(api, ({ appGroupStore }) =>
      readCachedConfig(appGroupStore),
    )) ?? (await loadConfig(api, refreshConfig));
  if (config === null) return startSetup(api, vault);
  // The refresh that follows reads the cache again and reports a failure.
  await loadTasks(api).catch(() => false);
  api.dispatch(vaultOpened({ vaultName: vault.name }));
}

/** Resolves the bookmark of the chosen directory and sets the phase from it. */
export function resolveVault(api: ThunkApi): Promise<void> {
  const { getState, extra } = api;
  return extra.runtime.enqueueAccess(async () => {
    const { phase, welcomeNotice } = getState().session;
    // Resolution fails intermittently on iOS, so lost access is tried again.
    const isUserChoosing =
      phase === 'setup' ||
      (phase === 'welcome' && welcomeNotice !== 'access_lost');
    if (isUserChoosing) return;

    try {
      const access = await extra.vaultPicker.restoreVault();
      if (access.status !== 'ready') {
        closeVault(api, access.status === 'none' ? null : 'access_lost');
      } else if (access.vault.id === extra.runtime.vault?.id) {
        extra.runtime.vault = access.vault;
      } else {
        if (phase === 'ready') closeVault(api, null);
        await openVault(api, access.vault);
      }
    } catch (error) {
      if (selectPhase(getState()) !== 'ready') closeVault(api, 'access_lost');
      throw error;
    }
  });
}
