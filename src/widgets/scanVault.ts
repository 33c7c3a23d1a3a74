import * as z from 'zod/mini';
import { readIndexManifest } from '../vault/index/manifest';
import { refreshIndex } from '../vault/index/refreshIndex';
import { refreshConfig } from '../vault/settings/vaultConfig';
import type { Vault } from '../vault/VaultFs';
import { readJsonEntry, writeCacheEntry } from './jsonEntry';
import type { ScanLimits, WidgetEnvironment } from './WidgetEnvironment';

const LAST_ACTIVITY_KEY = 'widgets/last-activity.json';

/** The reloads that follow a tap, a scan or a change in the app use the cache. */
export const SCAN_DELAY_MS = 2_000;
/** Listing many more notes exceeds the 30 MB at which iOS ends a widget extension. */
const DEFAULT_SCAN_LIMITS: ScanLimits = {
  timeoutMs: 3_000,
  maxNoteCount: 10_000,
};

export function postponeScan({
  appGroupStore,
  clock,
}: WidgetEnvironment): Promise<void> {
  return writeCacheEntry(appGroupStore, LAST_ACTIVITY_KEY, clock.getTime());
}

export async function isScanDue({
  appGroupStore,
  clock,
}: WidgetEnvironment): Promise<boolean> {
  const time = await readJsonEntry(
    appGroupStore,
    LAST_ACTIVITY_KEY,
    z.number(),
  );
  return time === null || Math.abs(clock.getTime() - time) >= SCAN_DELAY_MS;
}

/**
 * Re-reads the settings and the changed notes; does nothing before setup. A scan
 * that reaches the timeout keeps its progress for the next one.
 */
export async function scanVault(
  { appGroupStore, clock, scanLimits = DEFAULT_SCAN_LIMITS }: WidgetEnvironment,
  vault: Vault,
): Promise<void> {
  const deadline = clock.getTime() + scanLimits.timeoutMs;
  const environment = { vault, appGroupStore, clock };
  const config = await refreshConfig(environment);
  if (config === null) return;
  const manifest = await readIndexManifest(appGroupStore, config);
  if (manifest && manifest.noteCount > scanLimits.maxNoteCount) return;
  await refreshIndex(environment, config, {
    shouldStop: () => clock.getTime() >= deadline,
  });
}
