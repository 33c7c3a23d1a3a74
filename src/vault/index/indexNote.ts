import { isNoteInScope } from '../scope';
import type { VaultConfig } from '../settings/vaultConfig';
import type { VaultEnvironment } from '../VaultEnvironment';
import { readIndexManifest, updateManifest } from './manifest';
import { getShardIndex } from './shard';
import { updateShard } from './updateShard';

/**
 * Re-reads one note after a write, or after a refused one. Resolves to `false`
 * if the index is unusable and needs a full `refreshIndex`.
 */
export async function indexNote(
  environment: VaultEnvironment,
  config: VaultConfig,
  path: string,
): Promise<boolean> {
  if (!isNoteInScope(config.settings, path)) return true;
  const manifest = await readIndexManifest(environment.appGroupStore, config);
  const shardIndex = getShardIndex(path);
  const plan = {
    reads: [{ path, stamp: null }],
    removedPaths: [],
    placeholderPaths: [],
  };
  const version = await updateShard(
    { environment, config, manifest },
    shardIndex,
    header => Promise.resolve(header && plan),
  );
  if (version === null || manifest === null) return false;
  await updateManifest(environment, {
    signature: manifest.signature,
    versionsByShard: new Map([[shardIndex, version]]),
  });
  return true;
}
