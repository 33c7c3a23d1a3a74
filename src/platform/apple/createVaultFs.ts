import { readDir, readFile } from '@dr.pogodin/react-native-fs';
import { VaultError } from '../../vault/VaultError';
import type { DirectoryEntry, VaultFs } from '../../vault/VaultFs';
import { callHost, callJsonHost } from './callHost';

const REPLACEMENT_CHARACTER = '\uFFFD';

function getAbsolutePath(rootPath: string, path: string): string {
  if (path.split('/').includes('..')) {
    throw new VaultError('invalid_path', path);
  }
  return `${rootPath}/${path}`;
}

async function readEntries(absolutePath: string): Promise<DirectoryEntry[]> {
  const items = await readDir(absolutePath);
  // A symbolic link is neither a file nor a directory.
  return items
    .filter(item => item.isFile() || item.isDirectory())
    .map(item => ({
      name: item.name,
      kind: item.isFile() ? 'file' : 'directory',
      size: item.isFile() ? item.size : 0,
      modifiedAt: item.mtime?.getTime() ?? 0,
    }));
}

/**
 * Reads with react-native-fs and writes through the host. react-native-fs
 * reports lost access and an iCloud placeholder as a missing file, and decodes
 * invalid UTF-8 as U+FFFD, so the host repeats such a read to name its error.
 */
export function createVaultFs(vaultId: string, rootPath: string): VaultFs {
  return {
    async listDirectory(path) {
      return await readEntries(getAbsolutePath(rootPath, path)).catch(() =>
        callJsonHost<DirectoryEntry[]>({
          method: 'listDirectory',
          arguments: [path],
          vaultId,
        }),
      );
    },
    async readFile(path) {
      const content = await readFile(getAbsolutePath(rootPath, path)).catch(
        () => null,
      );
      return content === null || content.includes(REPLACEMENT_CHARACTER)
        ? callHost({ method: 'readFile', arguments: [path], vaultId })
        : content;
    },
    replaceFile: (...args) =>
      callHost({ method: 'replaceFile', arguments: args, vaultId }),
    createFile: (...args) =>
      callHost({ method: 'createFile', arguments: args, vaultId }),
    createDirectory: (...args) =>
      callHost({ method: 'createDirectory', arguments: args, vaultId }),
  };
}
