import {
  getBaseName,
  getParentPath,
  getPlaceholderName,
  joinPath,
} from '../src/core/paths';
import { VaultError } from '../src/vault/VaultError';
import type { DirectoryEntry, VaultFs } from '../src/vault/VaultFs';

/** An in-memory vault. The synchronous methods act as an outside editor. */
export class MemoryVaultFs implements VaultFs {
  private readonly files = new Map<
    string,
    { content: string; modifiedAt: number }
  >();
  private readonly directories = new Set(['']);
  private writeCount = 0;

  constructor(contentsByPath: Record<string, string> = {}) {
    for (const [path, content] of Object.entries(contentsByPath)) {
      this.setContent(path, content);
    }
  }

  getContent(path: string): string | undefined {
    return this.files.get(path)?.content;
  }

  getPaths(): string[] {
    return [...this.files.keys()].sort();
  }

  setContent(path: string, content: string): void {
    this.addDirectory(getParentPath(path));
    this.files.set(path, { content, modifiedAt: ++this.writeCount });
  }

  removeFile(path: string): void {
    this.files.delete(path);
  }

  /** Leaves the empty root that an unmounted volume has. */
  removeAllEntries(): void {
    this.files.clear();
    this.directories.clear();
    this.directories.add('');
  }

  async listDirectory(path: string): Promise<DirectoryEntry[]> {
    if (!this.directories.has(path)) throw new VaultError('not_found', path);
    const entries: DirectoryEntry[] = [];
    for (const directory of this.directories) {
      const name = getBaseName(directory);
      if (getParentPath(directory) === path && name !== '') {
        entries.push({ name, kind: 'directory', size: 0, modifiedAt: 0 });
      }
    }
    for (const [filePath, { content, modifiedAt }] of this.files) {
      const name = getBaseName(filePath);
      if (getParentPath(filePath) === path) {
        entries.push({ name, kind: 'file', size: content.length, modifiedAt });
      }
    }
    return entries;
  }

  async readFile(path: string): Promise<string> {
    return this.requireContent(path);
  }

  async replaceFile(
    path: string,
    expectedContent: string,
    newContent: string,
  ): Promise<void> {
    if (this.requireContent(path) !== expectedContent)
      throw new VaultError('conflict', path);
    this.setContent(path, newContent);
  }

  async createFile(path: string, content: string): Promise<void> {
    const parent = getParentPath(path);
    const placeholderPath = joinPath(
      parent,
      getPlaceholderName(getBaseName(path)),
    );
    if (!this.directories.has(parent)) throw new VaultError('not_found', path);
    if (this.files.has(path)) throw new VaultError('already_exists', path);
    if (this.files.has(placeholderPath))
      throw new VaultError('not_downloaded', path);
    this.setContent(path, content);
  }

  async createDirectory(path: string): Promise<void> {
    this.addDirectory(path);
  }

  private requireContent(path: string): string {
    const content = this.getContent(path);
    if (content === undefined) throw new VaultError('not_found', path);
    return content;
  }

  private addDirectory(path: string): void {
    if (this.directories.has(path)) return;
    this.directories.add(path);
    this.addDirectory(getParentPath(path));
  }
}
