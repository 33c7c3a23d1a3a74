import type { AppGroupStore } from '../vault/AppGroupStore';
import type { Clock } from '../vault/Clock';
import type { VaultAccess } from '../vault/VaultFs';

/** `delegated`: a Mac extension, for which the menu-bar app accesses the vault. */
export type WidgetVaultAccess = VaultAccess | { status: 'delegated' };

export interface ScanLimits {
  timeoutMs: number;
  /** A larger vault is left for the app to scan. */
  maxNoteCount: number;
}

export interface WidgetEnvironment {
  appGroupStore: AppGroupStore;
  clock: Clock;
  /** Defaults to the limits of an iOS widget extension. */
  scanLimits?: ScanLimits;
  getVaultAccess(): Promise<WidgetVaultAccess>;
}
