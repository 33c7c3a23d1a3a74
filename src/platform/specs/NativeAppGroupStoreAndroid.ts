import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  readEntry(key: string): Promise<string | null>;
  writeEntry(key: string, content: string): Promise<void>;
  replaceEntry(
    key: string,
    expectedContent: string | null,
    newContent: string,
  ): Promise<boolean>;
  deleteEntry(key: string): Promise<void>;
  listEntries(directory: string): Promise<string[]>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('AppGroupStoreAndroid');
