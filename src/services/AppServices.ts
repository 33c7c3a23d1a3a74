import type { Billing } from '../billing/Billing';
import type { AppGroupStore } from '../vault/AppGroupStore';
import type { Clock } from '../vault/Clock';
import type { Vault, VaultAccess } from '../vault/VaultFs';

export type Unsubscribe = () => void;

export interface VaultPicker {
  /** Opens the system picker and persists the choice; `null` if cancelled. */
  pickVault(): Promise<Vault | null>;
  restoreVault(): Promise<VaultAccess>;
}

/** Key-value storage that only the app's own process reads. */
export interface DeviceStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
}

export interface WidgetReloader {
  reloadWidgets(): Promise<void>;
}

/**
 * `checkline://` URLs from widgets, shortcuts, menu commands and shared items.
 * The shape is that of React Navigation's linking options.
 */
export interface IncomingLinks {
  getInitialURL(): Promise<string | null>;
  subscribe(listener: (url: string) => void): Unsubscribe;
}

/** Signals that a widget, extension or vault watcher updated the task index. */
export interface ExternalChanges {
  subscribe(listener: () => void): Unsubscribe;
}

export type LoginItemStatus = 'enabled' | 'disabled' | 'requires_approval';

export interface LoginItem {
  getStatus(): Promise<LoginItemStatus>;
  setEnabled(isEnabled: boolean): Promise<LoginItemStatus>;
}

/** The services whose implementation differs between Apple platforms and Android. */
export interface SystemServices {
  platform: 'ios' | 'mac' | 'android';
  vaultPicker: VaultPicker;
  appGroupStore: AppGroupStore;
  widgetReloader: WidgetReloader;
  incomingLinks: IncomingLinks;
  externalChanges: ExternalChanges;
  /** `null` except on Mac. */
  loginItem: LoginItem | null;
}

export interface AppServices extends SystemServices {
  billing: Billing;
  deviceStorage: DeviceStorage;
  clipboard: {
    readText(): Promise<string>;
    writeText(text: string): Promise<void>;
  };
  shareSheet: { shareText(text: string): Promise<void> };
  /** `openUrl` resolves to `false` if no installed app handles the URL. */
  linkOpener: { openUrl(url: string): Promise<boolean> };
  clock: Clock;
}
