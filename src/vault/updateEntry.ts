import type { AppGroupStore } from './AppGroupStore';
import { hasErrorCode, VaultError } from './VaultError';

const MAX_ATTEMPT_COUNT = 50;

/** Reads a rebuildable entry. One that is not UTF-8 is deleted. */
export async function readCacheEntry(
  store: AppGroupStore,
  key: string,
): Promise<string | null> {
  try {
    return await store.readEntry(key);
  } catch (error) {
    if (!hasErrorCode(error, 'invalid_encoding')) throw error;
    await store.deleteEntry(key);
    return null;
  }
}

/**
 * Compare-and-replace with retries. `computeUpdate` runs after the entry is
 * read, so what it reads from the vault is never older than what it replaces.
 */
export async function updateEntry<Update extends { content: string | null }>(
  store: AppGroupStore,
  key: string,
  computeUpdate: (content: string | null) => Update | Promise<Update>,
): Promise<Update> {
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt++) {
    const content = await readCacheEntry(store, key);
    const update = await computeUpdate(content);
    if (update.content === null || update.content === content) return update;
    if (await store.replaceEntry(key, content, update.content)) return update;
  }
  throw new VaultError('conflict', key);
}
