import * as z from 'zod/mini';
import { hashText } from '../../core/hash';
import type { AppGroupStore } from '../AppGroupStore';
import { parseJsonAs } from '../json';
import type { VaultConfig } from '../settings/vaultConfig';
import { readCacheEntry, updateEntry } from '../updateEntry';
import type { VaultEnvironment } from '../VaultEnvironment';
import type { VaultProblem } from '../VaultError';
import { SHARD_COUNT } from './shard';

const MANIFEST_KEY = 'index/manifest.json';

/** Increase it when `TaskRecord` or the result of `parseNote` changes. */
const INDEX_FORMAT_VERSION = 4;

/** One number for each shard. Checking each one is slow without a JIT. */
export const shardNumbersSchema = z.custom<number[]>(
  value => Array.isArray(value) && value.length === SHARD_COUNT,
);

const manifestSchema = z.object({
  signature: z.string(),
  /** Increases whenever a shard changes, also across vaults and rebuilds. */
  revision: z.number(),
  shardVersions: shardNumbersSchema,
  /** Identifies the scope of the last full scan. */
  scopeHash: z.string(),
  noteCount: z.number(),
  directoryProblems: z.array(z.custom<VaultProblem>()),
});

export type IndexManifest = z.infer<typeof manifestSchema>;

/** Identifies everything besides a note's content that its tasks depend on. */
export function getIndexSignature(config: VaultConfig): string {
  return hashText(
    JSON.stringify([
      INDEX_FORMAT_VERSION,
      config.vaultId,
      config.settings.globalFilter,
      config.settings.defaultFormat,
      config.pluginOptions.customStatuses,
      config.pluginOptions.filenameDate,
    ]),
  );
}

export function getScopeHash({ settings }: VaultConfig): string {
  return hashText(
    JSON.stringify([settings.includeFolders, settings.excludeDirectories]),
  );
}

function parseManifest(content: string | null): IndexManifest | null {
  return parseJsonAs(manifestSchema, content);
}

/** `null` until a full scan with this vault and these settings has finished. */
export async function readIndexManifest(
  store: AppGroupStore,
  config: VaultConfig,
): Promise<IndexManifest | null> {
  const manifest = parseManifest(await readCacheEntry(store, MANIFEST_KEY));
  return manifest?.signature === getIndexSignature(config) ? manifest : null;
}

interface ManifestUpdate {
  signature: string;
  versionsByShard: Map<number, number>;
  /** Present after a full scan, which alone can create the manifest. */
  fullScan?: Pick<
    IndexManifest,
    'scopeHash' | 'noteCount' | 'directoryProblems'
  >;
}

/** Records shard versions. Resolves to whether the manifest changed. */
export async function updateManifest(
  { appGroupStore, clock }: VaultEnvironment,
  { signature, versionsByShard, fullScan }: ManifestUpdate,
): Promise<boolean> {
  const update = await updateEntry(appGroupStore, MANIFEST_KEY, content => {
    const stored = parseManifest(content);
    const current = stored?.signature === signature ? stored : null;
    const scan = fullScan ?? current;
    if (scan === null) return { content: null };

    const shardVersions = Array.from({ length: SHARD_COUNT }, (_, index) =>
      Math.max(
        current?.shardVersions[index] ?? 0,
        versionsByShard.get(index) ?? 0,
      ),
    );
    const manifest: IndexManifest = {
      signature,
      revision: stored?.revision ?? clock.getTime(),
      shardVersions,
      scopeHash: scan.scopeHash,
      noteCount: scan.noteCount,
      directoryProblems: scan.directoryProblems,
    };
    if (JSON.stringify(manifest) === content) return { content: null };
    manifest.revision = Math.max(manifest.revision, ...shardVersions) + 1;
    return { content: JSON.stringify(manifest) };
  });
  return update.content !== null;
}
