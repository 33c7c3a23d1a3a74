import {
  TurboModuleRegistry,
  type CodegenTypes,
  type TurboModule,
} from 'react-native';

export interface Spec extends TurboModule {
  /**
   * Calls a method of the host that the engine also uses. Request and result
   * are JSON, because React Native drops a byte order mark at the start of a
   * string argument. Rejects with one of `FILE_ERROR_CODES`.
   */
  callHost(requestJson: string): Promise<string>;
  /** Stores a bookmark of the chosen directory; `false` if cancelled. */
  pickVault(): Promise<boolean>;
  reloadWidgets(): void;
  /** Removes and returns the `checkline://` URL that waits to be opened. */
  takePendingLink(): Promise<string | undefined>;
  getLoginItemStatus(): Promise<string>;
  setLoginItemEnabled(isEnabled: boolean): Promise<string>;
  readonly onLinkRequested: CodegenTypes.EventEmitter<void>;
  readonly onExternalChange: CodegenTypes.EventEmitter<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeSystemIOS');
