import { del, get, keys, set, update } from 'idb-keyval';
import type { AppGroupStore } from '../../src/vault/AppGroupStore';

/** IndexedDB is shared by the preview's pages and has the transactions that `replaceEntry` needs. */
export const browserAppGroupStore: AppGroupStore = {
  async readEntry(key) {
    return (await get<string>(key)) ?? null;
  },
  writeEntry: set,
  async replaceEntry(key, expectedContent, newContent) {
    const mismatch = new Error(`Entry "${key}" differs from expectedContent`);
    try {
      await update<string>(key, content => {
        if ((content ?? null) !== expectedContent) throw mismatch;
        return newContent;
      });
      return true;
    } catch (error) {
      if (error === mismatch) return false;
      throw error;
    }
  },
  deleteEntry: del,
  async listEntries(directory) {
    const prefix = `${directory}/`;
    return (await keys<string>())
      .filter(key => key.startsWith(prefix))
      .map(key => key.slice(prefix.length))
      .filter(name => !name.includes('/'));
  },
};
