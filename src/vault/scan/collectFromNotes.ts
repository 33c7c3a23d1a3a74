import { MAX_NOTE_SIZE } from '../../core/limits';
import { mapConcurrently } from '../concurrency';
import { readText } from '../readText';
import type { Scope } from '../scope';
import type { VaultFs } from '../VaultFs';
import { listScope } from './listScope';

/**
 * Reads each note in scope and returns the extracted items in path order. It
 * skips unreadable notes, which the index reports.
 */
export async function collectFromNotes<Item>(
  fs: VaultFs,
  scope: Scope,
  extractItems: (path: string, content: string) => Item[],
): Promise<Item[]> {
  const { notes } = await listScope(fs, scope, null);
  const paths = notes
    .filter(note => !note.isPlaceholder && note.size <= MAX_NOTE_SIZE)
    .map(note => note.path)
    .sort();
  const itemLists = await mapConcurrently(paths, path =>
    readText(fs, path).then(
      content => extractItems(path, content),
      () => [],
    ),
  );
  return itemLists.flat();
}
