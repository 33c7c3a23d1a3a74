import type { VaultConfig } from '../vault/settings/vaultConfig';
import type { VaultEnvironment } from '../vault/VaultEnvironment';
import { VaultError } from '../vault/VaultError';
import type { RootState } from './createStore';
import type { ThunkExtra } from './runtime';

interface Session {
  environment: VaultEnvironment;
  config: VaultConfig;
}

export function requireEnvironment(extra: ThunkExtra): VaultEnvironment {
  const { runtime, appGroupStore, clock } = extra;
  if (runtime.vault === null) throw new VaultError('vault_unreachable', '');
  return { vault: runtime.vault, appGroupStore, clock };
}

/** `null` unless a vault is open and set up. */
export function getSession(
  state: RootState,
  extra: ThunkExtra,
): Session | null {
  const { config } = state.settings;
  return config !== null && config.vaultId === extra.runtime.vault?.id
    ? { environment: requireEnvironment(extra), config }
    : null;
}

export function requireSession(state: RootState, extra: ThunkExtra): Session {
  const session = getSession(state, extra);
  if (session === null) throw new VaultError('vault_unreachable', '');
  return session;
}

/** Whether the user has not switched vaults since `environment` was obtained. */
export function isVaultOpen(
  { vault }: VaultEnvironment,
  extra: ThunkExtra,
): boolean {
  return extra.runtime.vault?.id === vault.id;
}
