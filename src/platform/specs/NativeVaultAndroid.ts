import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface VaultRecord {
  treeUri: string;
  id: string;
  name: string;
}

export interface DocumentRecord {
  name: string;
  isDirectory: boolean;
  size: number;
  modifiedAt: number;
}

/** A rejection's `code` is a `VaultErrorCode`. */
export interface Spec extends TurboModule {
  /** Resolves to `null` if the picker is cancelled. */
  pickVault(): Promise<VaultRecord | null>;
  /** Resolves to `null` if no vault is chosen, and rejects if it is unreachable. */
  restoreVault(): Promise<VaultRecord | null>;
  listDirectory(treeUri: string, path: string): Promise<DocumentRecord[]>;
  readFile(treeUri: string, path: string): Promise<string>;
  replaceFile(
    treeUri: string,
    path: string,
    expectedContent: string,
    newContent: string,
  ): Promise<void>;
  createFile(treeUri: string, path: string, content: string): Promise<void>;
  createDirectory(treeUri: string, path: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('VaultAndroid');
