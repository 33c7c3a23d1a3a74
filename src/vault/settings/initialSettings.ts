import type { VaultFs } from '../VaultFs';
import {
  readDailyNoteSettings,
  readTasksPluginSettings,
  readTemplateDirectories,
} from './obsidianSettings';
import { validateSettings, type VaultSettings } from './settingsSchema';

/** The defaults, with the values that the vault's Obsidian settings provide. */
export async function readInitialSettings(
  fs: VaultFs,
): Promise<{ settings: VaultSettings; isPrefilled: boolean }> {
  const [tasksPlugin, dailyNotes, templateDirectories] = await Promise.all([
    readTasksPluginSettings(fs).catch(() => null),
    readDailyNoteSettings(fs).catch(() => null),
    readTemplateDirectories(fs),
  ]);
  const settings = validateSettings({
    excludeDirectories: templateDirectories,
    globalFilter: tasksPlugin?.globalFilter,
    defaultFormat: tasksPlugin?.format,
    capture: {
      dailyFolder: dailyNotes?.directory,
      dailyPattern: dailyNotes?.pattern,
    },
  });
  const isPrefilled =
    JSON.stringify(settings) !== JSON.stringify(validateSettings({}));
  return { settings, isPrefilled };
}
