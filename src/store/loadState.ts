import { toIsoDate } from '../core/dates/isoDate';
import { loadIndex } from '../vault/index/loadIndex';
import type { VaultConfig } from '../vault/settings/vaultConfig';
import type { VaultEnvironment } from '../vault/VaultEnvironment';
import type { ThunkApi } from './createAppThunk';
import { getSession, isVaultOpen, requireEnvironment } from './session';
import { selectToday, todayChanged } from './sessionSlice';
import { configLoaded } from './settingsSlice';
import { indexLoaded } from './tasksSlice';

/** Returns whether the date or the time zone has changed since the last call. */
export function loadToday({ dispatch, getState, extra }: ThunkApi): boolean {
  const time = extra.clock.getTime();
  const today = toIsoDate(time);
  const previousOffset = extra.runtime.timeZoneOffset;
  extra.runtime.timeZoneOffset = new Date(time).getTimezoneOffset();
  if (today === selectToday(getState())) {
    return extra.runtime.timeZoneOffset !== previousOffset;
  }
  dispatch(todayChanged(today));
  return true;
}

/**
 * Stores the config that `getConfig` resolves to, if it is the open vault's.
 * Calls run one at a time, so an older config never replaces a newer one.
 */
export function loadConfig(
  { dispatch, extra }: ThunkApi,
  getConfig: (environment: VaultEnvironment) => Promise<VaultConfig | null>,
): Promise<VaultConfig | null> {
  const environment = requireEnvironment(extra);
  return extra.runtime.enqueueConfigUpdate(async () => {
    if (!isVaultOpen(environment, extra)) return null;
    const config = await getConfig(environment);
    if (config === null || config.vaultId !== extra.runtime.vault?.id)
      return null;
    dispatch(configLoaded(config));
    return config;
  });
}

/**
 * Copies the changed shards of the index into the store, one call at a time.
 * Resolves to `false` if the index needs a full scan.
 */
export function loadTasks({
  dispatch,
  getState,
  extra,
}: ThunkApi): Promise<boolean> {
  return extra.runtime.enqueueIndexLoad(async () => {
    const session = getSession(getState(), extra);
    if (session === null) return true;
    const previousIndex = getState().tasks.index;
    const index = await loadIndex(
      extra.appGroupStore,
      session.config,
      previousIndex,
    );
    if (index === null) return false;
    if (index !== previousIndex && isVaultOpen(session.environment, extra)) {
      dispatch(indexLoaded(index));
    }
    return true;
  });
}
