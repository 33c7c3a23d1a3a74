import type { NoteFile } from '../scan/listNotes';
import { listScope, type ScopeListing } from '../scan/listScope';
import type { VaultConfig } from '../settings/vaultConfig';
import type { VaultEnvironment } from '../VaultEnvironment';
import { VaultError } from '../VaultError';
import {
  getIndexSignature,
  getScopeHash,
  readIndexManifest,
  updateManifest,
} from './manifest';
import { getStamp } from './readIndexedNote';
import { getShardIndex, SHARD_COUNT, type ShardHeader } from './shard';
import { updateShard, type IndexTarget, type ShardPlan } from './updateShard';

export interface ScanProgress {
  scannedCount: number;
  totalCount: number;
}

export interface RefreshOptions {
  /** Changed files or directories, deleted ones too. `null` scans the vault. */
  paths?: string[] | null;
  /** Ends the scan early, such as at a deadline. Finished shards are kept. */
  shouldStop?: () => boolean;
  /** Runs after each shard that needed reading; the app yields to the UI here. */
  onProgress?: (progress: ScanProgress) => void | Promise<void>;
}

interface RefreshResult {
  /** `false` if `shouldStop` ended the scan. */
  isComplete: boolean;
  hasChanged: boolean;
}

interface Scan extends IndexTarget {
  listing: ScopeListing;
  listingTime: number;
}

/**
 * Brings the index up to date with the notes, one shard at a time, reading only
 * notes whose stamp changed. Rejects with `vault_unreachable`, and leaves the
 * index as it is, if the vault's root cannot be listed.
 */
export async function refreshIndex(
  environment: VaultEnvironment,
  config: VaultConfig,
  options: RefreshOptions = {},
): Promise<RefreshResult> {
  const { vault, appGroupStore, clock } = environment;
  // A stop is final, because the listing may be incomplete after it.
  let isStopped = false;
  const shouldStop = () => (isStopped ||= options.shouldStop?.() ?? false);
  const manifest = await readIndexManifest(appGroupStore, config);
  const scopeHash = getScopeHash(config);
  const paths =
    manifest?.scopeHash === scopeHash ? (options.paths ?? null) : null;
  const listingTime = clock.getTime();
  const listing = await listScope(vault.fs, config.settings, paths, shouldStop);
  // An unmounted volume or a signed-out file provider lists as an empty root.
  if (listing.isRootEmpty && manifest !== null) {
    throw new VaultError('vault_unreachable', '');
  }
  const scan: Scan = { environment, config, manifest, listing, listingTime };

  const filesByShard = Array.from(
    { length: SHARD_COUNT },
    (): NoteFile[] => [],
  );
  for (const file of listing.notes) {
    filesByShard[getShardIndex(file.path)]?.push(file);
  }

  const shardIndexes = selectShardIndexes(listing, paths);
  const versionsByShard = new Map<number, number>();
  let scannedCount = 0;
  for (const shardIndex of shardIndexes) {
    const files = filesByShard[shardIndex] ?? [];
    if (shouldStop()) break;
    const version = await updateShard(scan, shardIndex, async header =>
      header || paths === null
        ? planShard(scan, shardIndex, header, files)
        : null,
    );
    if (version === null) {
      return refreshIndex(environment, config, { ...options, paths: null });
    }
    versionsByShard.set(shardIndex, version);
    scannedCount += files.length;
    if (files.length > 0 && version !== manifest?.shardVersions[shardIndex]) {
      await options.onProgress?.({
        scannedCount,
        totalCount: listing.notes.length,
      });
    }
  }

  const isComplete = versionsByShard.size === shardIndexes.size;
  const hasChanged = await updateManifest(environment, {
    signature: getIndexSignature(config),
    versionsByShard,
    fullScan:
      isComplete && paths === null
        ? {
            scopeHash,
            noteCount: listing.notes.length,
            directoryProblems: listing.problems,
          }
        : undefined,
  });
  return { isComplete, hasChanged };
}

/** A directory or a deleted note, whose stored spelling is unknown, needs every shard. */
function selectShardIndexes(
  listing: ScopeListing,
  paths: string[] | null,
): Set<number> {
  const listedPaths = new Set(paths && listing.notes.map(note => note.path));
  return paths?.length && paths.every(path => listedPaths.has(path))
    ? new Set(paths.map(getShardIndex))
    : new Set(Array(SHARD_COUNT).keys());
}

async function planShard(
  scan: Scan,
  shardIndex: number,
  header: ShardHeader | null,
  files: NoteFile[],
): Promise<ShardPlan> {
  const unlistedNotes = new Map(header?.notes.map(note => [note.path, note]));
  const plan: ShardPlan = { reads: [], removedPaths: [], placeholderPaths: [] };
  for (const file of files) {
    const { path, size } = file;
    const note = unlistedNotes.get(path);
    unlistedNotes.delete(path);
    if (file.isPlaceholder) {
      if (!note) plan.placeholderPaths.push(path);
      continue;
    }
    const stamp = getStamp(file, scan.listingTime);
    if (stamp === null || stamp !== note?.stamp) {
      plan.reads.push({ path, stamp, size });
    }
  }

  plan.removedPaths = [...unlistedNotes.keys()].filter(path =>
    scan.listing.isCovered(path),
  );
  const isNewerThanListing =
    header?.version !== scan.manifest?.shardVersions[shardIndex];
  if (isNewerThanListing && plan.removedPaths.length > 0) {
    plan.removedPaths = await confirmRemovals(scan, plan.removedPaths);
  }
  return plan;
}

/** A note that was created and indexed during the scan is not in its listing. */
async function confirmRemovals(
  { environment, config }: Scan,
  paths: string[],
): Promise<string[]> {
  const listing = await listScope(environment.vault.fs, config.settings, paths);
  const listedPaths = new Set(listing.notes.map(note => note.path));
  return paths.filter(
    path => !listedPaths.has(path) && listing.isCovered(path),
  );
}
