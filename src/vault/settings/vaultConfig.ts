import type { IsoDate } from '../../core/dates/types';
import type { TaskContext, TasksPluginOptions } from '../../core/tasks/types';
import type { AppGroupStore } from '../AppGroupStore';
import { parseJson } from '../json';
import { assertVaultReachable, readTextIfExists } from '../readText';
import { readCacheEntry, updateEntry } from '../updateEntry';
import type { VaultEnvironment } from '../VaultEnvironment';
import { toVaultProblem, type VaultProblem } from '../VaultError';
import type { VaultFs } from '../VaultFs';
import {
  readDailyNoteSettings,
  readTasksPluginSettings,
} from './obsidianSettings';
import {
  parseSettings,
  SETTINGS_PATH,
  validateSettings,
  type VaultSettings,
} from './settingsSchema';

const CONFIG_KEY = 'vault-config.json';

/** All that a process needs to know about a vault besides its notes. */
export interface VaultConfig {
  vaultId: string;
  vaultName: string;
  /** The last good content of the settings file. */
  settings: VaultSettings;
  /** Why `settings` is not the file's current content. */
  settingsProblem: VaultProblem | null;
  pluginOptions: TasksPluginOptions;
  /** As Obsidian stores it, which is usually without `.md`. */
  dailyTemplatePath: string | null;
}

export function createTaskContext(
  { settings, pluginOptions }: VaultConfig,
  today: IsoDate,
): TaskContext {
  const { globalFilter, defaultFormat } = settings;
  return { ...pluginOptions, globalFilter, defaultFormat, today };
}

function parseConfig(content: string | null): VaultConfig | null {
  const config = parseJson(content) as VaultConfig | null | undefined;
  if (typeof config?.vaultId !== 'string' || !config.pluginOptions) return null;
  try {
    return { ...config, settings: validateSettings(config.settings) };
  } catch {
    return null;
  }
}

/**
 * The config of the vault that was set up last, without reading the vault.
 * Compare its `vaultId` with the chosen vault's.
 */
export async function readCachedConfig(
  store: AppGroupStore,
): Promise<VaultConfig | null> {
  return parseConfig(await readCacheEntry(store, CONFIG_KEY));
}

type SettingsFileState =
  | { settings: VaultSettings; problem: null }
  | { settings: null; problem: VaultProblem };

export async function readSettingsFile(
  fs: VaultFs,
): Promise<SettingsFileState> {
  try {
    const content = await readTextIfExists(fs, SETTINGS_PATH);
    if (content !== null) {
      return { settings: parseSettings(content), problem: null };
    }
    const problem = { code: 'settings_missing', path: SETTINGS_PATH } as const;
    return { settings: null, problem };
  } catch (error) {
    return { settings: null, problem: toVaultProblem(error, SETTINGS_PATH) };
  }
}

function isVaultReachable(fs: VaultFs): Promise<boolean> {
  return assertVaultReachable(fs).then(
    () => true,
    () => false,
  );
}

/**
 * Reads the settings file and Obsidian's settings, and caches the result. An
 * unusable file keeps its last good values; `fallbackSettings` replaces those of
 * the settings file. Resolves to `null` if the vault has never had settings.
 */
export async function refreshConfig(
  { vault, appGroupStore }: VaultEnvironment,
  fallbackSettings?: VaultSettings,
): Promise<VaultConfig | null> {
  const update = await updateEntry(appGroupStore, CONFIG_KEY, async content => {
    const cachedConfig = parseConfig(content);
    const lastGood = cachedConfig?.vaultId === vault.id ? cachedConfig : null;
    const [file, tasksPlugin, dailyNotes] = await Promise.all([
      readSettingsFile(vault.fs),
      readTasksPluginSettings(vault.fs).catch(() => null),
      readDailyNoteSettings(vault.fs).catch(() => null),
    ]);
    // In an unreachable vault every file seems deleted, the plugin's too.
    if (lastGood && file.problem && !(await isVaultReachable(vault.fs))) {
      return { content: null, config: lastGood };
    }
    const settings = file.settings ?? fallbackSettings ?? lastGood?.settings;
    if (!settings) return { content: null, config: null };
    const config: VaultConfig = {
      vaultId: vault.id,
      vaultName: vault.name,
      settings,
      settingsProblem: file.problem,
      pluginOptions: tasksPlugin?.options ?? lastGood?.pluginOptions ?? {},
      dailyTemplatePath: dailyNotes
        ? dailyNotes.templatePath
        : (lastGood?.dailyTemplatePath ?? null),
    };
    return { content: JSON.stringify(config), config };
  });
  return update.config;
}
