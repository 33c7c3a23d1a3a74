import { STARTER_TEMPLATE_IDS } from '../core/views/templates';
import { createTemplateView } from '../i18n/viewLabels';
import {
  readDirectoryTree,
  type DirectoryNode,
} from '../vault/scan/directoryTree';
import { readInitialSettings } from '../vault/settings/initialSettings';
import type { VaultSettings } from '../vault/settings/settingsSchema';
import { setUpSettings } from '../vault/settings/updateSettings';
import {
  readCachedConfig,
  readSettingsFile,
} from '../vault/settings/vaultConfig';
import type { VaultEnvironment } from '../vault/VaultEnvironment';
import type { VaultProblem } from '../vault/VaultError';
import { createAppThunk } from './createAppThunk';
import { loadConfig } from './loadState';
import { refreshVault } from './refreshVault';
import { requireEnvironment } from './session';
import { selectPhase, vaultOpened } from './sessionSlice';
import { changeSettings } from './settingsThunks';

export type ScopeValues = Pick<
  VaultSettings,
  'includeFolders' | 'excludeDirectories' | 'globalFilter' | 'defaultFormat'
>;

export interface ScopeForm {
  root: DirectoryNode;
  values: ScopeValues;
  prefillSource: 'settings_file' | 'obsidian' | null;
  /** Why an existing settings file could not prefill the form. */
  settingsProblem: VaultProblem | null;
}

/** From the file, else its last good copy, else the vault's Obsidian settings. */
async function readBaseSettings({ vault, appGroupStore }: VaultEnvironment) {
  const file = await readSettingsFile(vault.fs);
  const cachedConfig = await readCachedConfig(appGroupStore);
  const isFileMissing = file.problem?.code === 'settings_missing';
  const settingsProblem = isFileMissing ? null : file.problem;
  const savedSettings =
    file.settings ??
    (cachedConfig?.vaultId === vault.id && cachedConfig.settings);
  if (savedSettings) {
    return {
      settings: savedSettings,
      prefillSource: 'settings_file',
      settingsProblem,
    } as const;
  }
  const { settings, isPrefilled } = await readInitialSettings(vault.fs);
  if (isFileMissing) {
    settings.views = STARTER_TEMPLATE_IDS.map(createTemplateView);
  }
  return {
    settings,
    prefillSource: isPrefilled ? 'obsidian' : null,
    settingsProblem,
  } as const;
}

export const loadDirectoryTree = createAppThunk(
  'settings/loadDirectoryTree',
  (_: void, { extra }) => readDirectoryTree(requireEnvironment(extra).vault.fs),
);

export const loadScopeForm = createAppThunk(
  'settings/loadScopeForm',
  async (_: void, { extra }): Promise<ScopeForm> => {
    const environment = requireEnvironment(extra);
    const [root, { settings, prefillSource, settingsProblem }] =
      await Promise.all([
        readDirectoryTree(environment.vault.fs),
        readBaseSettings(environment),
      ]);
    const { includeFolders, excludeDirectories, globalFilter, defaultFormat } =
      settings;
    const values = {
      includeFolders,
      excludeDirectories,
      globalFilter,
      defaultFormat,
    };
    return { root, values, prefillSource, settingsProblem };
  },
);

/** Resolves when the settings are saved; the scan continues in the background. */
export const saveScope = createAppThunk(
  'settings/saveScope',
  async (values: ScopeValues, api) => {
    const applyChange = (settings: VaultSettings) => ({
      ...settings,
      ...values,
    });
    if (selectPhase(api.getState()) !== 'setup')
      return changeSettings(api, applyChange);

    const config = await loadConfig(api, async environment => {
      const { settings } = await readBaseSettings(environment);
      return setUpSettings(environment, settings, applyChange);
    });
    if (config === null) return;
    api.dispatch(vaultOpened({ vaultName: config.vaultName }));
    void api.dispatch(refreshVault());
  },
);
