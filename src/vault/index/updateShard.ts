import { toIsoDate } from '../../core/dates/isoDate';
import { mapConcurrently } from '../concurrency';
import { createTaskContext, type VaultConfig } from '../settings/vaultConfig';
import { updateEntry } from '../updateEntry';
import type { VaultEnvironment } from '../VaultEnvironment';
import { deleteUnusedBatches, storeLargeNote } from './batchEntries';
import { getIndexSignature, type IndexManifest } from './manifest';
import { readIndexedNote, type NoteRead } from './readIndexedNote';
import {
  getShardKey,
  parseShardHeader,
  splitShardNotes,
  serializeShard,
  type IndexedNote,
  type ShardHeader,
} from './shard';

export interface ShardPlan {
  reads: NoteRead[];
  removedPaths: string[];
  /** Notes that are not on this device and have no cached tasks. */
  placeholderPaths: string[];
}

export interface IndexTarget {
  environment: VaultEnvironment;
  config: VaultConfig;
  /** As read before the update began. */
  manifest: IndexManifest | null;
}

interface ShardUpdate {
  content: string | null;
  version: number | null;
  /** Present with `content`. */
  notes?: IndexedNote[];
}

/**
 * Applies the plan that `createPlan` derives from the shard's header, which is
 * `null` for an unusable shard. A `null` plan leaves such a shard as it is.
 * Resolves to the shard's version, or `null` if it stays unusable.
 *
 * Notes are read after the shard and the shard is replaced only if unchanged,
 * so older tasks never replace newer ones.
 */
export async function updateShard(
  target: IndexTarget,
  shardIndex: number,
  createPlan: (header: ShardHeader | null) => Promise<ShardPlan | null>,
): Promise<number | null> {
  const { environment, config, manifest } = target;
  const store = environment.appGroupStore;
  const signature = getIndexSignature(config);

  async function computeUpdate(content: string | null): Promise<ShardUpdate> {
    const header = parseShardHeader(content, signature);
    const plan = await createPlan(header);
    if (plan === null) return { content: null, version: null };
    if (header && isEmptyPlan(plan)) {
      return { content: null, version: header.version };
    }
    const notes = header && content ? splitShardNotes(content, header) : [];

    const version =
      Math.max(
        header?.version ?? environment.clock.getTime(),
        manifest?.revision ?? 0,
      ) + 1;
    const updatedNotes = await Promise.all(
      (await applyPlan(target, notes, plan)).map(note =>
        storeLargeNote({ store, shardIndex, version }, note),
      ),
    );
    return {
      content: serializeShard({ signature, version }, updatedNotes),
      version,
      notes: updatedNotes,
    };
  }

  const key = getShardKey(shardIndex);
  const { version, notes } = await updateEntry(store, key, computeUpdate);
  if (version !== null && notes) {
    await deleteUnusedBatches({ store, shardIndex, version }, notes);
  }
  return version;
}

function isEmptyPlan({ reads, removedPaths, placeholderPaths }: ShardPlan) {
  return reads.length + removedPaths.length + placeholderPaths.length === 0;
}

async function applyPlan(
  { environment: { vault, clock }, config }: IndexTarget,
  notes: IndexedNote[],
  plan: ShardPlan,
): Promise<IndexedNote[]> {
  const context = createTaskContext(config, toIsoDate(clock.getTime()));
  const notesByPath = new Map(notes.map(note => [note.path, note]));
  for (const path of plan.removedPaths) notesByPath.delete(path);
  for (const path of plan.placeholderPaths) {
    const errorCode = 'not_downloaded';
    notesByPath.set(path, { path, stamp: null, errorCode, batches: [] });
  }
  await mapConcurrently(plan.reads, async read => {
    const previousNote = notesByPath.get(read.path);
    const note = await readIndexedNote(vault.fs, read, context, previousNote);
    if (note) notesByPath.set(read.path, note);
    else notesByPath.delete(read.path);
  });
  return [...notesByPath.values()];
}
