import { getPlaceholderName, joinPath } from '../../core/paths';
import { VaultError } from '../VaultError';
import type { VaultFs } from '../VaultFs';

export interface StoredPath {
  /** The requested path, with each existing name as the file system spells it. */
  path: string;
  /** How many of the leading names exist. */
  existingNameCount: number;
}

function findName(names: string[], name: string): string | undefined {
  const composedName = name.normalize('NFC');
  const foldedName = composedName.toLowerCase();
  return (
    names.find(other => other === name) ??
    names.find(other => other.normalize('NFC') === composedName) ??
    names.find(other => other.normalize('NFC').toLowerCase() === foldedName)
  );
}

/**
 * Matches `path` across Unicode normalization forms and letter case, since a
 * second spelling of a name would collide when the vault syncs. Rejects with
 * `not_downloaded` if a name exists only as an iCloud placeholder.
 */
export async function findStoredPath(
  fs: VaultFs,
  path: string,
): Promise<StoredPath> {
  const names = path.split('/');
  let storedPath = '';
  for (const [index, name] of names.entries()) {
    const entries = await fs.listDirectory(storedPath);
    const entryNames = entries.map(entry => entry.name);
    const storedName = findName(entryNames, name);
    if (storedName === undefined) {
      if (findName(entryNames, getPlaceholderName(name))) {
        throw new VaultError('not_downloaded', joinPath(storedPath, name));
      }
      return {
        path: joinPath(storedPath, names.slice(index).join('/')),
        existingNameCount: index,
      };
    }
    storedPath = joinPath(storedPath, storedName);
  }
  return { path: storedPath, existingNameCount: names.length };
}
