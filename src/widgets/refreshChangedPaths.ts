import { refreshIndex } from '../vault/index/refreshIndex';
import { readCachedConfig, refreshConfig } from '../vault/settings/vaultConfig';
import { updateSnapshots } from './snapshots/updateSnapshots';
import type { WidgetEnvironment } from './WidgetEnvironment';

/** Git and Obsidian write to their hidden directories all the time. */
const HIDDEN_DIRECTORY_PATTERN = /(?:^|\/)\.[^/]*\//;

/**
 * Handles the vault watcher's events: re-reads the settings and `paths` (files
 * or directories, deleted ones too), or scans the vault if `paths` is `null`.
 */
export async function refreshChangedPaths(
  environment: WidgetEnvironment,
  paths: string[] | null,
): Promise<{ hasVisibleChange: boolean }> {
  const { appGroupStore, clock } = environment;
  const access = await environment.getVaultAccess();
  if (access.status !== 'ready') return { hasVisibleChange: false };
  const vaultEnvironment = { vault: access.vault, appGroupStore, clock };
  const previousConfig = await readCachedConfig(appGroupStore);
  const config = await refreshConfig(vaultEnvironment);
  const visiblePaths =
    paths?.filter(path => !HIDDEN_DIRECTORY_PATTERN.test(path)) ?? null;
  const isUnaffected =
    visiblePaths?.length === 0 &&
    JSON.stringify(config) === JSON.stringify(previousConfig);
  if (config === null || isUnaffected) return { hasVisibleChange: false };
  await refreshIndex(vaultEnvironment, config, { paths: visiblePaths });
  return updateSnapshots(environment);
}
