import { getBaseName, getParentPath, getPlaceholderName } from '../core/paths';
import { hasErrorCode, VaultError } from './VaultError';
import type { DirectoryEntry, VaultFs } from './VaultFs';

/** UTF-16 without a byte order mark is valid UTF-8 in which every other byte is 0. */
const UTF16_PATTERN = /\0[^\0]\0[^\0]\0/;

export async function readText(fs: VaultFs, path: string): Promise<string> {
  const content = await fs.readFile(path);
  if (content.includes('\0') && UTF16_PATTERN.test(content)) {
    throw new VaultError('invalid_encoding', path);
  }
  return content;
}

export async function listDirectoryIfExists(
  fs: VaultFs,
  path: string,
): Promise<DirectoryEntry[]> {
  try {
    return await fs.listDirectory(path);
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return [];
    throw error;
  }
}

/** Rejects with `not_downloaded` if only an iCloud placeholder exists. */
export async function readTextIfExists(
  fs: VaultFs,
  path: string,
): Promise<string | null> {
  try {
    return await readText(fs, path);
  } catch (error) {
    if (!hasErrorCode(error, 'not_found')) throw error;
  }
  const placeholderName = getPlaceholderName(getBaseName(path));
  const siblings = await listDirectoryIfExists(fs, getParentPath(path));
  if (siblings.some(entry => entry.name === placeholderName)) {
    throw new VaultError('not_downloaded', path);
  }
  return null;
}

/**
 * Rejects with `vault_unreachable` if the root is missing or empty. An
 * unmounted volume or a signed-out file provider makes every file seem deleted,
 * whereas a vault that is set up has at least its settings directory.
 */
export async function assertVaultReachable(fs: VaultFs): Promise<void> {
  const entries = await listDirectoryIfExists(fs, '');
  if (entries.length === 0) throw new VaultError('vault_unreachable', '');
}
