import { loadIndex } from '../src/vault/index/loadIndex';
import {
  refreshIndex,
  type RefreshOptions,
} from '../src/vault/index/refreshIndex';
import { SETTINGS_PATH } from '../src/vault/settings/settingsSchema';
import { refreshConfig } from '../src/vault/settings/vaultConfig';
import { VaultError, type VaultErrorCode } from '../src/vault/VaultError';
import { FakeClock } from './FakeClock';
import { MemoryAppGroupStore } from './MemoryAppGroupStore';
import { MemoryVaultFs } from './MemoryVaultFs';

type PathMethod =
  | 'listDirectory'
  | 'readFile'
  | 'replaceFile'
  | 'createFile'
  | 'createDirectory';

/** Makes `method` reject for `failingPath` until the returned spy is restored. */
export function failPath(
  vaultFs: MemoryVaultFs,
  method: PathMethod,
  failingPath: string,
  code: VaultErrorCode,
) {
  const original = MemoryVaultFs.prototype[method] as (
    ...parameters: string[]
  ) => Promise<never>;
  return jest
    .spyOn(vaultFs, method)
    .mockImplementation((path: string, ...contents: string[]) =>
      path === failingPath
        ? Promise.reject(new VaultError(code, path))
        : original.call(vaultFs, path, ...contents),
    );
}

/** Returns a function that lists the notes read since this call. */
export function trackNoteReads(vaultFs: MemoryVaultFs) {
  const readFile = jest.spyOn(vaultFs, 'readFile').mockClear();
  return () =>
    readFile.mock.calls
      .map(([path]) => path)
      .filter(path => path.endsWith('.md'))
      .sort();
}

/** Runs `interfere` once, after `path` is read and before the reader continues. */
export function interruptRead(
  vaultFs: MemoryVaultFs,
  interruptedPath: string,
  interfere: () => unknown,
) {
  const spy = jest.spyOn(vaultFs, 'readFile').mockImplementation(async path => {
    const content = await MemoryVaultFs.prototype.readFile.call(vaultFs, path);
    if (path === interruptedPath) {
      spy.mockRestore();
      await interfere();
    }
    return content;
  });
}

/** A vault with a settings file, for tests of the vault layer. */
export function createTestVault(
  files: Record<string, string>,
  settings: object = {},
) {
  const vaultFs = new MemoryVaultFs({
    [SETTINGS_PATH]: JSON.stringify(settings),
    ...files,
  });
  const environment = {
    vault: { id: 'vault-1', name: 'My Vault', fs: vaultFs },
    appGroupStore: new MemoryAppGroupStore(),
    clock: new FakeClock(),
  };

  async function getConfig() {
    const config = await refreshConfig(environment);
    if (config === null) throw new Error('The test vault has no settings');
    return config;
  }
  async function scanVault(options?: RefreshOptions) {
    return refreshIndex(environment, await getConfig(), options);
  }
  async function readIndex() {
    return loadIndex(environment.appGroupStore, await getConfig(), null);
  }
  /** Sorted; `undefined` if the index is unusable. */
  async function readTaskTexts() {
    const index = await readIndex();
    return index?.shards
      .flatMap(({ tasks }) => tasks.map(({ text }) => text))
      .sort();
  }
  async function readProblems() {
    const index = await readIndex();
    return [
      ...(index?.manifest.directoryProblems ?? []),
      ...(index?.shards.flatMap(({ problems }) => problems) ?? []),
    ];
  }
  return {
    ...environment,
    environment,
    vaultFs,
    getConfig,
    scanVault,
    readIndex,
    readTaskTexts,
    readProblems,
  };
}
