import type { AppGroupStore } from '../AppGroupStore';
import type { IndexedNote } from './shard';

// A note with several batches keeps each in an entry of its own. A shard that
// held them would be one string too large for a widget process to replace.

interface ShardWrite {
  store: AppGroupStore;
  shardIndex: number;
  version: number;
}

function getBatchDirectory(shardIndex: number): string {
  return `index/batches-${shardIndex}`;
}

/** Call it before writing the shard that refers to the entries. */
export async function storeLargeNote(
  { store, shardIndex, version }: ShardWrite,
  note: IndexedNote,
): Promise<IndexedNote> {
  if (note.batches.length <= 1) return note;
  // Two processes can prepare the same version, of which one is discarded.
  const writeId = Math.random().toString(36).slice(2);
  const batchKeys: string[] = [];
  for (const [index, batch] of note.batches.entries()) {
    const key = `${getBatchDirectory(shardIndex)}/${version}-${writeId}-${index}.json`;
    await store.writeEntry(key, batch);
    batchKeys.push(key);
  }
  return { ...note, batches: [], batchKeys };
}

/** Keeps the entries of a later version, which another process is preparing. */
export async function deleteUnusedBatches(
  { store, shardIndex, version }: ShardWrite,
  notes: IndexedNote[],
): Promise<void> {
  const directory = getBatchDirectory(shardIndex);
  const usedKeys = new Set(notes.flatMap(note => note.batchKeys ?? []));
  for (const name of await store.listEntries(directory)) {
    const key = `${directory}/${name}`;
    if (parseInt(name, 10) <= version && !usedKeys.has(key)) {
      await store.deleteEntry(key);
    }
  }
}
