import type { CaptureSettings } from '../core/capture/types';
import type { View } from '../core/views/types';
import { parseJson } from '../vault/json';
import { listNotes } from '../vault/scan/listNotes';
import { addDirectoryToScope } from '../vault/scope';
import {
  mergeSettings,
  moveViewBefore,
  upsertView,
} from '../vault/settings/settingsChanges';
import {
  serializeSettings,
  validateSettings,
  type VaultSettings,
} from '../vault/settings/settingsSchema';
import {
  restoreSettingsFile,
  updateSettings,
} from '../vault/settings/updateSettings';
import { refreshConfig } from '../vault/settings/vaultConfig';
import type { VaultEnvironment } from '../vault/VaultEnvironment';
import { VaultError } from '../vault/VaultError';
import {
  createAppThunk,
  createNotifyingThunk,
  type ThunkApi,
} from './createAppThunk';
import { loadConfig } from './loadState';
import { hasSameIndex, refreshVault } from './refreshVault';
import { requireEnvironment, requireSession } from './session';
import {
  selectSettings,
  selectVaultConfig,
  selectViews,
  viewMoveSettled,
  viewMoveStarted,
} from './settingsSlice';
import { syncWidgets } from './widgetThunks';

/**
 * Reloads the config also if the write fails, so that the banner for an invalid
 * file appears. A scan that the change requires continues in the background.
 */
async function writeSettingsFile(
  api: ThunkApi,
  writeFile: (
    environment: VaultEnvironment,
    lastGood: VaultSettings,
  ) => Promise<void>,
): Promise<void> {
  const { dispatch, getState, extra } = api;
  const { config } = requireSession(getState(), extra);
  try {
    await loadConfig(api, async environment => {
      await writeFile(environment, selectSettings(getState()));
      return refreshConfig(environment);
    });
  } catch (error) {
    await loadConfig(api, refreshConfig);
    throw error;
  } finally {
    if (hasSameIndex(config, selectVaultConfig(getState())))
      void dispatch(syncWidgets());
    else void dispatch(refreshVault());
  }
}

export function changeSettings(
  api: ThunkApi,
  applyChange: (settings: VaultSettings) => VaultSettings,
): Promise<void> {
  return writeSettingsFile(api, ({ vault }, lastGood) =>
    updateSettings(vault, lastGood, applyChange),
  );
}

function changeViews(api: ThunkApi, applyChange: (views: View[]) => View[]) {
  return changeSettings(api, settings => ({
    ...settings,
    views: applyChange(settings.views),
  }));
}

/** Replaces the view with the same id, or adds it at the end. */
export const saveView = createAppThunk('settings/saveView', (view: View, api) =>
  changeViews(api, views => upsertView(views, view)),
);

export const addViews = createAppThunk(
  'settings/addViews',
  (newViews: View[], api) =>
    changeViews(api, views => newViews.reduce(upsertView, views)),
);

export const deleteView = createNotifyingThunk(
  'settings/deleteView',
  (viewId: string, api) =>
    changeViews(api, views => views.filter(({ id }) => id !== viewId)),
);

/** The list shows the new order at once, and the old one again if the save fails. */
export const moveView = createNotifyingThunk(
  'settings/moveView',
  async ({ viewId, toIndex }: { viewId: string; toIndex: number }, api) => {
    // The file can hold other views than the list, so an index is not saved.
    const otherViews = selectViews(api.getState()).filter(
      ({ id }) => id !== viewId,
    );
    const nextViewId = otherViews[Math.max(toIndex, 0)]?.id ?? null;
    api.dispatch(viewMoveStarted({ viewId, nextViewId }));
    try {
      await changeViews(api, views =>
        moveViewBefore(views, viewId, nextViewId),
      );
    } finally {
      api.dispatch(viewMoveSettled());
    }
  },
);

export const saveCaptureSettings = createAppThunk(
  'settings/saveCaptureSettings',
  (change: Partial<CaptureSettings>, api) =>
    changeSettings(api, settings => ({
      ...settings,
      capture: { ...settings.capture, ...change },
    })),
);

/** Adds the notes in `directory` to the scope. */
export const includeDirectory = createNotifyingThunk(
  'settings/includeDirectory',
  async (directory: string, api) => {
    const { vault } = requireEnvironment(api.extra);
    const { subdirectories } = await listNotes(vault.fs, '');
    await changeSettings(api, settings => ({
      ...settings,
      ...addDirectoryToScope(settings, directory, subdirectories),
    }));
  },
);

/** Replaces an invalid or missing settings file with the last good copy. */
export const restoreSettings = createNotifyingThunk(
  'settings/restoreSettings',
  (_: void, api) => writeSettingsFile(api, restoreSettingsFile),
);

export const copySettings = createAppThunk(
  'settings/copySettings',
  (_: void, { getState, extra }) =>
    extra.clipboard.writeText(serializeSettings(selectSettings(getState()))),
);

/** Applies the text of `copySettings` from the clipboard. No local view is removed. */
export const pasteSettings = createAppThunk(
  'settings/pasteSettings',
  async (_: void, api) => {
    const value = parseJson(await api.extra.clipboard.readText());
    if (!Array.isArray((value as Partial<VaultSettings> | null)?.views)) {
      throw new VaultError('pasted_text_invalid', '');
    }
    const pastedSettings = validateSettings(value);
    await changeSettings(api, settings =>
      mergeSettings(settings, pastedSettings),
    );
    return { viewCount: pastedSettings.views.length };
  },
);
