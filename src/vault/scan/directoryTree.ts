import { getBaseName } from '../../core/paths';
import { sortTexts } from '../../core/views/collation';
import type { VaultFs } from '../VaultFs';
import { walkDirectories } from './listNotes';

export interface DirectoryNode {
  /** `''` for the root. */
  path: string;
  name: string;
  /** Includes the notes of descendants. */
  noteCount: number;
  children: DirectoryNode[];
}

/** Lists every visible directory, in name order. Reads no note. */
export async function readDirectoryTree(fs: VaultFs): Promise<DirectoryNode> {
  const { listings } = await walkDirectories(fs, () => true);
  const listingsByPath = new Map(
    listings.map(listing => [listing.path, listing]),
  );

  function createNode(path: string): DirectoryNode {
    const { notes = [], subdirectories = [] } = listingsByPath.get(path) ?? {};
    const children = sortTexts(subdirectories).map(createNode);
    const noteCount = children.reduce(
      (sum, child) => sum + child.noteCount,
      notes.length,
    );
    return { path, name: getBaseName(path), noteCount, children };
  }
  return createNode('');
}
