import type { AppGroupStore } from '../src/vault/AppGroupStore';

export class MemoryAppGroupStore implements AppGroupStore {
  readonly entries = new Map<string, string>();

  async readEntry(key: string): Promise<string | null> {
    return this.entries.get(key) ?? null;
  }

  async writeEntry(key: string, content: string): Promise<void> {
    this.entries.set(key, content);
  }

  async replaceEntry(
    key: string,
    expectedContent: string | null,
    newContent: string,
  ): Promise<boolean> {
    if ((this.entries.get(key) ?? null) !== expectedContent) return false;
    this.entries.set(key, newContent);
    return true;
  }

  async deleteEntry(key: string): Promise<void> {
    this.entries.delete(key);
  }

  async listEntries(directory: string): Promise<string[]> {
    const prefix = `${directory}/`;
    return [...this.entries.keys()]
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length))
      .filter(name => !name.includes('/'));
  }
}
