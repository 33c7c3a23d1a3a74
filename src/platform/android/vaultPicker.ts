import type { VaultPicker } from '../../services/AppServices';
import type { Vault, VaultAccess, VaultFs } from '../../vault/VaultFs';
import NativeVault, { type VaultRecord } from '../specs/NativeVaultAndroid';
import { withVaultError } from './withVaultError';

function createVaultFs(treeUri: string): VaultFs {
  return {
    async listDirectory(path) {
      const entries = await withVaultError(
        path,
        NativeVault.listDirectory(treeUri, path),
      );
      return entries.map(({ isDirectory, ...entry }) => ({
        ...entry,
        kind: isDirectory ? 'directory' : 'file',
      }));
    },
    readFile: path => withVaultError(path, NativeVault.readFile(treeUri, path)),
    replaceFile: (path, expectedContent, newContent) =>
      withVaultError(
        path,
        NativeVault.replaceFile(treeUri, path, expectedContent, newContent),
      ),
    createFile: (path, content) =>
      withVaultError(path, NativeVault.createFile(treeUri, path, content)),
    createDirectory: path =>
      withVaultError(path, NativeVault.createDirectory(treeUri, path)),
  };
}

function createVault({ id, name, treeUri }: VaultRecord): Vault {
  return { id, name, fs: createVaultFs(treeUri) };
}

async function pickVault(): Promise<Vault | null> {
  const record = await withVaultError('', NativeVault.pickVault());
  return record ? createVault(record) : null;
}

async function restoreVault(): Promise<VaultAccess> {
  try {
    const record = await NativeVault.restoreVault();
    return record
      ? { status: 'ready', vault: createVault(record) }
      : { status: 'none' };
  } catch {
    return { status: 'unreachable' };
  }
}

export const vaultPicker: VaultPicker = { pickVault, restoreVault };
