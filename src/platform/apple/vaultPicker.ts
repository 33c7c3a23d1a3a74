import type { VaultPicker } from '../../services/AppServices';
import { toVaultError, VaultError } from '../../vault/VaultError';
import type { Vault, VaultAccess } from '../../vault/VaultFs';
import NativeSystem from '../specs/NativeSystemIOS';
import { callJsonHost } from './callHost';
import { createVaultFs } from './createVaultFs';

type NativeVaultAccess =
  | { status: 'ready'; id: string; name: string; path: string }
  | { status: 'none' | 'unreachable' };

async function restoreVault(): Promise<VaultAccess> {
  const access = await callJsonHost<NativeVaultAccess>({
    method: 'getVaultAccess',
    arguments: [],
  });
  if (access.status !== 'ready') return { status: access.status };
  const { id, name, path } = access;
  return { status: 'ready', vault: { id, name, fs: createVaultFs(id, path) } };
}

async function pickVault(): Promise<Vault | null> {
  const isPicked = await NativeSystem.pickVault().catch((error: unknown) => {
    throw toVaultError(error, '');
  });
  if (!isPicked) return null;
  // Resolving the new bookmark proves that later launches can use it.
  const access = await restoreVault();
  if (access.status !== 'ready') throw new VaultError('permission_denied', '');
  return access.vault;
}

export const vaultPicker: VaultPicker = { pickVault, restoreVault };
