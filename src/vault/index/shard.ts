import { hashText } from '../../core/hash';
import type { Task } from '../../core/tasks/types';
import type { AppGroupStore } from '../AppGroupStore';
import { parseJson } from '../json';
import { readCacheEntry } from '../updateEntry';
import type { VaultErrorCode, VaultProblem } from '../VaultError';
import { decodeTask, type TaskRecord } from './taskRecord';

export const SHARD_COUNT = 64;

interface NoteStamp {
  path: string;
  /** Size and modification time; `null` makes the next scan read the note. */
  stamp: string | null;
  errorCode?: VaultErrorCode;
}

export interface IndexedNote extends NoteStamp {
  records: TaskRecord[];
}

/** The first line of a shard. The second has the task records of each note. */
export interface ShardHeader {
  signature: string;
  /** Increases with each write. */
  version: number;
  notes: NoteStamp[];
}

export interface Shard {
  version: number;
  tasks: Task[];
  problems: VaultProblem[];
}

export function getShardIndex(path: string): number {
  return parseInt(hashText(path), 36) % SHARD_COUNT;
}

export function getShardKey(shardIndex: number): string {
  return `index/shard-${shardIndex}.jsonl`;
}

export function serializeShard(
  { signature, version }: Omit<ShardHeader, 'notes'>,
  notes: IndexedNote[],
): string {
  const header: ShardHeader = {
    signature,
    version,
    notes: notes.map(({ path, stamp, errorCode }) => ({
      path,
      stamp,
      errorCode,
    })),
  };
  const body = notes.map(note => note.records);
  return `${JSON.stringify(header)}\n${JSON.stringify(body)}`;
}

/** `null` if the shard is missing, corrupt or from other parse settings. */
export function parseShardHeader(
  content: string | null,
  signature: string,
): ShardHeader | null {
  if (content === null) return null;
  const header = parseJson(content.slice(0, content.indexOf('\n'))) as
    ShardHeader | undefined;
  return header?.signature === signature && Array.isArray(header.notes)
    ? header
    : null;
}

/** `null` if the task records are corrupt. */
export function parseShardNotes(
  content: string,
  header: ShardHeader,
): IndexedNote[] | null {
  const body = parseJson(content.slice(content.indexOf('\n') + 1));
  if (!Array.isArray(body) || body.length !== header.notes.length) return null;
  return header.notes.map(({ path, stamp, errorCode }, index) => ({
    path,
    stamp,
    errorCode,
    records: body[index] as TaskRecord[],
  }));
}

/** `null` if the shard is unusable; a full `refreshIndex` then rebuilds it. */
export async function readShard(
  store: AppGroupStore,
  { signature }: { signature: string },
  shardIndex: number,
): Promise<Shard | null> {
  const key = getShardKey(shardIndex);
  const content = await readCacheEntry(store, key);
  const header = parseShardHeader(content, signature);
  if (content === null || header === null) return null;
  const notes = parseShardNotes(content, header);
  if (notes === null) {
    // A scan checks only the header, so it would not notice this corruption.
    await store.deleteEntry(key);
    return null;
  }
  const tasks: Task[] = [];
  const problems: VaultProblem[] = [];
  for (const { path, errorCode, records } of notes) {
    if (errorCode) problems.push({ code: errorCode, path });
    for (const record of records) tasks.push(decodeTask(path, record));
  }
  return { version: header.version, tasks, problems };
}
