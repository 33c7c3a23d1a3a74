import { indexNote } from '../vault/index/indexNote';
import { readCachedConfig } from '../vault/settings/vaultConfig';
import { loadConfig, loadTasks } from './loadState';
import { createNotifyingThunk } from './createAppThunk';
import { refreshVault } from './refreshVault';
import { getSession, requireSession } from './session';
import { syncWidgets } from './widgetThunks';

/** Updates the index, the store and the widgets after a write to one note. */
export const syncNote = createNotifyingThunk(
  'tasks/syncNote',
  async (path: string, api) => {
    const { environment, config } = requireSession(api.getState(), api.extra);
    const isCurrent =
      (await indexNote(environment, config, path)) && (await loadTasks(api));
    if (isCurrent) void api.dispatch(syncWidgets());
    else void api.dispatch(refreshVault());
  },
);

/** Shows what a widget, an extension or the vault watcher has stored. */
export const reloadFromCache = createNotifyingThunk(
  'tasks/reloadFromCache',
  async (_: void, api) => {
    if (getSession(api.getState(), api.extra) === null) return;
    await loadConfig(api, ({ appGroupStore }) =>
      readCachedConfig(appGroupStore),
    );
    if (!(await loadTasks(api))) await api.dispatch(refreshVault());
  },
);
