export interface DirectoryEntry {
  name: string;
  kind: 'file' | 'directory';
  /** Bytes; 0 for a directory. */
  size: number;
  /** Milliseconds since the Unix epoch. */
  modifiedAt: number;
}

/**
 * File access to one vault. Paths are vault-relative with `/` separators, and
 * `''` is the root. Every method rejects with a `VaultError`.
 */
export interface VaultFs {
  /**
   * Includes hidden entries, so an iCloud placeholder appears as
   * `.Name.md.icloud`. Omits symbolic links: a target inside the vault is
   * listed at its own path, and a target outside is never read.
   */
  listDirectory(path: string): Promise<DirectoryEntry[]>;
  /** Decodes UTF-8 and keeps a byte order mark. */
  readFile(path: string): Promise<string>;
  /**
   * Atomically replaces the file if its bytes equal `expectedContent`. Rejects
   * with `conflict` if they differ, or `invalid_encoding` if they are not UTF-8.
   */
  replaceFile(
    path: string,
    expectedContent: string,
    newContent: string,
  ): Promise<void>;
  /**
   * Rejects with `already_exists` if the file exists, `not_downloaded` if its
   * iCloud placeholder does, and `not_found` if the parent directory is missing.
   */
  createFile(path: string, content: string): Promise<void>;
  /** Creates missing parents too. An existing directory is not an error. */
  createDirectory(path: string): Promise<void>;
}

export interface Vault {
  /** Stable for one directory on one device; safe as a file name. */
  id: string;
  /** The directory's name, which is also the vault's name in Obsidian. */
  name: string;
  fs: VaultFs;
}

export type VaultAccess =
  | { status: 'ready'; vault: Vault }
  /** No directory has been chosen. */
  | { status: 'none' }
  /** The bookmark or permission of the chosen directory does not resolve. */
  | { status: 'unreachable' };
