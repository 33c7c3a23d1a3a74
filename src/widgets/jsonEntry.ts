import type * as z from 'zod/mini';
import type { AppGroupStore } from '../vault/AppGroupStore';
import { parseJsonAs } from '../vault/json';
import { readCacheEntry } from '../vault/updateEntry';

/** `null` if the entry is missing or does not match `schema`. */
export async function readJsonEntry<T>(
  store: AppGroupStore,
  key: string,
  schema: z.ZodMiniType<T>,
): Promise<T | null> {
  const content = await readCacheEntry(store, key);
  return parseJsonAs(schema, content);
}

/** For a rebuildable entry: a widget still draws when the device is out of storage. */
export async function writeCacheEntry(
  store: AppGroupStore,
  key: string,
  value: unknown,
): Promise<void> {
  await store.writeEntry(key, JSON.stringify(value)).catch(() => undefined);
}
