import type { Entitlement } from '../billing/Billing';
import type { SharedItem } from '../core/capture/types';
import type { MenuBarModel } from '../widgets/MenuBarModel';
import type {
  WidgetModel,
  WidgetRequest,
  WidgetTimeline,
  WidgetTone,
} from '../widgets/WidgetModel';

/**
 * `globalThis.checklineHost`, which native code defines before it evaluates the
 * script. Calls are synchronous. File and store methods behave like those of
 * `VaultFs` and `AppGroupStore`; a failure throws an `Error` whose `code`
 * property is one of `FILE_ERROR_CODES`.
 */
export interface EngineHost {
  /** JSON of `HostVaultAccess`. */
  getVaultAccess(): string;
  /** JSON of `DirectoryEntry[]`. */
  listDirectory(path: string): string;
  readFile(path: string): string;
  replaceFile(path: string, expectedContent: string, newContent: string): void;
  createFile(path: string, content: string): void;
  createDirectory(path: string): void;
  readEntry(key: string): string | null;
  writeEntry(key: string, content: string): void;
  replaceEntry(
    key: string,
    expectedContent: string | null,
    newContent: string,
  ): boolean;
  deleteEntry(key: string): void;
  /** JSON of `string[]`. */
  listEntries(directory: string): string;
  getTime(): number;
}

export type HostVaultAccess =
  | { status: 'ready'; id: string; name: string }
  /** `delegated`: a Mac extension, for which the menu-bar app accesses the vault. */
  | { status: 'none' | 'unreachable' | 'delegated' };

export interface CaptureInput {
  sharedItem: SharedItem | null;
  /** Editable words. `null` selects the initial words of `sharedItem`. */
  text: string | null;
}

export interface CapturePreviewModel {
  /** The words to show in the field. */
  text: string;
  /** Title of the linked page or message, shown above the field. */
  linkTitle: string | null;
  chips: {
    kind: 'date' | 'tag' | 'priority' | 'repeat';
    label: string;
    tone: WidgetTone;
  }[];
  line: string;
  destinationPath: string;
  destinationDetail: string | null;
  canSave: boolean;
  /** Why the item cannot be saved, such as a missing vault. */
  errorMessage: string | null;
}

export interface SaveResult {
  status: 'saved' | 'queued' | 'failed';
  message: string;
}

export interface UpdateResult {
  /** Whether widgets or the menu would now draw something different. */
  hasVisibleChange: boolean;
}

type NoParameters = Record<string, never>;

/** The engine's methods. Parameters and results cross the boundary as JSON. */
export interface EngineMethods {
  getTimeline(parameters: WidgetRequest): Promise<WidgetTimeline>;
  /** Sample content for the widget gallery; reads nothing. */
  getPlaceholder(parameters: WidgetRequest): Promise<WidgetModel>;
  handleTap(parameters: { payload: string }): Promise<{ queuedCount: number }>;
  drainQueue(
    parameters: NoParameters,
  ): Promise<UpdateResult & { queuedCount: number }>;
  /** Re-reads the settings and `paths` (files or directories); `null` scans all. */
  refreshIndex(parameters: { paths: string[] | null }): Promise<UpdateResult>;
  listViews(parameters: NoParameters): Promise<{ id: string; name: string }[]>;
  getMenuBarModel(parameters: NoParameters): Promise<MenuBarModel>;
  previewCapture(parameters: CaptureInput): Promise<CapturePreviewModel>;
  saveCapture(parameters: CaptureInput): Promise<SaveResult>;
  /** Stores an entitlement that native code read from StoreKit. */
  updateEntitlement(parameters: Entitlement): Promise<UpdateResult>;
  /** The `native` section of the interface strings, by key. */
  getStrings(parameters: NoParameters): Promise<Record<string, string>>;
}

/** `globalThis.ChecklineEngine`, which the script defines. */
export interface Engine {
  /**
   * The call settles when the microtask queue drains, which is before the
   * JavaScriptCore C call returns. Exactly one property of the returned object
   * is set by then.
   */
  call(
    method: keyof EngineMethods,
    parametersJson: string,
  ): { resultJson?: string; errorMessage?: string };
}
