import type { AppGroupStore } from '../vault/AppGroupStore';
import type { Clock } from '../vault/Clock';
import type { VaultAccess } from '../vault/VaultFs';

/** `delegated`: a Mac extension, for which the menu-bar app accesses the vault. */
export type WidgetVaultAccess = VaultAccess | { status: 'delegated' };

export interface WidgetEnvironment {
  appGroupStore: AppGroupStore;
  clock: Clock;
  /** For a platform on which listing a large vault takes longer than the default. */
  scanTimeoutMs?: number;
  getVaultAccess(): Promise<WidgetVaultAccess>;
}
