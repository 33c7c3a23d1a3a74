import { MAX_NOTE_SIZE } from '../../core/limits';
import type { TaskContext } from '../../core/tasks/types';
import { assertVaultReachable, readTextIfExists } from '../readText';
import type { NoteFile } from '../scan/listNotes';
import { toVaultError, type VaultErrorCode } from '../VaultError';
import type { VaultFs } from '../VaultFs';
import type { IndexedNote } from './shard';
import { createBatches } from './taskRecord';

/** The coarsest resolution of a modification time, which is that of FAT. */
const TIMESTAMP_RESOLUTION_MS = 2000;

/** These errors last until the note changes. */
const CONTENT_ERROR_CODES: VaultErrorCode[] = [
  'invalid_encoding',
  'note_too_large',
  'line_too_long',
];

export interface NoteRead {
  path: string;
  stamp: string | null;
  size?: number;
}

/**
 * `null` if a second edit could still get the same stamp: the timestamp has
 * whole seconds only, and that second may not have ended at `listingTime`.
 */
export function getStamp(file: NoteFile, listingTime: number): string | null {
  const isAmbiguous =
    file.modifiedAt % 1000 === 0 &&
    Math.abs(listingTime - file.modifiedAt) < TIMESTAMP_RESOLUTION_MS;
  return isAmbiguous ? null : `${file.size}:${file.modifiedAt}`;
}

/**
 * Resolves to `null` if the note does not exist. A note that is unreadable for
 * now keeps the tasks of `previousNote`.
 */
export async function readIndexedNote(
  fs: VaultFs,
  { path, stamp, size = 0 }: NoteRead,
  context: TaskContext,
  previousNote: IndexedNote | undefined,
): Promise<IndexedNote | null> {
  if (size > MAX_NOTE_SIZE) {
    return { path, stamp, errorCode: 'note_too_large', batches: [] };
  }
  try {
    const content = await readTextIfExists(fs, path);
    if (content === null) {
      await assertVaultReachable(fs);
      return null;
    }
    const batches = createBatches(path, content, context);
    return { path, stamp, batches };
  } catch (error) {
    const errorCode = toVaultError(error, path).code;
    return CONTENT_ERROR_CODES.includes(errorCode)
      ? { path, stamp, errorCode, batches: [] }
      : { batches: [], ...previousNote, path, stamp: null, errorCode };
  }
}
