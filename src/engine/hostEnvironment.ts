import type { AppGroupStore } from '../vault/AppGroupStore';
import { toVaultError } from '../vault/VaultError';
import type { DirectoryEntry, VaultFs } from '../vault/VaultFs';
import type { WidgetEnvironment } from '../widgets/WidgetEnvironment';
import type { EngineHost, HostVaultAccess } from './contract';

function callHost<T>(path: string, operation: () => T): Promise<T> {
  try {
    return Promise.resolve(operation());
  } catch (error) {
    return Promise.reject(toVaultError(error, path));
  }
}

function createVaultFs(host: EngineHost): VaultFs {
  return {
    listDirectory: path =>
      callHost(
        path,
        () => JSON.parse(host.listDirectory(path)) as DirectoryEntry[],
      ),
    readFile: path => callHost(path, () => host.readFile(path)),
    replaceFile: (path, expectedContent, newContent) =>
      callHost(path, () => host.replaceFile(path, expectedContent, newContent)),
    createFile: (path, content) =>
      callHost(path, () => host.createFile(path, content)),
    createDirectory: path => callHost(path, () => host.createDirectory(path)),
  };
}

function createAppGroupStore(host: EngineHost): AppGroupStore {
  return {
    readEntry: key => callHost(key, () => host.readEntry(key)),
    writeEntry: (key, content) =>
      callHost(key, () => host.writeEntry(key, content)),
    replaceEntry: (key, expectedContent, newContent) =>
      callHost(key, () => host.replaceEntry(key, expectedContent, newContent)),
    deleteEntry: key => callHost(key, () => host.deleteEntry(key)),
    listEntries: directory =>
      callHost(
        directory,
        () => JSON.parse(host.listEntries(directory)) as string[],
      ),
  };
}

/** Adapts the synchronous host to the interfaces that the app also implements. */
export function createHostEnvironment(host: EngineHost): WidgetEnvironment {
  const fs = createVaultFs(host);
  return {
    appGroupStore: createAppGroupStore(host),
    clock: { getTime: () => host.getTime() },
    getVaultAccess: () =>
      callHost('', () => {
        const access = JSON.parse(host.getVaultAccess()) as HostVaultAccess;
        if (access.status !== 'ready') return { status: access.status };
        const vault = { id: access.id, name: access.name, fs };
        return { status: 'ready', vault };
      }),
  };
}
