import { MAX_DIRECTORY_DEPTH } from '../../core/limits';
import { mapConcurrently } from '../concurrency';
import { hasNoteExtension, joinPath } from '../../core/paths';
import { listDirectoryIfExists } from '../readText';
import { toVaultProblem, VaultError, type VaultProblem } from '../VaultError';
import type { DirectoryEntry, VaultFs } from '../VaultFs';

const PLACEHOLDER_NAME = /^\.(.+)\.icloud$/;
/** Syncthing, then Dropbox, Nextcloud and Obsidian Sync. */
const CONFLICT_COPY_NAME =
  /\.sync-conflict-\d{8}-\d{6}|\([^()]*conflicted copy[^()]*(\(\d+\))?\)/i;

export interface NoteFile {
  path: string;
  size: number;
  modifiedAt: number;
  /** Only the iCloud placeholder of the note is on this device. */
  isPlaceholder: boolean;
}

interface DirectoryListing {
  path: string;
  notes: NoteFile[];
  subdirectories: string[];
  /** Hidden entries and other files count too. */
  isEmpty: boolean;
}

function isVisibleName(name: string): boolean {
  return !name.startsWith('.') && !CONFLICT_COPY_NAME.test(name);
}

function isNoteName(name: string): boolean {
  return hasNoteExtension(name) && isVisibleName(name);
}

/** The name of the file that `name` is, or is the iCloud placeholder of. */
export function resolvePlaceholderName(name: string): string {
  return name.startsWith('.')
    ? (PLACEHOLDER_NAME.exec(name)?.[1] ?? name)
    : name;
}

function toListing(path: string, entries: DirectoryEntry[]): DirectoryListing {
  const notesByName = new Map<string, NoteFile>();
  const subdirectories: string[] = [];
  for (const { name, kind, size, modifiedAt } of entries) {
    if (kind === 'directory') {
      if (isVisibleName(name)) subdirectories.push(joinPath(path, name));
      continue;
    }
    const noteName = resolvePlaceholderName(name);
    const isPlaceholder = noteName !== name;
    if (!isNoteName(noteName)) continue;
    if (isPlaceholder && notesByName.has(noteName)) continue;
    const notePath = joinPath(path, noteName);
    notesByName.set(noteName, {
      path: notePath,
      size,
      modifiedAt,
      isPlaceholder,
    });
  }
  return {
    path,
    notes: [...notesByName.values()],
    subdirectories,
    isEmpty: entries.length === 0,
  };
}

/** A missing directory is empty. An unlistable root is `vault_unreachable`. */
export async function listNotes(
  fs: VaultFs,
  directory: string,
): Promise<DirectoryListing> {
  if (directory.split('/').length > MAX_DIRECTORY_DEPTH) {
    throw new VaultError('directory_too_deep', directory);
  }
  if (directory !== '') {
    return toListing(directory, await listDirectoryIfExists(fs, directory));
  }
  try {
    return toListing('', await fs.listDirectory(''));
  } catch (cause) {
    throw new VaultError('vault_unreachable', '', { cause });
  }
}

/**
 * Lists the vault's directories breadth first, except those that `shouldList`
 * rejects and their descendants. Reads no note.
 */
export async function walkDirectories(
  fs: VaultFs,
  shouldList: (directory: string) => boolean,
): Promise<{ listings: DirectoryListing[]; problems: VaultProblem[] }> {
  const listings: DirectoryListing[] = [];
  const problems: VaultProblem[] = [];
  let directories = [''];
  while (directories.length > 0) {
    const subdirectoryLists = await mapConcurrently(directories, async path => {
      if (!shouldList(path)) return [];
      try {
        const listing = await listNotes(fs, path);
        listings.push(listing);
        return listing.subdirectories;
      } catch (error) {
        if (path === '') throw error;
        problems.push(toVaultProblem(error, path));
        return [];
      }
    });
    directories = subdirectoryLists.flat();
  }
  return { listings, problems };
}
