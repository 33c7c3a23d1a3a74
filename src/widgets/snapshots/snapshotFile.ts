import * as z from 'zod/mini';
import { hashText } from '../../core/hash';
import type { View } from '../../core/views/types';
import type { AppGroupStore } from '../../vault/AppGroupStore';
import type { VaultConfig } from '../../vault/settings/vaultConfig';
import { readJsonEntry, writeCacheEntry } from '../jsonEntry';
import { snapshotSchema } from './Snapshot';

const SNAPSHOT_DIRECTORY = 'widgets/snapshots';

/** Increase it when the format, or what a view evaluates to, changes. */
const SNAPSHOT_FORMAT_VERSION = 1;

const snapshotFileSchema = z.object({
  /** Identifies the index's parse settings and the dependencies. */
  sourceSignature: z.string(),
  revision: z.number(),
  /** Ascending by date. */
  snapshots: z.array(snapshotSchema),
});
export type SnapshotFile = z.infer<typeof snapshotFileSchema>;

/** Renaming a view keeps its file; any other edit selects a new one. */
function getFileName(config: VaultConfig, view: View): string {
  const definition = JSON.stringify([
    SNAPSHOT_FORMAT_VERSION,
    config.vaultId,
    config.pluginOptions.globalQuery,
    { ...view, name: '' },
  ]);
  return `${hashText(definition)}.json`;
}

export function readSnapshotFile(
  store: AppGroupStore,
  config: VaultConfig,
  view: View,
): Promise<SnapshotFile | null> {
  const key = `${SNAPSHOT_DIRECTORY}/${getFileName(config, view)}`;
  return readJsonEntry(store, key, snapshotFileSchema);
}

/** The last writer may win: the next reader sees that a file is outdated. */
export function writeSnapshotFile(
  store: AppGroupStore,
  config: VaultConfig,
  view: View,
  file: SnapshotFile,
): Promise<void> {
  const key = `${SNAPSHOT_DIRECTORY}/${getFileName(config, view)}`;
  return writeCacheEntry(store, key, file);
}

export async function deleteOtherSnapshotFiles(
  store: AppGroupStore,
  config: VaultConfig,
  views: View[],
): Promise<void> {
  const usedNames = views.map(view => getFileName(config, view));
  for (const name of await store.listEntries(SNAPSHOT_DIRECTORY)) {
    if (name.endsWith('.json') && !usedNames.includes(name)) {
      await store.deleteEntry(`${SNAPSHOT_DIRECTORY}/${name}`);
    }
  }
}
