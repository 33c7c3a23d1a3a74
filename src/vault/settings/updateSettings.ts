import { updateFile } from '../updateFile';
import type { VaultEnvironment } from '../VaultEnvironment';
import { hasErrorCode, type VaultProblem } from '../VaultError';
import type { Vault } from '../VaultFs';
import {
  parseSettings,
  serializeSettings,
  SETTINGS_DIRECTORY,
  SETTINGS_PATH,
  validateSettings,
  type VaultSettings,
} from './settingsSchema';
import {
  readSettingsFile,
  refreshConfig,
  type VaultConfig,
} from './vaultConfig';

/**
 * Applies `applyChange` to the file's current settings, so that changes from
 * other devices stay, or to `baseSettings` if the file is missing. An invalid
 * file is not written. Follow it with `refreshConfig`.
 */
export async function updateSettings(
  vault: Vault,
  baseSettings: VaultSettings,
  applyChange: (settings: VaultSettings) => VaultSettings,
): Promise<void> {
  await updateFile(vault, SETTINGS_PATH, {
    computeChange(content) {
      const settings = content === null ? baseSettings : parseSettings(content);
      const changedSettings = validateSettings(applyChange(settings));
      return { content: serializeSettings(changedSettings) };
    },
    async beforeWrite(_change, previousContent) {
      if (previousContent === null) {
        await vault.fs.createDirectory(SETTINGS_DIRECTORY);
      }
    },
  });
}

/**
 * The first save on this device. If the file exists but is unusable, it stays as
 * it is and the settings apply to this device until the file is usable.
 */
export async function setUpSettings(
  environment: VaultEnvironment,
  baseSettings: VaultSettings,
  applyChange: (settings: VaultSettings) => VaultSettings,
): Promise<VaultConfig | null> {
  const { problem } = await readSettingsFile(environment.vault.fs);
  if (problem === null || problem.code === 'settings_missing') {
    // Until it has an entry, an empty directory counts as unreachable.
    await environment.vault.fs.createDirectory(SETTINGS_DIRECTORY);
    await updateSettings(environment.vault, baseSettings, applyChange);
  }
  return refreshConfig(
    environment,
    validateSettings(applyChange(baseSettings)),
  );
}

export function canRestoreSettings({ code }: VaultProblem): boolean {
  return (
    code === 'settings_invalid' ||
    code === 'settings_path_invalid' ||
    code === 'settings_missing'
  );
}

/**
 * Replaces an invalid or missing settings file with `lastGoodSettings`, and
 * keeps the invalid content beside it. A file that has become valid stays.
 */
export async function restoreSettingsFile(
  { vault, clock }: VaultEnvironment,
  lastGoodSettings: VaultSettings,
): Promise<void> {
  await updateFile(vault, SETTINGS_PATH, {
    computeChange: content => ({
      content:
        content === null || isInvalid(content)
          ? serializeSettings(lastGoodSettings)
          : content,
    }),
    async beforeWrite(_change, previousContent) {
      await vault.fs.createDirectory(SETTINGS_DIRECTORY);
      if (previousContent === null) return;
      await updateFile(
        vault,
        `${SETTINGS_DIRECTORY}/settings.invalid-${clock.getTime()}.json`,
        { computeChange: () => ({ content: previousContent }) },
      );
    },
  });
}

function isInvalid(content: string): boolean {
  try {
    parseSettings(content);
    return false;
  } catch (error) {
    if (hasErrorCode(error, 'settings_too_new')) throw error;
    return true;
  }
}
