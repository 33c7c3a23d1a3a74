import type { AppGroupStore } from '../../vault/AppGroupStore';
import NativeStore from '../specs/NativeAppGroupStoreAndroid';
import { withVaultError } from './withVaultError';

export const appGroupStore: AppGroupStore = {
  readEntry: key => withVaultError(key, NativeStore.readEntry(key)),
  writeEntry: (key, content) =>
    withVaultError(key, NativeStore.writeEntry(key, content)),
  replaceEntry: (key, expectedContent, newContent) =>
    withVaultError(
      key,
      NativeStore.replaceEntry(key, expectedContent, newContent),
    ),
  deleteEntry: key => withVaultError(key, NativeStore.deleteEntry(key)),
  listEntries: directory =>
    withVaultError(directory, NativeStore.listEntries(directory)),
};
