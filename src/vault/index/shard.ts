import { hashText } from '../../core/hash';
import type { Task } from '../../core/tasks/types';
import type { AppGroupStore } from '../AppGroupStore';
import { parseJson } from '../json';
import { readCacheEntry } from '../updateEntry';
import type { VaultErrorCode, VaultProblem } from '../VaultError';
import { parseBatch } from './taskRecord';

export const SHARD_COUNT = 64;

interface NoteStamp {
  path: string;
  /** Size and modification time; `null` makes the next scan read the note. */
  stamp: string | null;
  errorCode?: VaultErrorCode;
  /** The entries that hold the batches of a large note. */
  batchKeys?: string[];
}

export interface IndexedNote extends NoteStamp {
  /** The note's tasks, still serialized: an update copies other notes unparsed. */
  batches: string[];
}

/** The first line of a shard. The batches of each note follow, one per line. */
export interface ShardHeader {
  signature: string;
  /** Increases with each write. */
  version: number;
  /** The length of the text after this line, which reveals a truncated shard. */
  bodyLength: number;
  notes: (NoteStamp & { batchCount: number })[];
}

export interface Shard {
  version: number;
  tasks: Task[];
  problems: VaultProblem[];
}

export function getShardIndex(path: string): number {
  return Number(hashText(path)) % SHARD_COUNT;
}

export function getShardKey(shardIndex: number): string {
  return `index/shard-${shardIndex}.jsonl`;
}

export function serializeShard(
  { signature, version }: Pick<ShardHeader, 'signature' | 'version'>,
  notes: IndexedNote[],
): string {
  const lines = notes.flatMap(note => note.batches);
  const header: ShardHeader = {
    signature,
    version,
    bodyLength: lines.reduce((length, line) => length + line.length + 1, 0),
    notes: notes.map(({ path, stamp, errorCode, batchKeys, batches }) => ({
      path,
      stamp,
      errorCode,
      batchKeys,
      batchCount: batches.length,
    })),
  };
  return [JSON.stringify(header), ...lines, ''].join('\n');
}

/** `null` if the shard is missing, truncated or from other parse settings. */
export function parseShardHeader(
  content: string | null,
  signature: string,
): ShardHeader | null {
  if (content === null) return null;
  const bodyIndex = content.indexOf('\n') + 1;
  const header = parseJson(content.slice(0, bodyIndex)) as
    ShardHeader | undefined;
  const isUsable =
    header?.signature === signature &&
    header.bodyLength === content.length - bodyIndex &&
    Array.isArray(header.notes);
  return isUsable ? header : null;
}

export function splitShardNotes(
  content: string,
  header: ShardHeader,
): IndexedNote[] {
  const lines = content.split('\n');
  let lineIndex = 1;
  return header.notes.map(
    ({ path, stamp, errorCode, batchKeys, batchCount }) => {
      const batches = lines.slice(lineIndex, lineIndex + batchCount);
      lineIndex += batchCount;
      return { path, stamp, errorCode, batchKeys, batches };
    },
  );
}

interface ShardVisitor {
  /** Receives the tasks of one batch at a time. */
  addTasks(tasks: Task[]): void;
  /** Skips, unparsed, each batch that has no task with this `lineHash`. */
  lineHash?: string;
}

/** Returns `false` if `batch` is missing or corrupt. */
function visitBatch(
  path: string,
  batch: string | null,
  visitor: ShardVisitor,
): boolean {
  if (batch === null) return false;
  if (visitor.lineHash && !batch.includes(visitor.lineHash)) return true;
  const tasks = parseBatch(path, batch);
  if (tasks !== null) visitor.addTasks(tasks);
  return tasks !== null;
}

/** `null` if the shard is unusable; a full `refreshIndex` then rebuilds it. */
export async function visitShard(
  store: AppGroupStore,
  { signature }: { signature: string },
  shardIndex: number,
  visitor: ShardVisitor,
): Promise<Omit<Shard, 'tasks'> | null> {
  const key = getShardKey(shardIndex);
  const content = await readCacheEntry(store, key);
  const header = parseShardHeader(content, signature);
  if (content === null || header === null) return null;
  const problems: VaultProblem[] = [];
  for (const note of splitShardNotes(content, header)) {
    const { path, errorCode, batches, batchKeys } = note;
    if (errorCode) problems.push({ code: errorCode, path });
    let isIntact = batches.every(batch => visitBatch(path, batch, visitor));
    for (const batchKey of batchKeys ?? []) {
      isIntact &&= visitBatch(
        path,
        await readCacheEntry(store, batchKey),
        visitor,
      );
    }
    if (isIntact) continue;
    // A scan checks only the header, so it would not notice this corruption.
    // A shard that was replaced meanwhile is not corrupt.
    if ((await readCacheEntry(store, key)) === content)
      await store.deleteEntry(key);
    return null;
  }
  return { version: header.version, problems };
}

export async function readShard(
  store: AppGroupStore,
  manifest: { signature: string },
  shardIndex: number,
): Promise<Shard | null> {
  const tasks: Task[] = [];
  const shard = await visitShard(store, manifest, shardIndex, {
    addTasks: batchTasks => tasks.push(...batchTasks),
  });
  return shard && { ...shard, tasks };
}
