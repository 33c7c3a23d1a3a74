import type { AppGroupStore } from './AppGroupStore';
import type { Clock } from './Clock';
import type { Vault } from './VaultFs';

export interface VaultEnvironment {
  vault: Vault;
  appGroupStore: AppGroupStore;
  clock: Clock;
}
