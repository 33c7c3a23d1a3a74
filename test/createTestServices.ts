import type { Billing, Entitlement } from '../src/billing/Billing';
import type { AppServices } from '../src/services/AppServices';
import type { Vault, VaultAccess } from '../src/vault/VaultFs';
import { FakeClock } from './FakeClock';
import { MemoryAppGroupStore } from './MemoryAppGroupStore';
import { MemoryVaultFs } from './MemoryVaultFs';

export const TRIAL_ENTITLEMENT: Entitlement = {
  active: true,
  expiresAt: '2027-01-17T14:00:00.000Z',
  inTrial: true,
  willAutoRenew: true,
};

function createEmitter<Data = void>() {
  const listeners = new Set<(data: Data) => void>();
  return {
    subscribe(listener: (data: Data) => void) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit(data: Data) {
      listeners.forEach(listener => listener(data));
    },
  };
}

function createBilling(entitlement: Entitlement) {
  const { subscribe, emit } = createEmitter<Entitlement>();
  const billing: jest.Mocked<Billing> = {
    getOffer: jest
      .fn()
      .mockResolvedValue({ displayPrice: '$9.99', trialDayCount: 7 }),
    purchase: jest.fn().mockResolvedValue({
      status: 'purchased',
      entitlement: TRIAL_ENTITLEMENT,
    }),
    restore: jest.fn().mockResolvedValue(entitlement),
    currentEntitlement: jest.fn().mockResolvedValue(entitlement),
    openSubscriptionManagement: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn((_event, listener) => subscribe(listener)),
  };
  return { ...billing, emit };
}

export interface TestDeviceOptions {
  files?: Record<string, string>;
  /** Replaces `files`, so that two devices can share one vault. */
  vaultFs?: MemoryVaultFs;
  entitlement?: Entitlement;
}

/** The services of a newly installed app. Its picker returns the vault of `vaultFs`. */
export function createTestServices({
  files,
  vaultFs = new MemoryVaultFs(files),
  entitlement = TRIAL_ENTITLEMENT,
}: TestDeviceOptions = {}) {
  const vault: Vault = { id: 'vault-1', name: 'My Vault', fs: vaultFs };
  const deviceItems = new Map<string, string>();
  let access: VaultAccess = { status: 'none' };
  let clipboardText = '';
  const services = {
    platform: 'ios' as AppServices['platform'],
    vaultPicker: {
      pickVault: jest.fn(async (): Promise<Vault | null> => {
        access = { status: 'ready', vault };
        return vault;
      }),
      restoreVault: jest.fn(async (): Promise<VaultAccess> => access),
    },
    appGroupStore: new MemoryAppGroupStore(),
    billing: createBilling(entitlement),
    clock: new FakeClock(),
    deviceStorage: {
      getItem: async (key: string) => deviceItems.get(key) ?? null,
      setItem: async (key: string, value: string) =>
        void deviceItems.set(key, value),
    },
    widgetReloader: { reloadWidgets: jest.fn(async () => {}) },
    incomingLinks: {
      ...createEmitter<string>(),
      getInitialURL: jest.fn(async (): Promise<string | null> => null),
    },
    externalChanges: createEmitter(),
    loginItem: null as AppServices['loginItem'],
    clipboard: {
      readText: async () => clipboardText,
      writeText: async (text: string) => void (clipboardText = text),
    },
    shareSheet: { shareText: jest.fn().mockResolvedValue(undefined) },
    linkOpener: { openUrl: jest.fn().mockResolvedValue(true) },
  } satisfies AppServices;
  return { ...services, vault, vaultFs };
}

export type TestServices = ReturnType<typeof createTestServices>;
